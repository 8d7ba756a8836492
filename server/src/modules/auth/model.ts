import {
    DataTypes,
    Model,
    type CreationOptional,
    type InferAttributes,
    type InferCreationAttributes,
    type Sequelize,
} from "sequelize";

export class Session extends Model<InferAttributes<Session>, InferCreationAttributes<Session>> {
    declare tokenHash: string;
    declare userId: string;
    declare expiresAt: Date;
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
