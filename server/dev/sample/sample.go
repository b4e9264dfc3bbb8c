// Package sample loads the development data through the API and the lab feed, as real clients would.
package sample

import (
	"context"
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"

	"aclara.mx/server/internal/api"
)

// loader holds what the loading steps share.
type loader struct {
	db  *gorm.DB
	now time.Time
	// anonymous, lab and ana call the API without credentials, with the lab's key and as Ana.
	anonymous, lab, ana *Client
	// anaProfile, mateo and lucia are the people of Ana's account.
	anaProfile   api.Patient
	mateo, lucia api.Dependent
}

type step struct {
	name string
	load func(*loader, context.Context) error
}

var steps = []step{
	{"catalog", (*loader).loadCatalog},
	{"orders", (*loader).loadOrders},
	{"results", (*loader).loadResults},
	{"purchases", (*loader).loadPurchases},
	{"appointments", (*loader).loadAppointments},
	{"notifications", (*loader).loadNotifications},
}

// Load runs each step once per database, so a restart keeps what a developer has changed. A step that
// failed runs again at the next start.
func Load(ctx context.Context, db *gorm.DB, baseURL, labKey string, now time.Time) error {
	db = db.WithContext(ctx)
	if err := db.Exec(`CREATE TABLE IF NOT EXISTS dev_sample_steps (name text PRIMARY KEY)`).Error; err != nil {
		return err
	}
	var finished []string
	if err := db.Table("dev_sample_steps").Pluck("name", &finished).Error; err != nil {
		return err
	}
	pending := slices.DeleteFunc(slices.Clone(steps), func(step step) bool { return slices.Contains(finished, step.name) })
	if len(pending) == 0 {
		return nil
	}

	anonymous := NewClient(baseURL)
	l := &loader{db: db, now: now, anonymous: anonymous, lab: anonymous.WithLabKey(labKey)}
	if err := l.loadAccount(ctx); err != nil {
		return fmt.Errorf("load sample account: %w", err)
	}
	for _, step := range pending {
		if err := step.load(l, ctx); err != nil {
			return fmt.Errorf("load sample %s: %w", step.name, err)
		}
		if err := db.Exec(`INSERT INTO dev_sample_steps (name) VALUES (?)`, step.name).Error; err != nil {
			return err
		}
	}
	return nil
}
