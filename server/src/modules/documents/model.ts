import {
    DataTypes,
    Model,
    type CreationOptional,
    type InferAttributes,
    type InferCreationAttributes,
    type Sequelize,
} from "sequelize";
import type { SourceType } from "./schemas.js";

export class Document extends Model<InferAttributes<Document>, InferCreationAttributes<Document>> {
    declare id: string;
    declare userId: string;
    declare title: string;
    declare sourceType: SourceType;
    declare fileSizeBytes: number;
    declare pageCount: number;
    declare detectedLanguage: string | null;
    declare unreadablePages: number[];
    /** Null until the original file is uploaded. */
    declare storagePath: string | null;
    /** Null until the Sections are uploaded. */
    declare sectionsHash: string | null;
    declare sectionCount: CreationOptional<number>;
    declare characterCount: CreationOptional<number>;
    declare countedInQuota: CreationOptional<boolean>;
    declare createdAt: Date;
    declare updatedAt: CreationOptional<Date>;
}

/** A Document's Sections as one JSON array, because they are only ever written and read together. */
export class DocumentContent extends Model<InferAttributes<DocumentContent>, InferCreationAttributes<DocumentContent>> {
    declare documentId: string;
    declare sectionsJson: string;
}

/** The record that a user deleted a Document or a Channel, from which their other phones learn of it. */
export class Tombstone extends Model<InferAttributes<Tombstone>, InferCreationAttributes<Tombstone>> {
    declare userId: string;
    declare kind: "document" | "channel";
    declare id: string;
}

/** Binds the Document models to the database. */
export function initDocumentModels(sequelize: Sequelize): void {
    Document.init(
        {
            id: { type: DataTypes.UUID, primaryKey: true },
            userId: DataTypes.UUID,
            title: DataTypes.TEXT,
            sourceType: DataTypes.TEXT,
            fileSizeBytes: DataTypes.INTEGER,
            pageCount: DataTypes.INTEGER,
            detectedLanguage: DataTypes.TEXT,
            unreadablePages: DataTypes.ARRAY(DataTypes.INTEGER),
            storagePath: DataTypes.TEXT,
            sectionsHash: DataTypes.TEXT,
            sectionCount: { type: DataTypes.INTEGER, defaultValue: 0 },
            characterCount: { type: DataTypes.INTEGER, defaultValue: 0 },
            countedInQuota: { type: DataTypes.BOOLEAN, defaultValue: false },
            createdAt: DataTypes.DATE,
            updatedAt: DataTypes.DATE,
        },
        { sequelize, tableName: "documents", timestamps: true, createdAt: false },
    );
    DocumentContent.init(
        { documentId: { type: DataTypes.UUID, primaryKey: true }, sectionsJson: DataTypes.TEXT },
        { sequelize, tableName: "document_contents" },
    );
    Tombstone.init(
        {
            userId: { type: DataTypes.UUID, primaryKey: true },
            kind: { type: DataTypes.TEXT, primaryKey: true },
            id: { type: DataTypes.UUID, primaryKey: true },
        },
        { sequelize, tableName: "tombstones" },
    );
}
