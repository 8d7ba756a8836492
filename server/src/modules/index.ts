import type { ServerModule } from "../module.js";
import { accountModule } from "./account/index.js";
import { authModule } from "./auth/index.js";
import { documentsModule } from "./documents/index.js";
import { limitsModule } from "./limits/index.js";

export const modules: ServerModule[] = [
    accountModule,
    authModule,
    limitsModule,
    documentsModule,
];
