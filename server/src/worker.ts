import { createProductionContext, runEntryPoint, stopOnShutdown } from "./lifecycle.js";
import { startWorkers } from "./plugins/workers.js";

await runEntryPoint(async () => {
    const context = await createProductionContext();
    const workers = await startWorkers(context);
    stopOnShutdown(context, workers.stop);
    context.logger.info("Worker started");
});
