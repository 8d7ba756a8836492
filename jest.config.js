const createProject = (platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src", "<rootDir>/test"],
    testMatch: ["**/*.test.ts?(x)"],
    setupFiles: ["<rootDir>/test/mock-native-modules.js"],
    setupFilesAfterEnv: ["<rootDir>/test/setup.js"],
    moduleNameMapper: {
        "\\.(css|html)$": "<rootDir>/test/empty-module.js",
        "^react-native-gesture-handler/ReanimatedSwipeable$":
            "react-native-gesture-handler/src/components/ReanimatedSwipeable",
        "^@/(.*)$": "<rootDir>/src/$1",
    },
    transformIgnorePatterns: [
        "/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@shopify/flash-list|standard-navigation|nativewind))",
    ],
});

module.exports = { projects: [createProject("ios"), createProject("android")], testTimeout: 180_000 };
