import { SignInSheet } from "@/components/welcome/SignInSheet";
import { useOverlays } from "@/context/overlay-context";
import { useSession } from "@/context/session-context";

/** Returns a function that runs `action` for a signed-in user, and for a guest once they have signed in. */
export function useRequireSignIn(): (action: () => void) => void {
    const { status } = useSession();
    const { openSheet } = useOverlays();
    return async (action) => {
        if (
            status === "signedIn" ||
            (await openSheet<true>((close) => <SignInSheet onSignedIn={() => close(true)} />))
        ) {
            action();
        }
    };
}
