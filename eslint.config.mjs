import { defineConfig, globalIgnores } from "eslint/config"
import expoConfig from "eslint-config-expo/flat.js"

export default defineConfig([
  globalIgnores([
    "**/dist/",
    "**/.expo/",
    "**/test-results/",
    "apps/mobile/{ios,android}/",
    "apps/mobile/dev/public/",
  ]),
  expoConfig,
  {
    settings: { "import/internal-regex": "^@/" },
    rules: {
      // TypeScript and dependency-cruiser resolve imports; these rules would parse every dependency again.
      "import/default": "off",
      "import/export": "off",
      "import/named": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
      "import/order": [
        "error",
        {
          alphabetize: { order: "asc", caseInsensitive: true },
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          "newlines-between": "always",
        },
      ],
      eqeqeq: ["error", "always"],
      "prefer-const": "error",
    },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    rules: {
      "@typescript-eslint/ban-ts-comment": "error",
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: ["**/*.js", "**/*.cjs"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["apps/mobile/{app,dev}/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          paths: [
            {
              name: "react-native",
              importNames: ["Text", "Button", "TextInput", "Alert", "SafeAreaView"],
              message: "Use the themed component from @/components.",
            },
            {
              name: "phosphor-react-native",
              allowTypeImports: true,
              message: "Import phosphor-react-native/src/icons/<Name>; the barrel adds every icon.",
            },
            { name: "date-fns", message: "Import date-fns/<function>; the barrel adds all of it." },
          ],
        },
      ],
    },
  },
])
