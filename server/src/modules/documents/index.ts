import { EVERY_DAY, type ServerModule } from "../../module.js";
import { createFileDeletionHandlers, deleteOrphanedFiles } from "./file-cleanup.js";
import { registerFileRoutes } from "./file-routes.js";
import { initDocumentModels } from "./model.js";
import { registerDocumentRoutes } from "./routes.js";
import { registerSectionRoutes } from "./section-routes.js";

export const documentsModule: ServerModule = {
    initModels: initDocumentModels,
    registerRoutes: (app, context) => {
        registerDocumentRoutes(app, context);
        registerFileRoutes(app, context);
        registerSectionRoutes(app, context);
    },
    createJobHandlers: createFileDeletionHandlers,
    scheduledTasks: [{ name: "delete_orphaned_files", schedule: EVERY_DAY, run: deleteOrphanedFiles }],
};
