import { useQuery } from "@tanstack/react-query";

import { useSession } from "@/context/session-context";
import { useAccount } from "@/hooks/use-account";
import { useCurrentDate } from "@/hooks/use-current-date";
import { getQuota, type Quota } from "@/models/plan";
import { pullAccount } from "@/sync/account-sync";

/** Returns the monthly quota, or null for a guest and for an unlimited plan. */
export function useQuota(): Quota | null {
    const account = useAccount();
    const now = useCurrentDate();
    return account && getQuota(account, now);
}

/** Refreshes the stored plan and usage when the caller mounts, since another phone may have changed them. */
export function useAccountRefresh(): void {
    const session = useSession();
    useQuery({
        queryKey: [session.store.ownerId, "account"],
        queryFn: () => pullAccount(session).then(() => null),
        enabled: session.status === "signedIn",
        networkMode: "online",
    });
}
