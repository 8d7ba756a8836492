import {
    DataTypes,
    Model,
    type CreationOptional,
    type InferAttributes,
    type InferCreationAttributes,
    type NonAttribute,
    type Sequelize,
} from "sequelize";
import type { AiErrorCode } from "../../gemini/ai-error.js";
import type { MessageResponse, Statement } from "./schemas.js";

/** The one conversation of a Document or a Channel, whose ID it shares. */
export class Thread extends Model<InferAttributes<Thread>, InferCreationAttributes<Thread>> {
    declare id: string;
    declare userId: string;
    declare documentId: string | null;
    declare channelId: string | null;
    /** Rises on every change of the thread's Messages. */
    declare revision: CreationOptional<number>;
    declare clearedAtRevision: CreationOptional<number>;
}

/** A question, or the answer to one. */
export class Message extends Model<InferAttributes<Message>, InferCreationAttributes<Message>> {
    declare id: CreationOptional<string>;
    declare threadId: string;
    /** The order of creation. */
    declare position: CreationOptional<string>;
    /** Null on a question. */
    declare questionId: string | null;
    /** On an answer: the Documents that were charged for it, which a later edit of the Channel does not change. */
    declare documentIds: CreationOptional<string[]>;
    declare status: MessageResponse["status"];
    declare errorCode: AiErrorCode | null;
    declare text: CreationOptional<string>;
    declare statements: CreationOptional<Statement[]>;
    declare isNotFound: CreationOptional<boolean>;
    declare silentDocumentIds: CreationOptional<string[]>;
    declare partlySearchedDocumentIds: CreationOptional<string[]>;
    declare revision: number;
    declare createdAt: Date;
    declare thread?: NonAttribute<Thread>;
    declare question?: NonAttribute<Message>;
}

/** Binds the chat models to the database. */
export function initChatModels(sequelize: Sequelize): void {
    Thread.init(
        {
            id: { type: DataTypes.UUID, primaryKey: true },
            userId: DataTypes.UUID,
            documentId: DataTypes.UUID,
            channelId: DataTypes.UUID,
            revision: { type: DataTypes.INTEGER, defaultValue: 0 },
            clearedAtRevision: { type: DataTypes.INTEGER, defaultValue: 0 },
        },
        { sequelize, tableName: "threads" },
    );
    Message.init(
        {
            id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
            threadId: DataTypes.UUID,
            position: { type: DataTypes.BIGINT, autoIncrement: true },
            questionId: DataTypes.UUID,
            documentIds: { type: DataTypes.ARRAY(DataTypes.UUID), defaultValue: [] },
            status: DataTypes.TEXT,
            errorCode: DataTypes.TEXT,
            text: { type: DataTypes.TEXT, defaultValue: "" },
            statements: { type: DataTypes.JSONB, defaultValue: [] },
            isNotFound: { type: DataTypes.BOOLEAN, defaultValue: false },
            silentDocumentIds: { type: DataTypes.ARRAY(DataTypes.UUID), defaultValue: [] },
            partlySearchedDocumentIds: { type: DataTypes.ARRAY(DataTypes.UUID), defaultValue: [] },
            revision: DataTypes.INTEGER,
            createdAt: DataTypes.DATE,
        },
        { sequelize, tableName: "messages" },
    );
    Message.belongsTo(Thread, { as: "thread", foreignKey: "threadId" });
    Message.belongsTo(Message, { as: "question", foreignKey: "questionId" });
}
