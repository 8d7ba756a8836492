import { constants, getPriority, setPriority } from "node:os";
import { createProductionContext, runEntryPoint, stopOnShutdown } from "./lifecycle.js";
import { startWorkers } from "./plugins/workers.js";

// On a host that also runs the API, requests go before background work. Only root may lower a nice value.
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));

await runEntryPoint(async () => {
    const context = await createProductionContext();
    const workers = await startWorkers(context);
    stopOnShutdown(context, workers.stop);
    context.logger.info("Worker started");
});
