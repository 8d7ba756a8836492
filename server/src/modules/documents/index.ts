import { EVERY_DAY, type ServerModule } from "../../module.js";
import { registerFileRoutes, registerSectionRoutes } from "./content-routes.js";
import { createFileDeletionHandlers, deleteOrphanedFiles } from "./file-cleanup.js";
import { initDocumentModels } from "./model.js";
import { registerDocumentRoutes } from "./routes.js";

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
