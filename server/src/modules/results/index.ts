import { EVERY_MINUTE, type ServerModule } from "../../module.js";
import { failAbandonedResults } from "./jobs.js";
import { initResultModels } from "./model.js";
import { registerResultRoutes } from "./routes.js";

export const resultsModule: ServerModule = {
    initModels: initResultModels,
    registerRoutes: registerResultRoutes,
    scheduledTasks: [{ name: "fail_abandoned_results", schedule: EVERY_MINUTE, run: failAbandonedResults }],
};
