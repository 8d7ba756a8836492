import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";
import { buildApp } from "../src/app.js";
import { loadConfig } from "../src/config.js";
import { createContext } from "../src/context.js";

const OUTPUT_PATH = path.join(import.meta.dirname, "../openapi.json");

// Building the app connects to nothing, so the required variables only have to be well-formed.
const config = loadConfig({
    DATABASE_URL: "postgres://unused.invalid/unused",
    SMTP_URL: "smtp://unused.invalid",
    MAIL_FROM: "unused",
    GEMINI_API_KEY: "unused",
    STORAGE_DIRECTORY: "unused",
});
const app = await buildApp(createContext(config));
const specification = `${JSON.stringify(app.swagger(), null, 2)}\n`;
await app.close();

const { values: options } = parseArgs({ options: { check: { type: "boolean" } } });
if (!options.check) {
    await writeFile(OUTPUT_PATH, specification);
} else if ((await readFile(OUTPUT_PATH, "utf8")) !== specification) {
    console.error('openapi.json does not match the route schemas: run "npm run generate:api" in the project root.');
    process.exitCode = 1;
}
