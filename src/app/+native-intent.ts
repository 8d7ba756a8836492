import { isFileUrl, resolveIncomingFile } from "@/services/intake/incoming-url";
import { setIncomingFile } from "@/storage/picked-file-storage";
import { SIGN_IN_REDIRECT_PATH } from "@/sync/sign-in";

// Android delivers the sign-in redirect to the router as well as to the browser session that waits for it.
const SIGN_IN_REDIRECT_PATTERN = new RegExp(`^[\\w.+-]+:/+${SIGN_IN_REDIRECT_PATH}/?([?#]|$)`);

/** Keeps files and the sign-in redirect from the router: the app then starts at its root, or stays where it is. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
    const hasFile = isFileUrl(path);
    if (!hasFile && !SIGN_IN_REDIRECT_PATTERN.test(path)) {
        return path;
    }
    const file = hasFile ? resolveIncomingFile(path) : null;
    if (file) {
        setIncomingFile(file);
    }
    return initial ? "/" : null;
}
