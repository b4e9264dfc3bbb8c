package order

import (
	"time"

	"gorm.io/gorm"

	"aclara.mx/server/internal/auth"
	"aclara.mx/server/internal/catalog"
	"aclara.mx/server/internal/database"
	"aclara.mx/server/internal/file"
	"aclara.mx/server/internal/live"
	"aclara.mx/server/internal/ratelimit"
	"aclara.mx/server/internal/secret"
)

// Dependencies are what a Service uses.
type Dependencies struct {
	DB        *gorm.DB
	Catalog   *catalog.Store
	Files     *file.Service
	Hasher    *secret.Hasher
	Limiter   *ratelimit.Limiter
	Tokens    *auth.Tokens
	Publisher *live.Publisher
	Now       func() time.Time
}

// Service publishes and links orders, and checks their access codes.
type Service struct {
	Dependencies

	ordersByID   *database.Lookup[Order]
	publications *database.Batcher[publication]
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	s := &Service{Dependencies: dependencies}
	s.ordersByID = database.NewLookup(s.DB, "id", func(order *Order) string { return order.ID })
	s.publications = database.NewBatcher(s.savePublications)
	return s
}
