import { QueryTypes } from "sequelize";
import { afterAll, describe, expect, it } from "vitest";
import { lockUser } from "../../src/modules/account/service.js";
import { buildDocumentRequest, createUser } from "../support/factories.js";
import { startTestServer } from "../support/test-server.js";

const server = await startTestServer();
const { database } = server.context;
afterAll(() => server.close());

function listLockWaiters() {
    return database.query(
        "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
        {
            type: QueryTypes.SELECT,
        },
    );
}

describe("the connection pool", () => {
    it("serves a read while more writes than it has connections are waiting", async () => {
        const user = await createUser();
        const transaction = await database.transaction();
        await lockUser(user.id, transaction);
        const writes = Array.from({ length: 20 }, () =>
            server.request(user, "POST", "/documents", buildDocumentRequest()),
        );
        const writeResponses = Promise.all(writes);
        await expect.poll(listLockWaiters).toHaveLength(2);

        const response = await server.request(user, "GET", "/me");

        await transaction.commit();
        await writeResponses;
        expect(response.statusCode).toBe(200);
    });
});
