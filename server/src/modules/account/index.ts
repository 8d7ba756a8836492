import type { ServerModule } from "../../module.js";
import { initUserModel } from "./model.js";
import { registerAccountRoutes } from "./routes.js";

export const accountModule: ServerModule = { initModels: initUserModel, registerRoutes: registerAccountRoutes };
