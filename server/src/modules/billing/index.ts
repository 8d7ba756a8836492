import { EVERY_HOUR, type ServerModule } from "../../module.js";
import { initPurchaseModel } from "./model.js";
import { registerBillingRoutes } from "./routes.js";
import { refreshPurchases } from "./service.js";

export const billingModule: ServerModule = {
    initModels: initPurchaseModel,
    registerRoutes: registerBillingRoutes,
    scheduledTasks: [{ name: "refresh_purchases", schedule: EVERY_HOUR, run: refreshPurchases }],
};
