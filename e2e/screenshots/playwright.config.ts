import { defineConfig } from "@playwright/test";

import { sharedConfig } from "../support/config";

export default defineConfig(sharedConfig, {
    timeout: 300_000,
    use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: "reduce" } },
});
