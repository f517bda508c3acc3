/** Packages that ship only ES modules, which Jest must transform. */
const ES_MODULES = "marked|uuid|react-error-boundary|@shopify/flash-list";

function project(platform) {
  const preset = `jest-expo/${platform}`;
  const [untransformed, ...rest] = require(
    `${preset}/jest-preset`,
  ).transformIgnorePatterns;
  return {
    preset,
    testMatch: ["<rootDir>/test/native/**/*.test.{ts,tsx}"],
    modulePathIgnorePatterns: ["<rootDir>/(dist|.cache|.data)/"],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
    resolver: "react-native-worklets/jest/resolver.js",
    setupFiles: ["<rootDir>/test/native/setup.ts"],
    transformIgnorePatterns: [
      untransformed.replace("(?!(", `(?!(${ES_MODULES}|`),
      ...rest,
    ],
  };
}

module.exports = {
  projects: ["ios", "android"].map(project),
  maxWorkers: 2,
  testTimeout: 120_000,
};
