import type { ComponentType } from "react";

import type { Billing } from "@/services/billing";
import type { Extractor } from "@/services/extractor/extractor";
import type { FileStore } from "@/services/file-store";
import type { IntakeServices } from "@/services/intake/intake-services";
import type { Network } from "@/services/network";
import type { Sharing } from "@/services/sharing";
import type { TokenStore } from "@/services/token-store";
import type { ColorScheme } from "@/theme/colors";

/** Everything that differs between a phone, the browser preview and a test. */
export interface Services extends IntakeServices {
    apiUrl: string;
    billing: Billing;
    extractor: Extractor;
    /** Mounted once at the root; holds the page in which `extractor` runs. */
    ExtractorHost: ComponentType;
    files: FileStore;
    network: Network;
    sharing: Sharing;
    tokenStore: TokenStore;
    /** Makes the keyboard and other system surfaces follow the app's appearance. */
    setSystemColorScheme(scheme: ColorScheme | "unspecified"): void;
}
