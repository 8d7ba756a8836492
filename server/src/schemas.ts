import { z } from "zod";

/** The largest value of a PostgreSQL `integer` column. */
export const MAX_INTEGER = 2 ** 31 - 1;

export const idSchema = z.uuid().toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

export const revisionQuerySchema = z.object({
    afterRevision: z.coerce.number().int().min(0).max(MAX_INTEGER).default(0),
});

export const timestampSchema = z.iso.datetime();

export const noContentSchema = z.undefined().describe("No content");

export const binarySchema = z.unknown().meta({ type: "string", format: "binary" });
