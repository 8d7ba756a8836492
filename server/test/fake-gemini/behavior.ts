import { z } from "zod";

/** Faults of a whole request. */
export const FAILURES = [
    "fail",
    "refuse",
    "hang",
    "disconnect",
    "garbage",
    "truncate",
    "rate_limit",
    "daily_quota",
    "payment_required",
] as const;
export type Failure = (typeof FAILURES)[number];

/** Faults of one segment in a translation response. */
export const SEGMENT_FAULTS = [
    "drop",
    "empty",
    "shift",
    "echo",
    "shorten",
    "lengthen",
    "alter_number",
    "ignore_glossary",
] as const;
export type SegmentFault = (typeof SEGMENT_FAULTS)[number];

const rateSchema = z.number().min(0).max(1);
const countSchema = z.number().int().nonnegative();

/** The fake's settings. The defaults answer every request correctly and at once. */
export const fakeGeminiBehaviorSchema = z.strictObject({
    delayMs: countSchema.default(0),
    seed: z.number().int().default(1),

    /** A failing request gets one of these at random. */
    failures: z.array(z.enum(FAILURES)).default([]),
    failureRate: rateSchema.default(1),
    /** This many requests succeed before the first failure. */
    failAfterCalls: countSchema.default(0),
    /** Requests succeed again after this many failures. */
    maxFailureCount: countSchema.optional(),
    /** Only requests whose input contains this text fail. */
    failOnText: z.string().default(""),
    retryAfterSeconds: countSchema.default(0),

    /** A faulty segment gets one of these at random. */
    segmentFaults: z.array(z.enum(SEGMENT_FAULTS)).default([]),
    segmentFaultRate: rateSchema.default(1),
    /** Segments are correct again after this many faults. */
    maxSegmentFaultCount: countSchema.optional(),
    /** This many requests use terms without reporting them for the glossary. */
    reportTermsAfterCalls: countSchema.default(0),
    /** Renders a term differently on each call, unless the request's glossary fixes it. */
    driftTerms: z.boolean().default(false),

    /** Summaries and answers cite a Section that was not sent. */
    inventCitation: z.boolean().default(false),
    /** Answers quote words that are not in the cited Section. */
    inventQuote: z.boolean().default(false),
});

export type FakeGeminiBehavior = z.input<typeof fakeGeminiBehaviorSchema>;
export type ResolvedBehavior = z.output<typeof fakeGeminiBehaviorSchema>;
