import { QueryTypes } from "sequelize";
import type { AppContext } from "../context.js";

const HEARTBEATS_PER_TIMEOUT = 3;

/** The worker pools of one process, and the jobs that they are running. */
export interface WorkerState {
    poolIds: Set<string>;
    runningJobIds: Set<string>;
}

async function recordHeartbeat({ database }: AppContext, state: WorkerState): Promise<void> {
    await database.query(
        `INSERT INTO worker_heartbeats (pool_id, seen_at) SELECT unnest($poolIds::text[]), now()
         ON CONFLICT (pool_id) DO UPDATE SET seen_at = now()`,
        { bind: { poolIds: [...state.poolIds] } },
    );
}

/**
 * Unlocks the pools that hold a job which nobody is running: those of a process without a recent heartbeat, and those
 * of this process that lost the database connection while acquiring or completing a job.
 */
async function releaseOrphanedJobs({ config, database, logger }: AppContext, state: WorkerState): Promise<void> {
    const pools = await database.query<{ poolId: string }>(
        `SELECT DISTINCT job.locked_by AS "poolId"
         FROM graphile_worker.jobs AS job
         LEFT JOIN worker_heartbeats AS heartbeat ON heartbeat.pool_id = job.locked_by
         WHERE coalesce(heartbeat.seen_at, job.locked_at) < now() - $timeout::interval
            OR (job.locked_by = ANY($poolIds::text[])
                AND job.id <> ALL($runningJobIds::bigint[])
                AND job.locked_at < now() - $timeout::interval)`,
        {
            type: QueryTypes.SELECT,
            bind: {
                timeout: `${config.worker.timeoutMs} milliseconds`,
                poolIds: [...state.poolIds],
                runningJobIds: [...state.runningJobIds],
            },
        },
    );
    const poolIds = pools.map(({ poolId }) => poolId).filter(Boolean);
    if (poolIds.length === 0) {
        return;
    }
    await database.query("SELECT graphile_worker.force_unlock_workers($poolIds::text[])", { bind: { poolIds } });
    logger.warn({ poolIds }, "Released orphaned jobs");
}

/** Reports that this process is alive and recovers the jobs of dead ones; returns a function that stops it. */
export function startHeartbeat(context: AppContext, state: WorkerState): () => Promise<void> {
    let currentRun = Promise.resolve();
    const timer = setInterval(() => {
        currentRun = recordHeartbeat(context, state)
            .then(() => releaseOrphanedJobs(context, state))
            .catch((error: unknown) => context.logger.error({ err: error }, "Worker heartbeat failed"));
    }, context.config.worker.timeoutMs / HEARTBEATS_PER_TIMEOUT);
    return () => {
        clearInterval(timer);
        return currentRun;
    };
}

/** Deletes the heartbeats of stopped workers and the jobs that have no attempts left. */
export async function deleteStaleQueueRows({ database }: AppContext): Promise<void> {
    await database.query("DELETE FROM worker_heartbeats WHERE seen_at < now() - interval '1 day'");
    await database.query(
        `SELECT graphile_worker.complete_jobs(array_agg(id)) FROM graphile_worker.jobs
         WHERE attempts >= max_attempts AND locked_by IS NULL`,
    );
}
