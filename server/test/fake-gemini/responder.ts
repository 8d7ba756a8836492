import type { ResolvedBehavior } from "./behavior.js";

export interface ResponderContext {
    input: string;
    systemInstruction: string;
    behavior: ResolvedBehavior;
    /** Seeded by `behavior.seed` and the request, so concurrent requests do not affect each other's draws. */
    random: () => number;
    /** The counts since the behavior was set, this request included. */
    counts: { callCount: number; segmentFaultCount: number };
}

/** Returns the model's output for one kind of request, as a value that the server serializes. */
type Responder = (context: ResponderContext) => unknown;

/** Responders by the `title` of the request's response schema. */
export type Responders = Record<string, Responder>;
