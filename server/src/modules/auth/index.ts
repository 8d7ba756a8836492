import { EVERY_HOUR, type ServerModule } from "../../module.js";
import { initAuthModels } from "./model.js";
import { deleteExpiredCredentials } from "./sessions.js";

export const authModule: ServerModule = {
    initModels: initAuthModels,
    scheduledTasks: [{ name: "delete_expired_credentials", schedule: EVERY_HOUR, run: deleteExpiredCredentials }],
};
