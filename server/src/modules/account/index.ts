import type { ServerModule } from "../../module.js";
import { initUserModel } from "./model.js";

export const accountModule: ServerModule = { initModels: initUserModel };
