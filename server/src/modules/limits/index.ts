import { EVERY_HOUR, type ServerModule } from "../../module.js";
import { deleteExpiredCounters } from "./counters.js";

export const limitsModule: ServerModule = {
    scheduledTasks: [{ name: "delete_expired_counters", schedule: EVERY_HOUR, run: deleteExpiredCounters }],
};
