import type { ServerModule } from "../../module.js";
import { handleJob } from "../../plugins/queue.js";
import { translateBatchJob } from "../results/jobs.js";
import { runResult } from "../results/run.js";
import { translateNextBatch } from "./job.js";
import { registerTranslationRoutes } from "./routes.js";

export const translationModule: ServerModule = {
    registerRoutes: registerTranslationRoutes,
    createJobHandlers: (context) => [
        handleJob(translateBatchJob, ({ resultId }, execution) =>
            runResult(context, resultId, execution, translateNextBatch),
        ),
    ],
};
