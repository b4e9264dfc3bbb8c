// Package paging implements keyset pagination over a (timestamp, ID) pair with opaque cursors.
package paging

import (
	"bytes"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aclara.mx/server/internal/problem"
)

const defaultLimit = 20

// Key is the Go type of the ID column that breaks ties between equal timestamps.
type Key interface {
	string | int64 | uuid.UUID
}

// Position is the sort key of one row.
type Position[ID Key] struct {
	Time time.Time `json:"t"`
	ID   ID        `json:"i"`
}

// isValid refuses a JSON null, and the times that Trim never writes and that PostgreSQL cannot parse.
func (p *Position[ID]) isValid() bool {
	return p != nil && p.Time.Location() == time.UTC && p.Time.Year() >= 1
}

// Page is a request for the rows that follow a position.
type Page[ID Key] struct {
	Limit int
	// After is nil for the first page.
	After *Position[ID]
}

// Parse reads the cursor and limit query parameters.
func Parse[ID Key](cursor *string, limit *int) (Page[ID], error) {
	page := Page[ID]{Limit: defaultLimit}
	if limit != nil {
		page.Limit = *limit
	}
	if cursor == nil || *cursor == "" {
		return page, nil
	}
	content, err := base64.RawURLEncoding.DecodeString(*cursor)
	// No ID needs a JSON escape, and an escaped NUL would reach PostgreSQL.
	if err != nil || bytes.ContainsRune(content, '\\') || json.Unmarshal(content, &page.After) != nil || !page.After.isValid() {
		return Page[ID]{}, problem.Invalid("cursor", "must be the nextCursor of a previous page")
	}
	return page, nil
}

// GetRowLimit returns how many rows to select: the page, plus one that tells Trim whether more follow.
func (p Page[ID]) GetRowLimit() int {
	return p.Limit + 1
}

// Descending returns a GORM scope that selects the page, newest first.
func (p Page[ID]) Descending(timeColumn, idColumn string) func(*gorm.DB) *gorm.DB {
	return p.buildScope(timeColumn, idColumn, "<", "DESC")
}

// Ascending returns a GORM scope that selects the page, oldest first.
func (p Page[ID]) Ascending(timeColumn, idColumn string) func(*gorm.DB) *gorm.DB {
	return p.buildScope(timeColumn, idColumn, ">", "ASC")
}

func (p Page[ID]) buildScope(timeColumn, idColumn, operator, direction string) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		if p.After != nil {
			query = query.Where(fmt.Sprintf("(%s, %s) %s (?, ?)", timeColumn, idColumn, operator), p.After.Time, p.After.ID)
		}
		return query.Order(fmt.Sprintf("%s %s, %s %s", timeColumn, direction, idColumn, direction)).Limit(p.GetRowLimit())
	}
}

// Trim drops the extra row that the query selected, and returns the cursor of the next page, or nil
// on the last page.
func Trim[Row any, ID Key](page Page[ID], rows []Row, getPosition func(Row) (time.Time, ID)) ([]Row, *string) {
	if len(rows) <= page.Limit {
		return rows, nil
	}
	rows = rows[:page.Limit]
	timestamp, id := getPosition(rows[len(rows)-1])
	// Marshal fails only for a year above 9999, which the API's date-time format cannot carry.
	content, _ := json.Marshal(Position[ID]{Time: timestamp.UTC(), ID: id})
	return rows, new(base64.RawURLEncoding.EncodeToString(content))
}
