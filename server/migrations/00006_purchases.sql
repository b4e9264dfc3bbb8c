-- +goose Up

-- The lab must keep purchases and invoices, so deleting an account only unlinks them.
CREATE TABLE purchases (
    id               uuid PRIMARY KEY,
    patient_id       uuid REFERENCES patients ON DELETE SET NULL,
    folio            text NOT NULL UNIQUE,
    idempotency_key  text NOT NULL,
    request_hash     bytea NOT NULL,
    status           text NOT NULL CHECK (status IN ('pending', 'paid', 'failed', 'refunded', 'used')),
    total_centavos   bigint NOT NULL CHECK (total_centavos >= 0),
    billing_details  jsonb,
    session_id       text NOT NULL UNIQUE,
    payment_url      text NOT NULL,
    payment_deadline timestamptz NOT NULL,
    payment_ref      text,
    -- Kept after a late confirmation, as the record that the purchase had failed.
    failure_reason   text,
    is_refund_due    boolean NOT NULL DEFAULT false,
    -- When to ask the provider again; NULL once the outcome is final.
    next_check_at    timestamptz,
    created_at       timestamptz NOT NULL,
    paid_at          timestamptz,
    expires_at       timestamptz,
    refunded_at      timestamptz,
    UNIQUE (patient_id, idempotency_key)
);
CREATE INDEX purchases_by_patient ON purchases (patient_id, created_at DESC, id DESC);
CREATE INDEX purchases_by_next_check ON purchases (next_check_at) WHERE next_check_at IS NOT NULL;
CREATE INDEX purchases_by_payment ON purchases (paid_at, id) WHERE paid_at IS NOT NULL;
CREATE INDEX purchases_refund_due ON purchases (paid_at, id) WHERE is_refund_due;

-- One study for one person. The names are copies, which outlive a deleted person.
CREATE TABLE purchase_units (
    id                  uuid PRIMARY KEY,
    purchase_id         uuid NOT NULL REFERENCES purchases,
    position            integer NOT NULL,
    study_id            text NOT NULL REFERENCES studies,
    study_name          text NOT NULL,
    study_english_name  text,
    for_person_id       uuid NOT NULL,
    person_name         text NOT NULL,
    unit_price_centavos bigint NOT NULL,
    status              text NOT NULL CHECK (status IN ('unpaid', 'available', 'reserved', 'redeemed', 'void')),
    appointment_id      uuid,
    redeemed_at         timestamptz,
    redeemed_branch_id  text REFERENCES branches,
    UNIQUE (purchase_id, position),
    CHECK (status = 'redeemed' OR (status = 'reserved') = (appointment_id IS NOT NULL))
);
CREATE INDEX purchase_units_by_appointment ON purchase_units (appointment_id) WHERE appointment_id IS NOT NULL;

-- retry_id holds every unit of purchase_id and was created while that one was unconfirmed.
CREATE TABLE purchase_retries (
    purchase_id uuid NOT NULL REFERENCES purchases,
    retry_id    uuid NOT NULL REFERENCES purchases,
    PRIMARY KEY (purchase_id, retry_id)
);

CREATE TABLE purchase_redemptions (
    purchase_id     uuid NOT NULL REFERENCES purchases,
    idempotency_key text NOT NULL,
    request_hash    bytea NOT NULL,
    PRIMARY KEY (purchase_id, idempotency_key)
);

-- An appointment is paid while it holds one unit per study, so a refund never writes to it.
CREATE VIEW appointment_payments AS
SELECT unit.appointment_id, purchase.id AS purchase_id, purchase.folio, purchase.expires_at, count(*) AS unit_count
FROM purchase_units unit
JOIN purchases purchase ON purchase.id = unit.purchase_id
WHERE unit.appointment_id IS NOT NULL
GROUP BY unit.appointment_id, purchase.id;

CREATE TABLE invoices (
    id             text PRIMARY KEY,
    patient_id     uuid REFERENCES patients ON DELETE SET NULL,
    purchase_id    uuid REFERENCES purchases,
    order_id       text REFERENCES orders,
    -- True when the lab named only the order: the invoice belongs to whoever owns it now.
    follows_order  boolean NOT NULL,
    folio          text NOT NULL,
    uuid_fiscal    uuid NOT NULL,
    total_centavos bigint NOT NULL,
    issued_at      timestamptz NOT NULL,
    pdf_key        text NOT NULL REFERENCES files,
    xml_key        text NOT NULL REFERENCES files
);
CREATE INDEX invoices_by_patient ON invoices (patient_id, issued_at DESC, id DESC);
CREATE INDEX invoices_by_order ON invoices (order_id) WHERE follows_order;

-- +goose Down
DROP TABLE invoices;
DROP VIEW appointment_payments;
DROP TABLE purchase_redemptions, purchase_retries, purchase_units, purchases;
