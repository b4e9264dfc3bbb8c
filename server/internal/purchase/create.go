package purchase

import (
	"bytes"
	"context"
	"crypto/rand"
	"encoding/base32"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/catalog"
	"aclara.mx/server/internal/database"
	"aclara.mx/server/internal/patient"
	"aclara.mx/server/internal/payment"
	"aclara.mx/server/internal/problem"
	"aclara.mx/server/internal/ratelimit"
)

const (
	paymentTimeout           = 15 * time.Minute
	returnURL                = "aclara://payment-return"
	folioLength              = 10
	idempotencyKeyConstraint = "purchases_patient_id_idempotency_key_key"
)

// Each session accepts one card, so this also bounds the testing of stolen cards.
var sessionRateLimit = ratelimit.Rule{Name: "payment_session", Limit: 60, Window: time.Hour}

// folioEncoding leaves out 0, 1, I and O, which are misread when a folio is typed at the counter.
var folioEncoding = base32.NewEncoding("23456789ABCDEFGHJKLMNPQRSTUVWXYZ")

// CreatePurchase creates a pending purchase, or returns the one that idempotencyKey already created.
func (s *Service) CreatePurchase(ctx context.Context, patientID uuid.UUID, idempotencyKey string, input api.PurchaseInput) (api.Purchase, error) {
	cart, err := parseCart(input)
	if err != nil {
		return api.Purchase{}, err
	}
	requestHash, err := hashRequest(cart)
	if err != nil {
		return api.Purchase{}, err
	}
	purchase := record{
		ID: uuid.Must(uuid.NewV7()), PatientID: &patientID, Folio: generateFolio(),
		IdempotencyKey: idempotencyKey, RequestHash: requestHash, Status: api.PurchaseStatusPending,
		TotalCentavos: cart.TotalCentavos, BillingDetails: cart.BillingDetails,
	}
	// A repeat skips the price check, because its price was already agreed.
	if existing, err := s.resumePurchase(ctx, purchase); !problem.HasCode(err, api.ErrorCodeNotFound) {
		return existing, err
	}

	snapshot, err := s.Catalog.RefreshSnapshot(ctx)
	if err != nil {
		return api.Purchase{}, err
	}
	if err := cart.checkPrices(snapshot); err != nil {
		return api.Purchase{}, err
	}
	// The session comes first: if the insert fails, nobody learns its URL and it expires unused.
	if err := s.openSession(ctx, &purchase, input.Locale); err != nil {
		return api.Purchase{}, err
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return insertPurchase(tx, purchase, cart, snapshot)
	})
	if database.IsUniqueViolation(err, idempotencyKeyConstraint) {
		return s.resumePurchase(ctx, purchase)
	}
	if err != nil {
		return api.Purchase{}, err
	}
	return s.loadPurchase(ctx, purchase)
}

func (s *Service) resumePurchase(ctx context.Context, repeat record) (api.Purchase, error) {
	existing, err := findPurchase(s.DB.WithContext(ctx), "patient_id = ? AND idempotency_key = ?", repeat.PatientID, repeat.IdempotencyKey)
	if err != nil {
		return api.Purchase{}, err
	}
	if !bytes.Equal(existing.RequestHash, repeat.RequestHash) {
		return api.Purchase{}, problem.IdempotencyKeyReused()
	}
	return s.loadCurrentPurchase(ctx, existing)
}

func (s *Service) openSession(ctx context.Context, purchase *record, locale *api.Locale) error {
	if err := s.Limiter.Consume(ctx, sessionRateLimit, purchase.PatientID.String()); err != nil {
		return err
	}
	if locale == nil {
		locale = new(api.LocaleEs)
	}
	// PostgreSQL keeps microseconds, and a repeat must return the same times.
	purchase.CreatedAt = s.Now().UTC().Truncate(time.Microsecond)
	purchase.PaymentDeadline = purchase.CreatedAt.Add(paymentTimeout)
	purchase.NextCheckAt = new(purchase.CreatedAt.Add(minCheckInterval))

	session, err := s.Gateway.CreateSession(ctx, payment.SessionRequest{
		Reference: purchase.Folio, AmountCentavos: purchase.TotalCentavos, Currency: "MXN",
		Locale: string(*locale), ReturnURL: returnURL, ExpiresAt: purchase.PaymentDeadline,
	})
	if err != nil {
		// Retries during an outage of the provider must not lock the patient out of checkout.
		return errors.Join(newProviderProblem(err), s.Limiter.Refund(ctx, sessionRateLimit, purchase.PatientID.String()))
	}
	purchase.SessionID, purchase.PaymentURL = session.ID, session.URL
	return nil
}

func insertPurchase(tx *gorm.DB, purchase record, cart cart, snapshot *catalog.Snapshot) error {
	units, err := buildUnits(tx, purchase, cart, snapshot)
	if err != nil {
		return err
	}
	if err := tx.Create(&purchase).Error; err != nil {
		return fmt.Errorf("insert purchase: %w", err)
	}
	if err := tx.Create(&units).Error; err != nil {
		return fmt.Errorf("insert %d purchase units: %w", len(units), err)
	}
	return recordRetries(tx, purchase)
}

func buildUnits(tx *gorm.DB, purchase record, cart cart, snapshot *catalog.Snapshot) ([]unitRecord, error) {
	var units []unitRecord
	personNames := map[uuid.UUID]string{}
	for _, line := range cart.Lines {
		if _, isKnown := personNames[line.ForPersonID]; !isKnown {
			person, err := patient.LockPerson(tx, *purchase.PatientID, line.ForPersonID)
			if err != nil {
				return nil, err
			}
			personNames[person.ID] = person.FullName
		}
		// checkPrices found every study in this snapshot.
		study, _ := snapshot.FindStudy(line.StudyID)
		for range line.Quantity {
			units = append(units, unitRecord{
				ID: uuid.Must(uuid.NewV7()), PurchaseID: purchase.ID, Position: len(units),
				StudyID: study.ID, StudyName: study.Name, StudyEnglishName: study.GetEnglishName(),
				ForPersonID: line.ForPersonID, PersonName: personNames[line.ForPersonID],
				UnitPriceCentavos: line.UnitPriceCentavos, Status: unitStatusUnpaid,
			})
		}
	}
	return units, nil
}

func generateFolio() string {
	randomBytes := make([]byte, folioLength)
	rand.Read(randomBytes)
	return folioEncoding.EncodeToString(randomBytes)[:folioLength]
}

func newProviderProblem(cause error) error {
	outage := problem.New(http.StatusServiceUnavailable, api.ErrorCodePaymentUnavailable, "the payment provider is unavailable")
	outage.Cause = cause
	return outage
}
