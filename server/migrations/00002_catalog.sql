-- +goose Up

-- Every catalog write takes its version from this row. Unlike a sequence, the row lock makes
-- versions commit in order, so a replica that reads "version > last seen" misses no change.
CREATE TABLE catalog_version (
    singleton boolean PRIMARY KEY DEFAULT true CHECK (singleton),
    version   bigint NOT NULL
);
INSERT INTO catalog_version (version) VALUES (0);

-- The lab publishes each entry whole and replicas read it whole, so it is stored as one document.
CREATE TABLE studies (
    id         text PRIMARY KEY,
    document   jsonb NOT NULL,
    version    bigint NOT NULL UNIQUE,
    updated_at timestamptz NOT NULL
);

CREATE TABLE branches (
    id         text PRIMARY KEY,
    document   jsonb NOT NULL,
    version    bigint NOT NULL UNIQUE,
    updated_at timestamptz NOT NULL
);

-- A deleted article keeps its row with a JSON null document, which tells replicas to drop it.
CREATE TABLE guide_articles (
    id         text PRIMARY KEY,
    document   jsonb NOT NULL,
    version    bigint NOT NULL UNIQUE,
    updated_at timestamptz NOT NULL
);

CREATE TABLE lab_profile (
    id         text PRIMARY KEY CHECK (id = 'lab'),
    document   jsonb NOT NULL,
    version    bigint NOT NULL UNIQUE,
    updated_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE lab_profile, guide_articles, branches, studies, catalog_version;
