import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";

const device = ["lib", "shared", "constants", "locales", "assets", "modules"];

/** Which of our folders each folder may import, besides itself. */
const mayImport = {
  app: ["components", "hooks", ...device],
  components: ["hooks", ...device],
  hooks: device,
  lib: device,
  modules: [],
  constants: [],
  shared: [],
  server: ["drizzle", "shared"],
  drizzle: ["shared"],
  scripts: ["constants", "shared"],
};
const folders = [...Object.keys(mayImport), "locales", "dev", "test", "bench"];

const zones = Object.entries(mayImport).map(([folder, allowed]) => ({
  target: `./${folder}`,
  from: folders
    .filter((other) => other !== folder && !allowed.includes(other))
    .map((other) => `./${other}`),
}));

export default defineConfig([
  globalIgnores(["dist", ".cache", ".data", ".expo", "test-results"]),
  expo,
  {
    settings: { "import/resolver": { typescript: true } },
    rules: {
      "import/no-restricted-paths": ["error", { zones }],
      // tsc checks these, without parsing every dependency again.
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.cjs"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["test/**"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
    },
  },
]);
