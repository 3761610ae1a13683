const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ["<rootDir>/client"],
  testMatch: ["**/*.native.test.ts?(x)"],
  setupFiles: ["<rootDir>/client/__tests__/phoneMocks.js"],
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/client/$1",
    "^@shared/(.*)$": "<rootDir>/shared/$1",
  },
  transformIgnorePatterns: [
    "/node_modules/(?!((jest-)?react-native|@react-native|expo|@expo|@react-navigation|@sentry|@shopify|standard-navigation))",
    "/node_modules/@react-native/babel-preset/",
  ],
});

module.exports = { projects: [phone("ios"), phone("android")], testTimeout: 120_000 };
