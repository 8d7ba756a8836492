import { EVERY_HOUR, type ServerModule } from "../../module.js";
import { initAuthModels } from "./model.js";
import { registerPageRoutes } from "./page-routes.js";
import { registerAuthRoutes } from "./routes.js";
import { deleteExpiredCredentials } from "./sessions.js";

export const authModule: ServerModule = {
    initModels: initAuthModels,
    registerRoutes: (app, context) => {
        registerPageRoutes(app, context);
        registerAuthRoutes(app, context);
    },
    scheduledTasks: [{ name: "delete_expired_credentials", schedule: EVERY_HOUR, run: deleteExpiredCredentials }],
};
