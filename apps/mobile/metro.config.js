const { existsSync } = require("node:fs")
const path = require("node:path")

const { getDefaultConfig } = require("expo/metro-config")

if (!existsSync(path.join(__dirname, "assets/models"))) {
  throw new Error("apps/mobile/assets/models is missing. Run `npm run postinstall` at the root.")
}

const config = getDefaultConfig(__dirname)
config.resolver.assetExts.push("tflite")
// EXPO_PUBLIC_ values are inlined at transform time but are not part of Metro's cache key.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith("EXPO_PUBLIC_"))
    .sort(),
)

module.exports = config
