import assert from "node:assert/strict"
import { readdirSync, readFileSync, statSync } from "node:fs"
import path from "node:path"

import { z } from "zod"

const MAX_BYTECODE_BYTES = 5_000_000
const sourceMapSchema = z.object({ sources: z.array(z.string()) })

for (const platform of ["ios", "android"]) {
  const directory = path.join(__dirname, "../dist/_expo/static/js", platform)
  const bundlePaths = readdirSync(directory)
    .filter((name) => name.endsWith(".hbc"))
    .map((name) => path.join(directory, name))
  const byteCount = bundlePaths.reduce((sum, bundlePath) => sum + statSync(bundlePath).size, 0)
  const projectSources = bundlePaths
    .flatMap(
      (bundlePath) =>
        sourceMapSchema.parse(JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"))).sources,
    )
    .filter((source) => !source.includes("node_modules/"))
  console.log(
    `${platform}: ${byteCount} bytes of bytecode, ${projectSources.length} project sources`,
  )

  assert(
    projectSources.some((source) => source.endsWith("app/App.tsx")),
    `The ${platform} source map does not list app/App.tsx`,
  )
  const forbiddenSources = projectSources.filter((source) =>
    /(^|\/)(dev|test|e2e|bench)\//.test(source),
  )
  assert(
    forbiddenSources.length === 0,
    `The ${platform} bundle includes ${forbiddenSources.join(", ")}`,
  )
  assert(
    byteCount <= MAX_BYTECODE_BYTES,
    `The ${platform} bundle has ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTES}`,
  )
}
