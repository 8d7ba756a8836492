import { loadDatabaseConfig } from "../config.js";
import { runEntryPoint } from "../lifecycle.js";
import { assertDatabaseReachable, createDatabase } from "../plugins/database.js";
import { runMigrations } from "../plugins/migrations.js";

await runEntryPoint(async () => {
    const config = loadDatabaseConfig(process.env);
    const database = createDatabase(config);
    await assertDatabaseReachable(database);
    const names = await runMigrations(database, config);
    console.log(names.length > 0 ? `Applied ${names.join(", ")}.` : "The database is up to date.");
    await database.close();
});
