import type { ServerModule } from "../../module.js";
import { registerExportRoutes } from "./routes.js";

export const exportsModule: ServerModule = { registerRoutes: registerExportRoutes };
