import {
    DataTypes,
    Model,
    type CreationOptional,
    type InferAttributes,
    type InferCreationAttributes,
    type Sequelize,
} from "sequelize";
import type { Store } from "./receipt-verifier.js";

export class Purchase extends Model<InferAttributes<Purchase>, InferCreationAttributes<Purchase>> {
    declare id: CreationOptional<string>;
    declare userId: string;
    declare store: Store;
    declare transactionId: string;
    declare productId: string;
    /** Kept in order to ask the store about renewals and refunds. */
    declare receipt: string;
    declare state: "active" | "expired" | "refunded";
    declare expiresAt: Date;
}

/** Binds {@link Purchase} to the database. */
export function initPurchaseModel(sequelize: Sequelize): void {
    Purchase.init(
        {
            id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
            userId: DataTypes.UUID,
            store: DataTypes.TEXT,
            transactionId: DataTypes.TEXT,
            productId: DataTypes.TEXT,
            receipt: DataTypes.TEXT,
            state: DataTypes.TEXT,
            expiresAt: DataTypes.DATE,
        },
        { sequelize, tableName: "purchases" },
    );
}
