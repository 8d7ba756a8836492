import type { FastifyRequest } from "fastify";
import { ApiError } from "../../errors.js";
import { idParamsSchema } from "../../schemas.js";
import { getOwnedDocument } from "./ownership.js";

/** Refuses an upload to a Document that is not the user's before its body is read. */
export async function assertUploadTarget(request: FastifyRequest): Promise<void> {
    const params = idParamsSchema.safeParse(request.params);
    if (!params.success) {
        throw new ApiError("validation_failed", "params/id must be a UUID.");
    }
    await getOwnedDocument(request.user.id, params.data.id);
}
