import type { Transaction } from "sequelize";
import type { z } from "zod";
import type { Config } from "../config.js";
import type { AppContext } from "../context.js";
import { getPlanLimits, type PlanHolder } from "../modules/account/plans.js";

export type PoolName = keyof Config["worker"]["concurrency"];

export interface JobType<Payload> {
    name: string;
    pool: PoolName;
    payloadSchema: z.ZodType<Payload>;
    maxAttempts?: number;
}

export interface JobExecution {
    /** Aborts when the worker shuts down; the handler rethrows, and another worker retries the job. */
    signal: AbortSignal;
    isLastAttempt: boolean;
}

export interface JobHandler {
    name: string;
    pool: PoolName;
    run: (payload: unknown, execution: JobExecution) => Promise<unknown>;
}

export interface EnqueueOptions {
    /** Sets the job's priority; deleting the account removes the job. */
    user: PlanHolder & { id: string };
    /** The record that the job works on. A waiting job for the same record is replaced. */
    subjectId: string;
    transaction: Transaction;
}

const DEFAULT_MAX_ATTEMPTS = 5;

/** Declares a job's name, worker pool and payload, which its producers and its handler share. */
export function defineJob<Payload>(jobType: JobType<Payload>): JobType<Payload> {
    return jobType;
}

/** Binds a job type to the function that runs it, which must be safe to run twice. */
export function handleJob<Payload>(
    { name, pool, payloadSchema }: JobType<Payload>,
    run: (payload: Payload, execution: JobExecution) => Promise<unknown>,
): JobHandler {
    return { name, pool, run: (payload, execution) => run(payloadSchema.parse(payload), execution) };
}

/** Adds a job that becomes visible when the transaction commits; without `user` it belongs to no account. */
export async function enqueueJob<Payload>(
    { database }: Pick<AppContext, "database">,
    jobType: JobType<Payload>,
    payload: Payload,
    options: EnqueueOptions | { transaction: Transaction },
): Promise<void> {
    const hasUser = "user" in options;
    await database.query(
        `SELECT FROM graphile_worker.add_job(
            $name, $payload::json, max_attempts => $maxAttempts, job_key => $key, priority => $priority)`,
        {
            bind: {
                name: jobType.name,
                payload: JSON.stringify(payload),
                maxAttempts: jobType.maxAttempts ?? DEFAULT_MAX_ATTEMPTS,
                key: hasUser ? `${options.user.id}:${options.subjectId}` : null,
                priority: hasUser ? getPlanLimits(options.user).jobPriority : 0,
            },
            transaction: options.transaction,
        },
    );
}

/** Removes the user's waiting jobs, and prevents a retry of the running ones. */
export async function removeUserJobs(
    { database }: Pick<AppContext, "database">,
    userId: string,
    transaction: Transaction,
): Promise<void> {
    await database.query(
        "SELECT graphile_worker.remove_job(key) FROM graphile_worker.jobs WHERE starts_with(key, $keyPrefix)",
        { bind: { keyPrefix: `${userId}:` }, transaction },
    );
}

/** Returns an SQL condition that holds while the row's job is running or has attempts left. */
export function buildLiveJobCondition(userIdColumn: string, subjectIdColumn: string): string {
    return `EXISTS (
        SELECT FROM graphile_worker.jobs AS live_job
        WHERE live_job.key = ${userIdColumn} || ':' || ${subjectIdColumn}
            AND (live_job.locked_by IS NOT NULL OR live_job.attempts < live_job.max_attempts))`;
}
