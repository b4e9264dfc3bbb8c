package httpserver

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/require"
)

func FuzzStringFormats_AcceptOnlyWhatTheGeneratedTypesBind(f *testing.F) {
	for _, seed := range []string{"1978-03-01", "2027-02-30", "2027-03-01T07:30:00-06:00", "9998-12-31T23:59:59,9-23:59", "{" + uuid.Max.String() + "}"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		encoded, err := json.Marshal(text)
		require.NoError(t, err)
		for format, target := range map[string]any{"uuid": new(uuid.UUID), "date": new(types.Date), "date-time": new(time.Time)} {
			if stringFormats[format].Validate(text) != nil {
				continue
			}
			require.NoError(t, json.Unmarshal(encoded, target), format)
			_, err := json.Marshal(target)
			require.NoError(t, err, format)
		}
	})
}
