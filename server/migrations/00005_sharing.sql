-- +goose Up
CREATE TABLE doctor_links (
    id         uuid PRIMARY KEY,
    token_hash bytea NOT NULL UNIQUE,
    order_id   text NOT NULL REFERENCES orders (id) ON DELETE CASCADE,
    study_ids  jsonb NOT NULL,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    revoked_at timestamptz
);
CREATE INDEX doctor_links_order_idx ON doctor_links (order_id, created_at);

-- Reading a result inserts here, so the table has one index and no foreign key, which would lock
-- the order's row. viewer_id is the patient's ID, the link's ID, or the nil UUID for a guest.
CREATE TABLE access_log (
    id        uuid NOT NULL DEFAULT gen_random_uuid(),
    order_id  text NOT NULL,
    viewer    text NOT NULL CHECK (viewer IN ('owner', 'guest', 'doctor_link')),
    viewer_id uuid NOT NULL,
    opened_at timestamptz NOT NULL,
    PRIMARY KEY (order_id, viewer_id, opened_at)
);

-- An order leaves an account in several ways: the lab unlinks it or names another patient, or the
-- account is deleted. A trigger ends the former owner's links on all of them.
-- +goose StatementBegin
CREATE FUNCTION delete_former_owner_access() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM doctor_links WHERE order_id = OLD.id;
    DELETE FROM access_log WHERE order_id = OLD.id AND viewer <> 'guest';
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER orders_owner_changed
    AFTER UPDATE OF patient_id ON orders
    FOR EACH ROW
    WHEN (OLD.patient_id IS NOT NULL AND OLD.patient_id IS DISTINCT FROM NEW.patient_id)
    EXECUTE FUNCTION delete_former_owner_access();

-- +goose Down
DROP TRIGGER orders_owner_changed ON orders;
DROP FUNCTION delete_former_owner_access;
DROP TABLE access_log, doctor_links;
