import { setFlagsFromString } from "node:v8";
import { runInNewContext } from "node:vm";

/** Runs a full garbage collection. */
export function collectGarbage(): void {
    setFlagsFromString("--expose-gc");
    runInNewContext("gc()");
}
