import { useSession } from "@/context/session-context";
import { useRecord } from "@/hooks/use-records";
import type { Account, LanguageCode } from "@/models/api";
import { getDeviceLanguage } from "@/utils/languages";

const GUEST_MAX_FILE_SIZE_BYTES = 5 * 1024 * 1024;

/** Returns the account as the phone last saw it, or null for a guest. */
export function useAccount(): Account | null {
    const { store } = useSession();
    return useRecord(store.accounts, store.ownerId) ?? null;
}

/** Returns the size of the largest file that the current plan accepts. */
export function useMaxFileSizeBytes(): number {
    return useAccount()?.maxFileSizeBytes ?? GUEST_MAX_FILE_SIZE_BYTES;
}

/** Returns the user's default target language, which is the phone's until they choose one. */
export function useDefaultLanguage(): LanguageCode {
    return useAccount()?.defaultLanguage ?? getDeviceLanguage();
}
