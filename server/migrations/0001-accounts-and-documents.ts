import type { Migration } from "../src/plugins/migrations.js";

/** Creates the tables of accounts, sign-in, billing, Documents, rate limits and worker recovery. */
export const up: Migration = ({ queryInterface, transaction }) =>
    queryInterface.sequelize.query(
        `
        CREATE TABLE users (
            id uuid PRIMARY KEY,
            email text NOT NULL UNIQUE,
            plan text NOT NULL CHECK (plan IN ('free', 'pro', 'max')),
            plan_expires_at timestamptz,
            granted_plan text NOT NULL CHECK (granted_plan IN ('free', 'pro', 'max')),
            granted_plan_expires_at timestamptz,
            quota_period_start date NOT NULL,
            quota_resets_at timestamptz,
            docs_used_this_period integer NOT NULL,
            default_language text,
            created_at timestamptz NOT NULL
        );

        CREATE TABLE sessions (
            token_hash text PRIMARY KEY,
            user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
            expires_at timestamptz NOT NULL
        );
        CREATE INDEX ON sessions (user_id);

        CREATE TABLE revoked_tokens (
            token_hash text PRIMARY KEY,
            expires_at timestamptz NOT NULL
        );

        CREATE TABLE sign_in_attempts (
            token_hash text PRIMARY KEY,
            email text NOT NULL,
            code_hash text NOT NULL,
            guess_count integer NOT NULL,
            redirect_uri text NOT NULL,
            code_challenge text NOT NULL,
            authorization_code_hash text UNIQUE,
            expires_at timestamptz NOT NULL
        );
        CREATE INDEX ON sign_in_attempts (email);

        CREATE TABLE purchases (
            id uuid PRIMARY KEY,
            user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
            store text NOT NULL CHECK (store IN ('apple', 'google')),
            transaction_id text NOT NULL,
            product_id text NOT NULL,
            receipt text NOT NULL,
            state text NOT NULL CHECK (state IN ('active', 'expired', 'refunded')),
            expires_at timestamptz NOT NULL,
            UNIQUE (store, transaction_id)
        );
        CREATE INDEX ON purchases (user_id);

        CREATE TABLE documents (
            id uuid PRIMARY KEY,
            user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
            title text NOT NULL,
            source_type text NOT NULL CHECK (source_type IN ('pdf', 'doc', 'docx', 'txt', 'scan')),
            file_size_bytes integer NOT NULL,
            page_count integer NOT NULL,
            detected_language text,
            unreadable_pages integer[] NOT NULL,
            storage_path text UNIQUE,
            sections_hash text,
            section_count integer NOT NULL,
            character_count integer NOT NULL,
            counted_in_quota boolean NOT NULL,
            created_at timestamptz NOT NULL,
            updated_at timestamptz NOT NULL
        );
        CREATE INDEX ON documents (user_id);

        CREATE TABLE document_contents (
            document_id uuid PRIMARY KEY REFERENCES documents ON DELETE CASCADE,
            sections_json text NOT NULL
        );

        CREATE TABLE tombstones (
            user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
            kind text NOT NULL CHECK (kind IN ('document', 'channel')),
            id uuid NOT NULL,
            PRIMARY KEY (user_id, kind, id)
        );

        CREATE TABLE usage_counters (
            key text PRIMARY KEY,
            user_id uuid REFERENCES users ON DELETE CASCADE,
            total bigint NOT NULL,
            expires_at timestamptz NOT NULL
        );
        CREATE INDEX ON usage_counters (user_id);

        CREATE TABLE worker_heartbeats (
            pool_id text PRIMARY KEY,
            seen_at timestamptz NOT NULL
        );
        `,
        { transaction },
    );
