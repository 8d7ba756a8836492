import type { ServerModule } from "../../module.js";
import { initDocumentModels } from "./model.js";

export const documentsModule: ServerModule = { initModels: initDocumentModels };
