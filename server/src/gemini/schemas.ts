import { z } from "zod";

/** An ID in a response schema. `z.int()` would add bounds of 16 digits to the JSON Schema that Gemini compiles. */
export const integerIdSchema = z.number().meta({ type: "integer" });
