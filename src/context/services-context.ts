import { createContext } from "react";

import { useRequiredContext } from "@/context/required-context";
import type { Services } from "@/services/services";

export const ServicesContext = createContext<Services | null>(null);
ServicesContext.displayName = "Services";

/** Returns the services that the entry point handed in. */
export function useServices(): Services {
    return useRequiredContext(ServicesContext);
}
