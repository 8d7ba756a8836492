import { hash } from "node:crypto";

/** Returns the SHA-256 digest of `value` in base64url, which is also PKCE's S256 transformation. */
export function computeHash(value: string): string {
    return hash("sha256", value, "base64url");
}
