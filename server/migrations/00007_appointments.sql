-- +goose Up

CREATE TABLE appointments (
    -- Derived from the patient and the Idempotency-Key, so the primary key also detects a repeat.
    id               uuid PRIMARY KEY,
    request_hash     bytea NOT NULL,
    -- Both are NULL once the person is deleted.
    patient_id       uuid REFERENCES patients,
    for_person_id    uuid,
    -- Branches are never deleted, and a foreign key would make every booking lock the branch's row.
    branch_id        text NOT NULL,
    study_ids        jsonb NOT NULL,
    slot_start       timestamptz NOT NULL,
    status           text NOT NULL CHECK (status IN ('booked', 'cancelled', 'attended', 'no_show')),
    -- The due time of the earliest reminder that is not in the inbox yet.
    next_reminder_at timestamptz CHECK (next_reminder_at IS NULL OR status = 'booked'),
    created_at       timestamptz NOT NULL
);

-- Lists a patient's appointments, and stops one person from holding a slot twice. A cancelled
-- appointment has a NULL key, which conflicts with nothing.
CREATE UNIQUE INDEX appointments_person_slot_key
    ON appointments (patient_id, slot_start, (CASE WHEN status <> 'cancelled' THEN for_person_id END));
CREATE INDEX appointments_branch_slot_idx ON appointments (branch_id, slot_start);
CREATE INDEX appointments_next_reminder_at_idx ON appointments (next_reminder_at) WHERE next_reminder_at IS NOT NULL;

-- Each statement of a trigger takes a new snapshot, so a count that follows a lock includes the rows
-- of the lock's previous holder. A single INSERT cannot do that, and a transaction would cost four
-- more round trips.

-- +goose StatementBegin
CREATE FUNCTION check_slot_capacity() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_advisory_xact_lock(hashtext(NEW.branch_id), (extract(epoch FROM NEW.slot_start) / 60)::integer);
    IF (SELECT count(*) FROM appointments
        WHERE branch_id = NEW.branch_id AND slot_start = NEW.slot_start AND status <> 'cancelled')
        > coalesce((SELECT (document -> 'slotCapacity')::integer FROM branches WHERE id = NEW.branch_id), 0)
    THEN
        RAISE check_violation USING CONSTRAINT = TG_NAME, MESSAGE = 'slot_start is at the branch''s slotCapacity';
    END IF;
    RETURN NULL;
END $$;
-- +goose StatementEnd

-- The inserting statement holds the lock on the patient's row.
-- +goose StatementBegin
CREATE FUNCTION check_account_limit() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF (SELECT count(*) FROM appointments
        WHERE patient_id = NEW.patient_id AND slot_start > NEW.created_at AND status = 'booked') > 20
    THEN
        RAISE check_violation USING CONSTRAINT = TG_NAME, MESSAGE = 'patient_id has 20 future appointments';
    END IF;
    RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER appointments_account_limit AFTER INSERT ON appointments
    FOR EACH ROW EXECUTE FUNCTION check_account_limit();
CREATE TRIGGER appointments_slot_capacity AFTER INSERT OR UPDATE OF branch_id, slot_start ON appointments
    FOR EACH ROW EXECUTE FUNCTION check_slot_capacity();

-- A longer fast can bring a reminder forward, so the next run of the job recomputes the due times.
-- +goose StatementBegin
CREATE FUNCTION recheck_reminders() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE appointments SET next_reminder_at = NEW.updated_at
    WHERE next_reminder_at > NEW.updated_at AND study_ids @> to_jsonb(NEW.id);
    RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER studies_fast_changed AFTER UPDATE ON studies FOR EACH ROW
    WHEN (OLD.document -> 'fastingHours' IS DISTINCT FROM NEW.document -> 'fastingHours')
    EXECUTE FUNCTION recheck_reminders();

-- +goose Down
DROP FUNCTION recheck_reminders CASCADE;
DROP TABLE appointments;
DROP FUNCTION check_slot_capacity, check_account_limit;
