import type { Migration } from "../src/plugins/migrations.js";

/** Creates the tables of translations and summaries. */
export const up: Migration = ({ queryInterface, transaction }) =>
    queryInterface.sequelize.query(
        `
        CREATE TABLE results (
            id uuid PRIMARY KEY,
            user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
            document_id uuid NOT NULL REFERENCES documents ON DELETE CASCADE,
            kind text NOT NULL CHECK (kind IN ('translation', 'summary')),
            source_language text,
            target_language text NOT NULL,
            summary_length text CHECK (summary_length IN ('short', 'standard', 'detailed')),
            keep_terms_consistent boolean NOT NULL,
            status text NOT NULL CHECK (status IN ('queued', 'running', 'done', 'failed')),
            error_code text,
            completed_count integer NOT NULL,
            total_count integer NOT NULL,
            revision integer NOT NULL,
            glossary_revision integer NOT NULL,
            glossary_state text NOT NULL CHECK (glossary_state IN ('pending', 'open', 'closed')),
            run_id uuid,
            created_at timestamptz NOT NULL
        );
        CREATE INDEX ON results (user_id);
        CREATE INDEX ON results (document_id);
        CREATE INDEX ON results (status) WHERE status IN ('queued', 'running');

        CREATE TABLE result_sections (
            result_id uuid REFERENCES results ON DELETE CASCADE,
            "order" integer,
            content json NOT NULL,
            revision integer NOT NULL,
            is_stale boolean NOT NULL,
            PRIMARY KEY (result_id, "order")
        );
        CREATE INDEX ON result_sections (result_id, revision);
        CREATE INDEX ON result_sections (result_id, "order") WHERE is_stale;

        CREATE TABLE glossary_entries (
            result_id uuid REFERENCES results ON DELETE CASCADE,
            position integer,
            term text NOT NULL,
            rendering text NOT NULL,
            PRIMARY KEY (result_id, position)
        );

        CREATE TABLE result_checkpoints (
            result_id uuid REFERENCES results ON DELETE CASCADE,
            position integer,
            content json NOT NULL,
            PRIMARY KEY (result_id, position)
        );
        `,
        { transaction },
    );
