import type { Responders } from "./responder.js";

export const chatResponders: Responders = {};
