import {
    DataTypes,
    Model,
    type CreationOptional,
    type InferAttributes,
    type InferCreationAttributes,
    type Sequelize,
} from "sequelize";
import type { AiErrorCode } from "../../gemini/ai-error.js";
import type { LanguageCode } from "../../languages.js";
import type { ResultResponse, SectionContent, SummaryLength } from "./schemas.js";

export const ACTIVE_STATUSES: ResultResponse["status"][] = ["queued", "running"];

export class Result extends Model<InferAttributes<Result>, InferCreationAttributes<Result>> {
    declare id: string;
    declare userId: string;
    declare documentId: string;
    declare kind: ResultResponse["kind"];
    declare sourceLanguage: string | null;
    declare targetLanguage: LanguageCode;
    declare summaryLength: SummaryLength | null;
    declare keepTermsConsistent: boolean;
    declare status: CreationOptional<ResultResponse["status"]>;
    declare errorCode: AiErrorCode | null;
    declare completedCount: CreationOptional<number>;
    declare totalCount: number;
    declare revision: CreationOptional<number>;
    /** The revision at which the glossary last changed. */
    declare glossaryRevision: CreationOptional<number>;
    /** "pending" awaits the initial glossary, "open" accepts the chunks' new terms, and "closed" does neither. */
    declare glossaryState: "pending" | "open" | "closed";
    /** Identifies the one job execution that may write to the Result; null revokes it. */
    declare runId: string | null;
    declare createdAt: CreationOptional<Date>;
}

/** One row per Section, so that a chunk writes, and a poll reads, only what changed. */
export class ResultSectionRow extends Model<InferAttributes<ResultSectionRow>> {
    declare resultId: string;
    declare order: number;
    declare content: SectionContent;
    declare revision: number;
    /** The Section is to be translated again, and stays readable until then. */
    declare isStale: boolean;
}

export class GlossaryEntryRow extends Model<InferAttributes<GlossaryEntryRow>> {
    declare resultId: string;
    declare position: number;
    declare term: string;
    declare rendering: string;
}

/** Finished work that is not yet a Section: a chunk of a long Section, or the points of a summary's part. */
export class ResultCheckpoint extends Model<InferAttributes<ResultCheckpoint>> {
    declare resultId: string;
    declare position: number;
    declare content: unknown;
}

/** Binds the Result models to the database. */
export function initResultModels(sequelize: Sequelize): void {
    Result.init(
        {
            id: { type: DataTypes.UUID, primaryKey: true },
            userId: DataTypes.UUID,
            documentId: DataTypes.UUID,
            kind: DataTypes.TEXT,
            sourceLanguage: DataTypes.TEXT,
            targetLanguage: DataTypes.TEXT,
            summaryLength: DataTypes.TEXT,
            keepTermsConsistent: DataTypes.BOOLEAN,
            status: { type: DataTypes.TEXT, defaultValue: "queued" },
            errorCode: DataTypes.TEXT,
            completedCount: { type: DataTypes.INTEGER, defaultValue: 0 },
            totalCount: DataTypes.INTEGER,
            revision: { type: DataTypes.INTEGER, defaultValue: 1 },
            glossaryRevision: { type: DataTypes.INTEGER, defaultValue: 1 },
            glossaryState: DataTypes.TEXT,
            runId: DataTypes.UUID,
            createdAt: { type: DataTypes.DATE, defaultValue: DataTypes.NOW },
        },
        { sequelize, tableName: "results" },
    );
    ResultSectionRow.init(
        {
            resultId: { type: DataTypes.UUID, primaryKey: true },
            order: { type: DataTypes.INTEGER, primaryKey: true },
            content: DataTypes.JSON,
            revision: DataTypes.INTEGER,
            isStale: DataTypes.BOOLEAN,
        },
        { sequelize, tableName: "result_sections" },
    );
    GlossaryEntryRow.init(
        {
            resultId: { type: DataTypes.UUID, primaryKey: true },
            position: { type: DataTypes.INTEGER, primaryKey: true },
            term: DataTypes.TEXT,
            rendering: DataTypes.TEXT,
        },
        { sequelize, tableName: "glossary_entries" },
    );
    ResultCheckpoint.init(
        {
            resultId: { type: DataTypes.UUID, primaryKey: true },
            position: { type: DataTypes.INTEGER, primaryKey: true },
            content: DataTypes.JSON,
        },
        { sequelize, tableName: "result_checkpoints" },
    );
}
