package notification

import (
	"context"
	"fmt"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/principal"
)

// RegisterDeviceToken stores the token of the caller's session. An installation belongs to its latest
// session alone, so an earlier account on the same phone loses it. The patient is locked before the
// session, the order that account deletion uses.
func (s *Service) RegisterDeviceToken(ctx context.Context, caller principal.Patient, device api.DeviceToken) error {
	err := s.db.WithContext(ctx).Exec(`
		WITH earlier_sessions AS (DELETE FROM device_tokens WHERE token = @token AND session_id <> @session)
		INSERT INTO device_tokens (session_id, patient_id, token, platform, updated_at)
		SELECT @session, id, @token, @platform, @now FROM patients WHERE id = @patient FOR KEY SHARE
		ON CONFLICT (session_id) DO UPDATE
		SET token = excluded.token, platform = excluded.platform, updated_at = excluded.updated_at`,
		map[string]any{
			"session":  caller.SessionID,
			"patient":  caller.ID,
			"token":    device.Token,
			"platform": device.Platform,
			"now":      s.now(),
		}).Error
	if err != nil {
		return fmt.Errorf("register device token: %w", err)
	}
	return nil
}
