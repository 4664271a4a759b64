import { execFileSync } from "node:child_process"
import fs from "node:fs"
import os from "node:os"
import path from "node:path"

const appDirectory = path.join(__dirname, "../..")
const projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "loftline-prebuild-"))
const readProjectFile = (filePath) =>
  fs.readFileSync(path.resolve(projectDirectory, filePath), "utf8")
const readAndroidManifest = () => readProjectFile("android/app/src/main/AndroidManifest.xml")
const readInfoPlist = () => readProjectFile("ios/Loftline/Info.plist")

function runTool(cwd, ...toolArguments) {
  const env = { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" }
  return execFileSync("npx", ["--no", "--", ...toolArguments], {
    cwd,
    env,
    encoding: "utf8",
    stdio: "pipe",
  })
}

/** The Android source directories of every autolinked library. */
function listLibraryDirectories() {
  const resolveLinks = (command) =>
    JSON.parse(
      runTool(appDirectory, "expo-modules-autolinking", command, "-p", "android", "--json"),
    )
  return [
    ...resolveLinks("resolve").modules.flatMap((module) => module.projects ?? []),
    ...Object.values(resolveLinks("react-native-config").dependencies).map(
      (library) => library.platforms.android,
    ),
  ].map((project) => project.sourceDir)
}

beforeAll(() => {
  for (const name of [
    "app.json",
    "app.config.js",
    "package.json",
    "assets/brand",
    "locales",
    "plugins",
  ]) {
    fs.cpSync(path.join(appDirectory, name), path.join(projectDirectory, name), { recursive: true })
  }
  fs.symlinkSync(
    path.join(appDirectory, "../../node_modules"),
    path.join(projectDirectory, "node_modules"),
  )
  runTool(projectDirectory, "expo", "prebuild", "--no-install")
})

afterAll(() => fs.rmSync(projectDirectory, { recursive: true }))

describe("the Android project", () => {
  test("requests only the permissions in use once library manifests are merged", () => {
    const libraryManifests = listLibraryDirectories()
      .map((directory) => path.join(directory, "src/main/AndroidManifest.xml"))
      .filter(fs.existsSync)
      .map(readProjectFile)
    const tags = [readAndroidManifest(), ...libraryManifests]
      .join()
      .match(/<uses-permission[^>]*>/g)
    const getName = (tag) => tag.match(/android:name="(?:android\.permission\.)?([^"]+)"/)[1]
    const permissions = new Set(tags.map(getName))
    for (const tag of tags)
      if (tag.includes('tools:node="remove"')) permissions.delete(getName(tag))
    expect([...permissions].sort()).toEqual([
      "ACCESS_NETWORK_STATE",
      "CAMERA",
      "INTERNET",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
    ])
    expect(readAndroidManifest()).toContain('WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28"')
  })

  test.each(['allowBackup="false"', 'usesCleartextTraffic="false"', 'scheme="app.loftline"'])(
    "declares %s",
    (attribute) => {
      expect(readAndroidManifest()).toContain(`android:${attribute}`)
    },
  )

  test("raises the AsyncStorage database limit", () => {
    expect(readProjectFile("android/gradle.properties")).toContain("AsyncStorage_db_size_in_MB=64")
  })

  test("has an adaptive icon with a monochrome layer", () => {
    expect(readProjectFile("android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml")).toContain(
      "<monochrome",
    )
  })
})

describe("the iOS project", () => {
  test("prompts only for the camera and photos", () => {
    // expo-dev-client adds the local network prompt, and its build phase strips it from releases.
    expect(readInfoPlist().match(/NS\w+UsageDescription/g)).toEqual([
      "NSCameraUsageDescription",
      "NSLocalNetworkUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ])
    expect(readProjectFile("ios/Loftline.xcodeproj/project.pbxproj")).toContain(
      "Delete :NSLocalNetworkUsageDescription",
    )
    expect(readInfoPlist().match(/never uploaded/g)).toHaveLength(2)
  })

  test.each([
    ["en", /never uploaded/g],
    ["es", /nunca se suben/g],
  ])("has both prompts in %s", (language, pattern) => {
    expect(
      readProjectFile(`ios/Loftline/Supporting/${language}.lproj/InfoPlist.strings`).match(pattern),
    ).toHaveLength(2)
  })

  test("forbids cleartext traffic and supports sign-in", () => {
    expect(readInfoPlist()).toMatch(/<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/)
    expect(readInfoPlist()).toMatch(/CFBundleURLSchemes<\/key>\s*<array>\s*<string>app\.loftline</)
    expect(readProjectFile("ios/Loftline/Loftline.entitlements")).toContain(
      "com.apple.developer.applesignin",
    )
  })

  test("has a privacy manifest without tracking", () => {
    const manifest = readProjectFile("ios/Loftline/PrivacyInfo.xcprivacy")
    expect(manifest).toMatch(/<key>NSPrivacyTracking<\/key>\s*<false\/>/)
    for (const entry of [
      "UserDefaults",
      "FileTimestamp",
      "DiskSpace",
      "SystemBootTime",
      "EmailAddress",
      "UserID",
    ]) {
      expect(manifest).toContain(`${entry}</string>`)
    }
  })

  test("has light, dark and tinted icons", () => {
    const { images } = JSON.parse(
      readProjectFile("ios/Loftline/Images.xcassets/AppIcon.appiconset/Contents.json"),
    )
    expect(images.map((image) => image.appearances?.[0].value ?? "light")).toEqual([
      "light",
      "dark",
      "tinted",
    ])
  })
})
