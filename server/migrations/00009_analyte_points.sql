-- +goose Up

-- A write between the copy below and the creation of the trigger would never reach the new table.
LOCK TABLE orders IN SHARE ROW EXCLUSIVE MODE;

-- One row per value of a linked order. It is a copy that only the trigger below writes, so that a
-- history reads one index range instead of every order of the person.
CREATE TABLE analyte_points (
    patient_id    uuid NOT NULL,
    for_person_id uuid NOT NULL,
    ordered_at    timestamptz NOT NULL,
    -- The value's position in orders.studies, from 0.
    study_index   smallint NOT NULL,
    value_index   smallint NOT NULL,
    analyte_code  text NOT NULL,
    order_id      text NOT NULL,
    study_id      text NOT NULL,
    branch_id     text NOT NULL,
    -- An index entry holds at most 2,704 bytes, so this is NULL for a very long value.
    indexed_value json
);

-- An order holds a study's values only while that study is ready, so no status filter is needed.
CREATE FUNCTION list_analyte_points(source orders) RETURNS SETOF analyte_points LANGUAGE sql STABLE AS $$
    SELECT source.patient_id, source.for_person_id, source.ordered_at,
        (study.position - 1)::smallint, (result_value.position - 1)::smallint,
        result_value.content->>'analyteCode', source.id, study.id, source.branch_id,
        CASE WHEN octet_length(result_value.content::text) <= 1400 THEN result_value.content END
    FROM ROWS FROM (json_to_recordset(source.studies) AS ("studyId" text, "values" json))
            WITH ORDINALITY AS study (id, result_values, position),
        json_array_elements(study.result_values) WITH ORDINALITY AS result_value (content, position)
    WHERE source.patient_id IS NOT NULL
$$;

INSERT INTO analyte_points SELECT point.* FROM orders, list_analyte_points(orders) AS point;

CREATE INDEX analyte_points_history_idx
    ON analyte_points (patient_id, for_person_id, analyte_code, ordered_at DESC, order_id DESC, study_index, value_index)
    INCLUDE (study_id, branch_id, indexed_value);

-- OLD is NULL for an insert, and NEW for a delete.
-- +goose StatementBegin
CREATE FUNCTION replace_analyte_points() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF OLD.has_result THEN
        -- Naming every key column finds the rows without a second index.
        DELETE FROM analyte_points
        WHERE patient_id = OLD.patient_id AND for_person_id = OLD.for_person_id
            AND analyte_code = ANY (ARRAY(SELECT analyte_code FROM list_analyte_points(OLD)))
            AND ordered_at = OLD.ordered_at AND order_id = OLD.id;
    END IF;
    IF NEW.has_result THEN
        INSERT INTO analyte_points SELECT * FROM list_analyte_points(NEW);
    END IF;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER orders_values_changed
    AFTER INSERT OR DELETE OR UPDATE OF patient_id, for_person_id, ordered_at, branch_id, studies ON orders
    FOR EACH ROW EXECUTE FUNCTION replace_analyte_points();

-- +goose Down

DROP TRIGGER orders_values_changed ON orders;
DROP FUNCTION replace_analyte_points, list_analyte_points;
DROP TABLE analyte_points;
