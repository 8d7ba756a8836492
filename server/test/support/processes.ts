import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";
import type { Environment } from "../../src/config.js";

export const SERVER_DIRECTORY = path.join(import.meta.dirname, "../..");

export interface ServerProcess {
    child: ChildProcess;
    /** The lines of stdout and stderr. */
    output: string[];
    /** Null if a signal ended the process. */
    exitCode: Promise<number | null>;
    /** Resolves with the first match in the output, and rejects if the process exits without one. */
    waitForOutput: (pattern: RegExp) => Promise<RegExpExecArray>;
    stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

/** Starts a Node process for a source or built file, with only PATH, HOME and `env` in its environment. */
export function spawnProcess(entryPath: string, env: Environment, commandArguments: string[] = []): ServerProcess {
    const loaderArguments = entryPath.endsWith(".ts") ? ["--import", "tsx"] : [];
    const child = spawn(process.execPath, [...loaderArguments, entryPath, ...commandArguments], {
        cwd: SERVER_DIRECTORY,
        env: { PATH: process.env.PATH, HOME: process.env.HOME, ...env },
    });
    const output: string[] = [];
    const readers = [child.stdout, child.stderr].map((input) => createInterface({ input }));
    readers.forEach((reader) => reader.on("line", (line) => output.push(line)));
    const exitCode = once(child, "close").then(() => child.exitCode);

    function waitForOutput(pattern: RegExp): Promise<RegExpExecArray> {
        return new Promise((resolve, reject) => {
            const matchLine = (line: string) => {
                const match = pattern.exec(line);
                if (match) {
                    resolve(match);
                }
            };
            output.forEach(matchLine);
            readers.forEach((reader) => reader.on("line", matchLine));
            void exitCode.then(() => reject(new Error(`${entryPath} exited before ${pattern}:\n${output.join("\n")}`)));
        });
    }

    function stop(signal: NodeJS.Signals = "SIGKILL") {
        child.kill(signal);
        return exitCode;
    }

    return { child, output, exitCode, waitForOutput, stop };
}

/** Starts an API process on a free loopback port and waits until it listens. */
export async function startApiProcess(env: Environment, entryPath = "src/main.ts") {
    const api = spawnProcess(entryPath, { ...env, PORT: "0", LOG_LEVEL: "info" });
    const [origin] = await api.waitForOutput(/http:\/\/127\.0\.0\.1:\d+/);
    return { ...api, origin };
}

/** Starts a worker process and waits until it takes jobs. */
export async function startWorkerProcess(env: Environment, entryPath = "src/worker.ts"): Promise<ServerProcess> {
    const worker = spawnProcess(entryPath, { ...env, LOG_LEVEL: "info" });
    await worker.waitForOutput(/Worker started/);
    return worker;
}
