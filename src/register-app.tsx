import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";

import { ServicesContext } from "@/context/services-context";
import type { Services } from "@/services/services";

// An explicit context makes the route directory independent of the Expo project root.
const routeContext = require.context("./app", true, /\.tsx?$/);

/** Registers the root component with `services` available through `useServices`. */
export function registerApp(services: Services): void {
    registerRootComponent(() => (
        <ServicesContext value={services}>
            <ExpoRoot context={routeContext} />
        </ServicesContext>
    ));
}
