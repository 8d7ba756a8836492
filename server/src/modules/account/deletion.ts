import type { AppContext } from "../../context.js";
import { removeUserJobs } from "../../plugins/queue.js";
import { revokeSessions } from "../auth/sessions.js";
import { deleteSignInRecords } from "../auth/sign-in.js";
import { enqueueUserFileDeletion } from "../documents/file-cleanup.js";
import { lockUser } from "./service.js";

/** Deletes the user's rows at once, most of them by foreign key, and their stored files in a job. */
export async function deleteAccount(context: AppContext, userId: string): Promise<void> {
    await context.database.transaction(async (transaction) => {
        const user = await lockUser(userId, transaction);
        await revokeSessions(userId, transaction);
        await deleteSignInRecords(context, user.email, transaction);
        // This waits for the transactions of running jobs, so the next step also sees the jobs that they enqueued.
        await user.destroy({ transaction });
        await removeUserJobs(context, userId, transaction);
        await enqueueUserFileDeletion(context, userId, transaction);
    });
}
