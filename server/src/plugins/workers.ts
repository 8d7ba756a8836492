import { EventEmitter } from "node:events";
import {
    Logger,
    parseCronItems,
    run,
    type Runner,
    type RunnerOptions,
    type TaskList,
    type WorkerEvents,
} from "graphile-worker";
import pg from "pg";
import type { AppContext } from "../context.js";
import { EVERY_HOUR, type ScheduledTask } from "../module.js";
import { modules } from "../modules/index.js";
import { CONNECTION_TIMEOUT_MS } from "./database.js";
import { deleteStaleQueueRows, startHeartbeat, type WorkerState } from "./heartbeat.js";
import type { JobHandler, PoolName } from "./queue.js";
import { superviseRunner } from "./supervisor.js";

const POOL_NAMES: PoolName[] = ["results", "chat", "maintenance"];
/** Each worker pool holds one connection for LISTEN; the rest acquire and complete jobs. */
const QUEUE_CONNECTION_COUNT = POOL_NAMES.length + 2;
/** How long a running job may continue after a shutdown begins, before its signal aborts. */
const JOB_ABORT_DELAY_MS = 5000;

export interface Workers {
    stop: () => Promise<void>;
}

/** Returns the recurring tasks of the job queue and of every module. */
export function listScheduledTasks(): ScheduledTask[] {
    return [
        { name: "delete_stale_queue_rows", schedule: EVERY_HOUR, run: deleteStaleQueueRows },
        ...modules.flatMap(({ scheduledTasks }) => scheduledTasks ?? []),
    ];
}

function createJobHandlers(context: AppContext): JobHandler[] {
    return [
        ...modules.flatMap((module) => module.createJobHandlers?.(context) ?? []),
        ...listScheduledTasks().map((task): JobHandler => {
            return { name: task.name, pool: "maintenance", run: () => task.run(context) };
        }),
    ];
}

function createTaskList(handlers: JobHandler[]): TaskList {
    const taskList: TaskList = {};
    for (const handler of handlers) {
        taskList[handler.name] = async (payload, { job, abortSignal }) => {
            await handler.run(payload, { signal: abortSignal, isLastAttempt: job.attempts >= job.max_attempts });
        };
    }
    return taskList;
}

function createCronItems(): RunnerOptions["parsedCronItems"] {
    return parseCronItems(
        listScheduledTasks().map(({ name, schedule }) => ({
            task: name,
            match: schedule,
            options: { jobKey: name, maxAttempts: 3 },
        })),
    );
}

function createQueueLogger({ logger }: AppContext): Logger {
    // Its warnings advise one connection per concurrent job, which jobs that mostly wait for Gemini do not need.
    const levels = { error: "error", warning: "debug", info: "debug", debug: "trace" } as const;
    return new Logger(() => (level, message) => logger[levels[level]](message));
}

function createConnectionPool({ config, logger }: AppContext): pg.Pool {
    const pool = new pg.Pool({
        connectionString: config.database.url,
        max: QUEUE_CONNECTION_COUNT,
        keepAlive: true,
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    const logError = (error: Error): void => logger.warn({ err: error }, "Job queue connection failed");
    pool.on("error", logError);
    pool.on("connect", (client) => client.on("error", logError));
    return pool;
}

function trackWorkerState(state: WorkerState): WorkerEvents {
    const events: WorkerEvents = new EventEmitter();
    events.on("pool:create", ({ workerPool }) => state.poolIds.add(workerPool.id));
    events.on("pool:release", ({ workerPool }) => state.poolIds.delete(workerPool.id));
    events.on("job:start", ({ job }) => state.runningJobIds.add(job.id));
    events.on("job:complete", ({ job }) => state.runningJobIds.delete(job.id));
    return events;
}

/** Starts one worker pool per kind of job, so that no chat question waits behind translations. */
export async function startWorkers(context: AppContext): Promise<Workers> {
    const state: WorkerState = { poolIds: new Set(), runningJobIds: new Set() };
    const handlers = createJobHandlers(context);
    const pgPool = createConnectionPool(context);
    const startRunner = (poolName: PoolName): Promise<Runner> =>
        run({
            pgPool,
            taskList: createTaskList(handlers.filter(({ pool }) => pool === poolName)),
            parsedCronItems: poolName === "maintenance" ? createCronItems() : [],
            concurrency: context.config.worker.concurrency[poolName],
            events: trackWorkerState(state),
            logger: createQueueLogger(context),
            gracefulShutdownAbortTimeout: JOB_ABORT_DELAY_MS,
            noHandleSignals: true,
            // Without batching, a failed write of a job's outcome is an unhandled rejection. With it, the pool stops.
            preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
        });
    const pools = await Promise.all(POOL_NAMES.map((name) => superviseRunner(context.logger, () => startRunner(name))));
    const stopHeartbeat = startHeartbeat(context, state);
    return {
        stop: async () => {
            await Promise.all(pools.map((pool) => pool.stop()));
            await stopHeartbeat();
            await pgPool.end();
        },
    };
}
