const { AndroidConfig, withAndroidManifest, withGradleProperties } = require("expo/config-plugins")

const WRITE_PERMISSION = "android.permission.WRITE_EXTERNAL_STORAGE"

/** AsyncStorage's default of 6 MB would fill up with saved fits and follow-ups. */
function withDatabaseSize(config) {
  return withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      "64",
    )
    return modConfig
  })
}

/** expo-image-picker needs this permission to open the camera, but only up to API level 28. */
function withLegacyWritePermission(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults
    manifest["uses-permission"] = [
      ...manifest["uses-permission"].filter(({ $ }) => $["android:name"] !== WRITE_PERMISSION),
      {
        $: {
          "android:name": WRITE_PERMISSION,
          "android:maxSdkVersion": "28",
          "tools:replace": "android:maxSdkVersion",
        },
      },
    ]
    return modConfig
  })
}

module.exports = (config) => withLegacyWritePermission(withDatabaseSize(config))
