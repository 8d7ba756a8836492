import type { ServerModule } from "../../module.js";
import { handleJob } from "../../plugins/queue.js";
import { summarizeDocumentJob } from "../results/jobs.js";
import { runResult } from "../results/run.js";
import { summarizeDocument } from "./job.js";
import { registerSummaryRoutes } from "./routes.js";

export const summaryModule: ServerModule = {
    registerRoutes: registerSummaryRoutes,
    createJobHandlers: (context) => [
        handleJob(summarizeDocumentJob, ({ resultId }, execution) =>
            runResult(context, resultId, execution, summarizeDocument),
        ),
    ],
};
