import {
    DataTypes,
    Model,
    type CreationOptional,
    type InferAttributes,
    type InferCreationAttributes,
    type Sequelize,
} from "sequelize";
import type { LanguageCode } from "../../languages.js";
import type { Plan } from "./plans.js";

export class User extends Model<InferAttributes<User>, InferCreationAttributes<User>> {
    declare id: CreationOptional<string>;
    declare email: string;
    /** The highest of the granted plan and the active Purchases; read it through `getEffectivePlan`. */
    declare plan: CreationOptional<Plan>;
    declare planExpiresAt: Date | null;
    /** The plan that an operator has set. */
    declare grantedPlan: CreationOptional<Plan>;
    declare grantedPlanExpiresAt: Date | null;
    /** The first day of the first quota period, as YYYY-MM-DD in UTC. */
    declare quotaPeriodStart: CreationOptional<string>;
    /** The end of the period that `docsUsedThisPeriod` counts; null before the first charge. */
    declare quotaResetsAt: Date | null;
    declare docsUsedThisPeriod: CreationOptional<number>;
    declare defaultLanguage: LanguageCode | null;
    declare createdAt: CreationOptional<Date>;
}

/** Binds {@link User} to the database. */
export function initUserModel(sequelize: Sequelize): void {
    User.init(
        {
            id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
            email: DataTypes.TEXT,
            plan: { type: DataTypes.TEXT, defaultValue: "free" },
            planExpiresAt: DataTypes.DATE,
            grantedPlan: { type: DataTypes.TEXT, defaultValue: "free" },
            grantedPlanExpiresAt: DataTypes.DATE,
            quotaPeriodStart: { type: DataTypes.DATEONLY, defaultValue: () => new Date().toISOString().slice(0, 10) },
            quotaResetsAt: DataTypes.DATE,
            docsUsedThisPeriod: { type: DataTypes.INTEGER, defaultValue: 0 },
            defaultLanguage: DataTypes.TEXT,
            createdAt: { type: DataTypes.DATE, defaultValue: DataTypes.NOW },
        },
        { sequelize, tableName: "users" },
    );
}
