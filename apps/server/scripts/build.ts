import { fileURLToPath } from "node:url"

import { build } from "esbuild"

import { dependencies } from "../package.json"

await build({
  absWorkingDir: fileURLToPath(new URL("..", import.meta.url)),
  entryPoints: ["src/main.ts", "src/importResults.ts"],
  outdir: "dist",
  bundle: true,
  // Workspaces are TypeScript source and must be bundled. Node loads the other packages itself.
  external: Object.keys(dependencies).filter((name) => !name.startsWith("@loftline/")),
  format: "esm",
  platform: "node",
  target: "node20",
  sourcemap: true,
})
