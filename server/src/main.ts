import { buildApp } from "./app.js";
import { getChromiumPath } from "./chromium.js";
import { createProductionContext, runEntryPoint, stopOnShutdown } from "./lifecycle.js";

await runEntryPoint(async () => {
    const context = await createProductionContext();
    context.logger.info({ path: getChromiumPath(context.config) }, "Found Chromium");
    const app = await buildApp(context);
    stopOnShutdown(context, () => app.close());
    await app.listen({ host: context.config.http.host, port: context.config.http.port });
});
