import type { ServerModule } from "../../module.js";
import { initChannelModels } from "./model.js";
import { registerChannelRoutes } from "./routes.js";

export const channelsModule: ServerModule = { initModels: initChannelModels, registerRoutes: registerChannelRoutes };
