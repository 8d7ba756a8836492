import { defineConfig } from "vitest/config";

export default defineConfig({
    test: {
        include: ["extractor/**/*.test.ts"],
        // Some tests build the extractor page and start Chromium.
        testTimeout: 60_000,
        hookTimeout: 120_000,
    },
});
