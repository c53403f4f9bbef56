// Packages that ship untranspiled source or ES modules only. Each is a prefix.
const TRANSPILED = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "@gorhom",
  "@notifee",
  "@shopify",
  "@reduxjs",
  "immer",
  "react-redux",
  "supercluster",
  "kdbush",
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ["<rootDir>/test/native/**/*.test.tsx"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSPILED.join("|")}))`,
    "/node_modules/@react-native/babel-preset/",
  ],
  setupFilesAfterEnv: ["<rootDir>/test/native/support/nativeModules.ts"],
});

module.exports = {
  projects: [project("ios"), project("android")],
  globalSetup: "<rootDir>/test/native/support/startStandIn.js",
  testTimeout: 60_000,
};
