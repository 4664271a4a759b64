import { readFileSync } from "node:fs"
import { createRequire } from "node:module"
import path from "node:path"
import { compileFunction } from "node:vm"

import { getModelPath, LITERT_WASM_DIRECTORY } from "./paths"
import { loadLiteRtModel } from "../dev/liteRtRuntime"
import type { LoadModel } from "../src"

/** Evaluates LiteRT's Emscripten loader, a CommonJS script inside an ES module package. */
function importScripts(scriptPath: string): void {
  const evaluateScript = compileFunction(
    `${readFileSync(scriptPath, "utf8")}\nreturn ModuleFactory`,
    ["require", "__dirname"],
  )
  Object.assign(globalThis, {
    ModuleFactory: evaluateScript(createRequire(scriptPath), path.dirname(scriptPath)),
  })
}

/** LiteRT.js has no Node loader, so this supplies the Web Worker globals that it expects. */
export const loadModelInNode: LoadModel = (modelName) => {
  Object.assign(globalThis, { self: globalThis, importScripts })
  // An adapter without a device: LiteRT logs a warning when there is no adapter at all.
  const adapter = { limits: {}, features: new Set(), requestDevice: async () => null }
  Object.defineProperty(globalThis, "navigator", {
    configurable: true,
    value: { gpu: { requestAdapter: async () => adapter } },
  })
  return loadLiteRtModel(LITERT_WASM_DIRECTORY, readFileSync(getModelPath(modelName)))
}
