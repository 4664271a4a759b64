function createProject(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`)
  const [dependencyPattern, ...otherPatterns] = preset.transformIgnorePatterns
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
    testMatch: [testMatch],
    testPathIgnorePatterns: ["<rootDir>/test/contract/"],
    transformIgnorePatterns: [
      dependencyPattern.replace("(?!(", "(?!(@?tamagui|phosphor-react-native|"),
      ...otherPatterns,
    ],
  }
}

module.exports = {
  // Screen flows run under both presets; the remaining tests do not depend on the platform.
  projects: [
    createProject("ios", "<rootDir>/test/**/*.test.{ts,tsx}"),
    createProject("android", "<rootDir>/test/screens/**/*.test.tsx"),
    // Plain Node, because the contract suite needs real HTTP.
    { displayName: "contract", testMatch: ["<rootDir>/test/contract/*.test.ts"] },
  ],
  testTimeout: 120_000,
}
