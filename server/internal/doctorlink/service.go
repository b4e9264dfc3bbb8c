// Package doctorlink lets a patient share an order's results through a web page that needs no account.
package doctorlink

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/order"
	"aclara.mx/server/internal/problem"
)

const (
	maxActiveLinks = 10
	maxListedLinks = 50
	activeLinkSQL  = "revoked_at IS NULL AND expires_at > ?"
)

type doctorLink struct {
	ID        uuid.UUID
	TokenHash []byte
	OrderID   string
	StudyIDs  []string `gorm:"serializer:json;column:study_ids"`
	CreatedAt time.Time
	ExpiresAt time.Time
	RevokedAt *time.Time

	OpeningCount int        `gorm:"->"`
	LastOpenedAt *time.Time `gorm:"->"`
}

// Service creates, lists and revokes links, and finds what a token gives access to.
type Service struct {
	db  *gorm.DB
	now func() time.Time
}

// NewService returns a Service.
func NewService(db *gorm.DB, now func() time.Time) *Service {
	return &Service{db: db, now: now}
}

// CreateLink shares the studies that are ready now. Only the hash of the returned token is stored.
func (s *Service) CreateLink(
	ctx context.Context, patientID uuid.UUID, orderID string, validDays int,
) (link api.DoctorLink, token string, err error) {
	now := s.now()
	token = rand.Text()
	row := doctorLink{
		ID: uuid.New(), TokenHash: hashToken(token), OrderID: orderID,
		CreatedAt: now, ExpiresAt: now.Add(time.Duration(validDays) * 24 * time.Hour),
	}
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The lock keeps parallel requests within the limit, and a link from outliving an unlink.
		ownedOrder, err := findOwnedOrder(tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}), patientID, orderID)
		if err != nil {
			return err
		}
		for _, study := range ownedOrder.StudySummaries {
			if study.IsReady() {
				row.StudyIDs = append(row.StudyIDs, study.StudyID)
			}
		}
		if len(row.StudyIDs) == 0 {
			return problem.Conflict(api.ErrorCodeResultNotReady, "order %q has no ready study", orderID)
		}
		var activeCount int64
		if err := tx.Model(&doctorLink{}).Where("order_id = ?", orderID).Where(activeLinkSQL, now).Count(&activeCount).Error; err != nil {
			return err
		}
		if activeCount >= maxActiveLinks {
			return problem.Conflict(api.ErrorCodeDoctorLinkLimitReached, "order %q already has %d active links", orderID, maxActiveLinks)
		}
		return tx.Create(&row).Error
	})
	if err != nil {
		return api.DoctorLink{}, "", fmt.Errorf("create doctor link: %w", err)
	}
	return row.buildResponse(now), token, nil
}

// ListLinks returns an order's links, newest first. Active ones are never cut off by the limit.
func (s *Service) ListLinks(ctx context.Context, patientID uuid.UUID, orderID string) ([]api.DoctorLink, error) {
	db, now := s.db.WithContext(ctx), s.now()
	if _, err := findOwnedOrder(db, patientID, orderID); err != nil {
		return nil, err
	}
	var rows []doctorLink
	err := db.Raw(`
		SELECT link.*, openings.*
		FROM (
			SELECT * FROM doctor_links WHERE order_id = ?
			ORDER BY (`+activeLinkSQL+`) DESC, created_at DESC LIMIT ?
		) AS link, LATERAL (
			SELECT count(*) AS opening_count, max(opened_at) AS last_opened_at
			FROM access_log WHERE order_id = link.order_id AND viewer_id = link.id
		) AS openings
		ORDER BY created_at DESC`, orderID, now, maxListedLinks).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list doctor links of order %q: %w", orderID, err)
	}
	links := make([]api.DoctorLink, len(rows))
	for index, row := range rows {
		links[index] = row.buildResponse(now)
	}
	return links, nil
}

// RevokeLink ends a link. Repeating it changes nothing.
func (s *Service) RevokeLink(ctx context.Context, patientID, linkID uuid.UUID) error {
	result := s.db.WithContext(ctx).Exec(`
		UPDATE doctor_links SET revoked_at = coalesce(revoked_at, ?)
		FROM orders
		WHERE doctor_links.id = ? AND orders.id = order_id AND patient_id = ?`, s.now(), linkID, patientID)
	if result.Error != nil {
		return fmt.Errorf("revoke doctor link %s: %w", linkID, result.Error)
	}
	if result.RowsAffected == 0 {
		return problem.NotFound("doctor link")
	}
	return nil
}

func findOwnedOrder(db *gorm.DB, patientID uuid.UUID, orderID string) (order.Order, error) {
	var row order.Order
	err := db.Select("study_summaries").Where("id = ? AND patient_id = ?", orderID, patientID).Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, problem.NotFound("order")
	}
	return row, err
}

// hashToken needs no salt or work factor: a token holds 130 random bits.
func hashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}

func (l doctorLink) buildResponse(now time.Time) api.DoctorLink {
	status := api.DoctorLinkStatusActive
	if l.RevokedAt != nil {
		status = api.DoctorLinkStatusRevoked
	} else if !now.Before(l.ExpiresAt) {
		status = api.DoctorLinkStatusExpired
	}
	return api.DoctorLink{
		ID: l.ID, Status: status, StudyIds: l.StudyIDs, CreatedAt: l.CreatedAt, ExpiresAt: l.ExpiresAt,
		OpeningCount: l.OpeningCount, LastOpenedAt: l.LastOpenedAt,
	}
}
