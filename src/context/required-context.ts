import { use, type Context } from "react";

/** Reads `context` and throws if no provider is above the caller. */
export function useRequiredContext<Value>(context: Context<Value | null>): Value {
    const value = use(context);
    if (value === null) {
        throw new Error(`No provider for context=${context.displayName}`);
    }
    return value;
}
