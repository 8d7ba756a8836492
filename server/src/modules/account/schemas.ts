import { z } from "zod";
import { languageCodeSchema } from "../../languages.js";
import { idSchema, timestampSchema } from "../../schemas.js";
import { planSchema } from "./plans.js";

const MAX_EMAIL_LENGTH = 254;

/** Normalizes an address, so that case and surrounding spaces do not select another account. */
export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).regex(z.regexes.html5Email);

export const accountSchema = z
    .object({
        id: idSchema,
        email: z.string(),
        plan: planSchema,
        planExpiresAt: timestampSchema.nullable(),
        defaultLanguage: languageCodeSchema.nullable(),
        quota: z.object({ used: z.int(), limit: z.int().nullable(), resetsAt: timestampSchema }),
        maxFileSizeBytes: z.int(),
        canExport: z.boolean(),
    })
    .meta({ id: "Account" });

export const updateAccountSchema = z.object({ defaultLanguage: languageCodeSchema });

export type Account = z.infer<typeof accountSchema>;
