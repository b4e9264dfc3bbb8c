package app

import (
	"context"
	"time"

	"gorm.io/gorm"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/problem"
)

const readinessTimeout = 2 * time.Second

var healthy = api.HealthResponseJSONResponse{Status: "ok"}

type healthHandler struct {
	db *gorm.DB
}

// GetLiveness implements GET /healthz.
func (healthHandler) GetLiveness(context.Context, api.GetLivenessRequestObject) (api.GetLivenessResponseObject, error) {
	return api.GetLiveness200JSONResponse{HealthResponseJSONResponse: healthy}, nil
}

// GetReadiness implements GET /readyz. It ignores Redis, S3 and SMTP, since most requests work without them.
func (h healthHandler) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := h.db.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		return nil, problem.Unavailable("the database", err)
	}
	return api.GetReadiness200JSONResponse{HealthResponseJSONResponse: healthy}, nil
}
