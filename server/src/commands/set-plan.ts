import { z } from "zod";
import { loadDatabaseConfig } from "../config.js";
import { ConfigurationError } from "../errors.js";
import { runEntryPoint } from "../lifecycle.js";
import { User } from "../modules/account/model.js";
import { planSchema } from "../modules/account/plans.js";
import { emailSchema } from "../modules/account/schemas.js";
import { grantPlan } from "../modules/billing/entitlements.js";
import { assertDatabaseReachable, createDatabase } from "../plugins/database.js";

const expiryDateSchema = z.iso
    .date()
    .transform((date) => new Date(date))
    .refine((date) => date > new Date());

const argumentsSchema = z.tuple([emailSchema, planSchema, expiryDateSchema.optional()]);

await runEntryPoint(async () => {
    const parsedArguments = argumentsSchema.safeParse(process.argv.slice(2));
    if (!parsedArguments.success) {
        throw new ConfigurationError("Usage: npm run set-plan -- EMAIL free|pro|max [future expiry date, YYYY-MM-DD]");
    }
    const [email, plan, planExpiresAt = null] = parsedArguments.data;
    const database = createDatabase(loadDatabaseConfig(process.env));
    await assertDatabaseReachable(database);
    const user = await User.findOne({ where: { email } });
    if (!user) {
        throw new ConfigurationError(`No account has the address ${email}; the user must sign in once first.`);
    }
    const updatedUser = await grantPlan(database, user.id, { plan, planExpiresAt });
    const expiry = updatedUser.planExpiresAt ? ` until ${updatedUser.planExpiresAt.toISOString()}` : "";
    console.log(`${email} is on the ${updatedUser.plan} plan${expiry}.`);
    await database.close();
});
