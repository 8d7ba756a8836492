import type { ReactNode } from "react";

import { MissingScreen } from "@/components/ui/MissingScreen";

/** The screen for a link that matches no route. */
export default function NotFoundScreen(): ReactNode {
    return <MissingScreen kind="link" />;
}
