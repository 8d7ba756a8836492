import type { ServerModule } from "../module.js";
import { accountModule } from "./account/index.js";
import { authModule } from "./auth/index.js";
import { billingModule } from "./billing/index.js";
import { channelsModule } from "./channels/index.js";
import { chatModule } from "./chat/index.js";
import { documentsModule } from "./documents/index.js";
import { exportsModule } from "./exports/index.js";
import { healthModule } from "./health/index.js";
import { limitsModule } from "./limits/index.js";
import { resultsModule } from "./results/index.js";
import { summaryModule } from "./summary/index.js";
import { translationModule } from "./translation/index.js";

export const modules: ServerModule[] = [
    healthModule,
    accountModule,
    authModule,
    billingModule,
    limitsModule,
    documentsModule,
    channelsModule,
    resultsModule,
    translationModule,
    summaryModule,
    chatModule,
    exportsModule,
];
