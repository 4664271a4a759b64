const APP = "^apps/mobile/app"

function forbidImports(name, from, to) {
  return { name, severity: "error", from, to }
}

module.exports = {
  forbidden: [
    forbidImports(
      "no-cycles",
      {},
      { circular: true, viaOnly: { dependencyTypesNot: ["type-only"] } },
    ),
    forbidImports("no-unresolved", {}, { couldNotResolve: true }),
    forbidImports(
      "production-excludes-tooling",
      { path: "^apps/[^/]+/(app/|src/|index\\.ts)" },
      { path: "^(scripts|apps/[^/]+/(dev|test|e2e|bench|scripts))/" },
    ),
    forbidImports(
      "engines-are-pure",
      { path: "^apps/(fit|photo)-engine/src/" },
      { pathNot: "^apps/(fit|photo)-engine/src/" },
    ),
    forbidImports(
      "contract-depends-on-zod-only",
      { path: "^apps/api-contract/src/" },
      { pathNot: "^apps/api-contract/src/|node_modules/zod/" },
    ),
    forbidImports("app-excludes-server", { path: APP }, { path: "^apps/server/" }),
    forbidImports("server-excludes-app", { path: "^apps/server/src/" }, { path: "^apps/mobile/" }),
    forbidImports(
      "components-exclude-screens",
      { path: `${APP}/components/` },
      { path: `${APP}/screens/` },
    ),
    forbidImports(
      "stores-exclude-views",
      { path: `${APP}/stores/` },
      { path: `${APP}/(screens|components|navigators)/` },
    ),
    forbidImports(
      "lower-layers-exclude-stores-and-views",
      { path: `${APP}/(services|i18n|theme|config|utils)/` },
      { path: `${APP}/(screens|components|navigators|stores)/` },
    ),
  ],
  options: {
    doNotFollow: { path: "node_modules" },
    exclude: { path: "^apps/[^/]+/(dev/)?(dist|public|ios|android|test-results|\\.expo)/" },
    enhancedResolveOptions: {
      conditionNames: ["react-native", "import", "require", "node", "default"],
      exportsFields: ["exports"],
      mainFields: ["main", "types"],
    },
    tsConfig: { fileName: "tsconfig.json" },
    tsPreCompilationDeps: true,
  },
}
