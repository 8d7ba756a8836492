import { networkInterfaces } from "node:os";

import concurrently from "concurrently";

import { EXPO_ENVIRONMENT } from "../scripts/expo-environment";
import { copyTesseractAssets } from "./browser/copy-tesseract-assets";

const API_PORT = process.env.PORT ?? "4000";
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? "8081";

const lanAddress = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === "IPv4" && !entry.internal)?.address;

console.log(`
Clearleaf
  Browser preview  http://localhost:${PREVIEW_PORT}
  Phone            Install the development build (docs/phone-builds.md) and enter http://${lanAddress ?? "<this computer's address>"}:${PREVIEW_PORT}
  Ctrl-C stops everything.
`);

copyTesseractAssets();

const { result } = concurrently(
    [
        { name: "server", command: "npm run --silent dev", cwd: "server", env: { PORT: API_PORT, PREVIEW_PORT } },
        {
            name: "app",
            command: `expo start --dev-client --port ${PREVIEW_PORT}`,
            cwd: "dev",
            env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_PORT: API_PORT },
        },
        { name: "demo", command: `tsx dev/demo/seed-demo-account.ts http://localhost:${API_PORT}` },
    ],
    { killOthersOn: ["failure"], prefixColors: ["green", "blue", "gray"] },
);
result.catch(() => {
    process.exitCode = 1;
});
