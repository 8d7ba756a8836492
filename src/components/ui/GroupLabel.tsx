import type { ReactNode } from "react";

import { AppText } from "@/components/ui/AppText";

/** The capitalized heading above a group of rows. */
export function GroupLabel({ children }: { children: string }): ReactNode {
    return (
        <AppText variant="label" color="foregroundSecondary" role="heading">
            {children}
        </AppText>
    );
}
