-- +goose Up

CREATE TABLE files (
    key          text PRIMARY KEY,
    content_type text NOT NULL,
    byte_count   bigint NOT NULL,
    created_at   timestamptz NOT NULL,
    -- Set once, after the content is verified. A file without an owner is served to nobody.
    owner_type   text CHECK (owner_type IN ('order', 'invoice')),
    owner_id     text,
    -- A revoked file is no longer served. It is archived once its object has moved, which
    -- invalidates the links issued before the revocation.
    revoked_at   timestamptz,
    archived_at  timestamptz,
    CHECK ((owner_type IS NULL) = (owner_id IS NULL))
);

CREATE INDEX files_pending_archive_idx ON files (revoked_at)
    WHERE revoked_at IS NOT NULL AND archived_at IS NULL;

-- The lab publishes an order whole and patients read it whole, so one row holds all of it.
CREATE TABLE orders (
    id                  text PRIMARY KEY,
    folio               text NOT NULL CONSTRAINT orders_folio_key UNIQUE,
    revision            bigint NOT NULL,
    body_hash           bytea NOT NULL,
    access_code_hash    text NOT NULL,
    -- Guest tokens carry this number, so incrementing it ends their sessions.
    access_code_version integer NOT NULL,
    patient_id          uuid CONSTRAINT orders_patient_id_fkey REFERENCES patients (id),
    -- Not a foreign key: the orders of a deleted dependent keep their own person ID.
    for_person_id       uuid,
    -- True when the patient made the link, with the folio and access code.
    is_self_linked      boolean NOT NULL,
    person_name         text NOT NULL,
    birth_date          date NOT NULL,
    branch_id           text NOT NULL REFERENCES branches (id),
    ordered_at          timestamptz NOT NULL,
    -- Derived from studies, so that the list and the access log need not decompress it.
    has_result          boolean NOT NULL,
    study_summaries     jsonb NOT NULL,
    -- Holds a study's file keys, images and values only while its result is ready.
    studies             jsonb COMPRESSION lz4 NOT NULL,
    -- An index entry holds at most 2,704 bytes, so this is NULL for an order with very many studies.
    indexed_summaries   jsonb GENERATED ALWAYS AS (
        CASE WHEN octet_length(study_summaries::text) <= 1400 THEN study_summaries END) STORED,
    CHECK ((patient_id IS NULL) = (for_person_id IS NULL))
) WITH (fillfactor = 85);

-- Covers the order list, whose rows would otherwise cost one page read each.
CREATE INDEX orders_patient_idx ON orders (patient_id, ordered_at DESC, id DESC)
    INCLUDE (folio, for_person_id, person_name, branch_id, indexed_summaries)
    WHERE patient_id IS NOT NULL;

-- Keyed by folio, not by order, so that an unknown folio locks like a real one.
CREATE TABLE folio_attempts (
    folio           text PRIMARY KEY,
    failure_times   jsonb NOT NULL,
    last_attempt_at timestamptz NOT NULL
);

-- +goose Down

DROP TABLE folio_attempts;
DROP TABLE orders;
DROP TABLE files;
