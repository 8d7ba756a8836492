import {
    DataTypes,
    Model,
    type CreationOptional,
    type InferAttributes,
    type InferCreationAttributes,
    type NonAttribute,
    type Sequelize,
} from "sequelize";
import { User } from "../account/model.js";

export class Session extends Model<InferAttributes<Session>, InferCreationAttributes<Session>> {
    declare tokenHash: string;
    declare userId: string;
    declare expiresAt: Date;
    declare user: NonAttribute<User>;
}

/** A token of a deleted account, kept so that its other phones learn of the deletion. */
export class RevokedToken extends Model<InferAttributes<RevokedToken>, InferCreationAttributes<RevokedToken>> {
    declare tokenHash: string;
    declare expiresAt: Date;
}

/** One sign-in, from the emailed code to the exchange of its authorization code. */
export class SignInAttempt extends Model<InferAttributes<SignInAttempt>, InferCreationAttributes<SignInAttempt>> {
    declare tokenHash: string;
    declare email: string;
    declare codeHash: string;
    declare guessCount: CreationOptional<number>;
    declare redirectUri: string;
    declare codeChallenge: string;
    /** Null until the emailed code has been verified. */
    declare authorizationCodeHash: string | null;
    declare expiresAt: Date;
}

/** Binds the sign-in models to the database. */
export function initAuthModels(sequelize: Sequelize): void {
    Session.init(
        { tokenHash: { type: DataTypes.TEXT, primaryKey: true }, userId: DataTypes.UUID, expiresAt: DataTypes.DATE },
        { sequelize, tableName: "sessions" },
    );
    Session.belongsTo(User, { as: "user", foreignKey: "userId" });
    RevokedToken.init(
        { tokenHash: { type: DataTypes.TEXT, primaryKey: true }, expiresAt: DataTypes.DATE },
        { sequelize, tableName: "revoked_tokens" },
    );
    SignInAttempt.init(
        {
            tokenHash: { type: DataTypes.TEXT, primaryKey: true },
            email: DataTypes.TEXT,
            codeHash: DataTypes.TEXT,
            guessCount: { type: DataTypes.INTEGER, defaultValue: 0 },
            redirectUri: DataTypes.TEXT,
            codeChallenge: DataTypes.TEXT,
            authorizationCodeHash: DataTypes.TEXT,
            expiresAt: DataTypes.DATE,
        },
        { sequelize, tableName: "sign_in_attempts" },
    );
}
