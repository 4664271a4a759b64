const englishPrompts = require("./locales/en.json").ios

// Info.plist holds the prompts for every language that has no entry in `locales`.
module.exports = ({ config }) => ({
  ...config,
  ios: { ...config.ios, infoPlist: { ...englishPrompts } },
})
