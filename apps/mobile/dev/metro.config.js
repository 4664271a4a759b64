const { getDefaultConfig } = require("expo/metro-config")

const appConfig = require("../metro.config")

const config = getDefaultConfig(__dirname)
config.watchFolders = appConfig.watchFolders
config.resolver.assetExts = appConfig.resolver.assetExts
config.cacheVersion = appConfig.cacheVersion

module.exports = config
