import type {
    FastifyBaseLogger,
    FastifyInstance,
    RawReplyDefaultExpression,
    RawRequestDefaultExpression,
    RawServerDefault,
} from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import type { Sequelize } from "sequelize";
import type { AppContext } from "./context.js";
import type { JobHandler } from "./plugins/queue.js";

export type App = FastifyInstance<
    RawServerDefault,
    RawRequestDefaultExpression,
    RawReplyDefaultExpression,
    FastifyBaseLogger,
    ZodTypeProvider
>;

export const EVERY_MINUTE = "* * * * *";
export const EVERY_HOUR = "0 * * * *";
export const EVERY_DAY = "30 3 * * *";

/** Recurring work, run by one worker of the deployment at each occurrence. */
export interface ScheduledTask {
    name: string;
    /** A cron expression in UTC. */
    schedule: string;
    run: (context: AppContext) => Promise<unknown>;
}

/** What one directory of `modules/` contributes to the API and to the worker. */
export interface ServerModule {
    initModels?: (database: Sequelize) => void;
    registerRoutes?: (app: App, context: AppContext) => void;
    createJobHandlers?: (context: AppContext) => JobHandler[];
    scheduledTasks?: ScheduledTask[];
}
