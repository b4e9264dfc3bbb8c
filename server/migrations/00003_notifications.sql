-- +goose Up
CREATE TABLE notifications (
    id           uuid PRIMARY KEY,
    patient_id   uuid NOT NULL REFERENCES patients ON DELETE CASCADE,
    event        text NOT NULL,
    target_ref   text NOT NULL,
    study_id     text,
    person_name  text,
    is_read      boolean NOT NULL DEFAULT false,
    created_at   timestamptz NOT NULL,
    -- When the next attempt to email this notification is due; NULL when no email is pending.
    email_due_at timestamptz
);
CREATE INDEX notifications_patient_idx ON notifications (patient_id, created_at DESC, id DESC);
CREATE INDEX notifications_email_due_idx ON notifications (email_due_at) WHERE email_due_at IS NOT NULL;

-- A patient without a row has every type enabled.
CREATE TABLE notification_settings (
    patient_id   uuid PRIMARY KEY REFERENCES patients ON DELETE CASCADE,
    status       boolean NOT NULL,
    result_ready boolean NOT NULL,
    reminder     boolean NOT NULL,
    payment      boolean NOT NULL
);

CREATE TABLE device_tokens (
    session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    patient_id uuid NOT NULL REFERENCES patients ON DELETE CASCADE,
    token      uuid NOT NULL,
    platform   text NOT NULL,
    updated_at timestamptz NOT NULL
);
CREATE INDEX device_tokens_patient_idx ON device_tokens (patient_id);
CREATE INDEX device_tokens_token_idx ON device_tokens (token);

-- +goose Down
DROP TABLE device_tokens, notification_settings, notifications;
