package order

import (
	"time"

	"gorm.io/gorm"

	"aclara.mx/server/internal/auth"
	"aclara.mx/server/internal/catalog"
	"aclara.mx/server/internal/file"
	"aclara.mx/server/internal/live"
	"aclara.mx/server/internal/ratelimit"
	"aclara.mx/server/internal/secret"
)

// Service publishes and links orders, and checks their access codes.
type Service struct {
	DB        *gorm.DB
	Catalog   *catalog.Store
	Files     *file.Service
	Hasher    *secret.Hasher
	Limiter   *ratelimit.Limiter
	Tokens    *auth.Tokens
	Publisher *live.Publisher
	Now       func() time.Time
}
