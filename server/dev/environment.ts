import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { parseEnv } from "node:util";
import type { Environment } from "../src/config.js";

function readEnvironmentFile(relativePath: string): Environment {
    const filePath = path.join(import.meta.dirname, relativePath);
    return existsSync(filePath) ? parseEnv(readFileSync(filePath, "utf8")) : {};
}

/** Returns the process's environment, completed from `server/.env` and then from the committed defaults. */
export function loadDevEnvironment(): Environment {
    return { ...readEnvironmentFile("defaults.env"), ...readEnvironmentFile("../.env"), ...process.env };
}
