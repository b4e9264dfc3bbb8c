-- +goose Up

-- The server reads these documents whole. json is sent as stored, while jsonb is rendered on each read.
DROP INDEX orders_patient_idx;
ALTER TABLE orders DROP COLUMN indexed_summaries;
ALTER TABLE orders
    ALTER COLUMN study_summaries TYPE json,
    ALTER COLUMN studies TYPE json,
    ALTER COLUMN studies SET COMPRESSION lz4;
-- An index entry holds at most 2,704 bytes, so this is NULL for an order with very many studies.
ALTER TABLE orders ADD COLUMN indexed_summaries json GENERATED ALWAYS AS (
    CASE WHEN octet_length(study_summaries::text) <= 1400 THEN study_summaries END) STORED;

-- Covers the order list, whose rows would otherwise cost one page read each.
CREATE INDEX orders_patient_idx ON orders (patient_id, ordered_at DESC, id DESC)
    INCLUDE (folio, for_person_id, person_name, branch_id, indexed_summaries)
    WHERE patient_id IS NOT NULL;

-- +goose Down

DROP INDEX orders_patient_idx;
ALTER TABLE orders DROP COLUMN indexed_summaries;
ALTER TABLE orders
    ALTER COLUMN study_summaries TYPE jsonb,
    ALTER COLUMN studies TYPE jsonb,
    ALTER COLUMN studies SET COMPRESSION lz4;
ALTER TABLE orders ADD COLUMN indexed_summaries jsonb GENERATED ALWAYS AS (
    CASE WHEN octet_length(study_summaries::text) <= 1400 THEN study_summaries END) STORED;
CREATE INDEX orders_patient_idx ON orders (patient_id, ordered_at DESC, id DESC)
    INCLUDE (folio, for_person_id, person_name, branch_id, indexed_summaries)
    WHERE patient_id IS NOT NULL;
