-- +goose Up

-- The profile columns are NULL between the first sign-in and profile setup.
CREATE TABLE patients (
    id                     uuid PRIMARY KEY,
    email                  text NOT NULL UNIQUE,
    locale                 text NOT NULL,
    full_name              text,
    birth_date             date,
    sex                    text,
    phone                  text,
    rfc                    text,
    privacy_notice_version text,
    privacy_consent_at     timestamptz,
    created_at             timestamptz NOT NULL,
    CONSTRAINT patients_profile_is_whole
        CHECK (num_nulls(full_name, birth_date, sex, phone, privacy_notice_version, privacy_consent_at) IN (0, 6))
);

CREATE TABLE dependents (
    id         uuid PRIMARY KEY,
    patient_id uuid NOT NULL REFERENCES patients ON DELETE CASCADE,
    full_name  text NOT NULL,
    birth_date date NOT NULL,
    sex        text NOT NULL,
    relation   text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX dependents_patient_id_index ON dependents (patient_id);

-- A session is valid for as long as its row exists.
CREATE TABLE sessions (
    id                    uuid PRIMARY KEY,
    patient_id            uuid NOT NULL REFERENCES patients ON DELETE CASCADE,
    -- The ID of the last refresh token that was exchanged; NULL before the first refresh. Tokens are
    -- signed, so the ID alone grants nothing.
    used_refresh_token_id uuid,
    created_at            timestamptz NOT NULL,
    expires_at            timestamptz NOT NULL
);
CREATE INDEX sessions_patient_id_index ON sessions (patient_id);
CREATE INDEX sessions_expires_at_index ON sessions (expires_at);

CREATE TABLE email_codes (
    email         text NOT NULL,
    purpose       text NOT NULL,
    code_hash     text NOT NULL,
    locale        text NOT NULL,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL,
    PRIMARY KEY (email, purpose)
);

CREATE TABLE rate_limits (
    rule           text NOT NULL,
    -- A keyed hash, so that the table holds no email or IP address.
    subject_hash   text NOT NULL,
    attempt_count  integer NOT NULL,
    window_ends_at timestamptz NOT NULL,
    PRIMARY KEY (subject_hash, rule)
);

-- +goose Down
DROP TABLE rate_limits, email_codes, sessions, dependents, patients;
