package catalog

import (
	"encoding/json"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/money"
)

// Study is a published study. Snapshots share it, so callers must not modify it.
type Study struct {
	api.Study
	PriceCentavos int64 `json:"-"`
}

// GetEnglishName returns nil when the lab published no English name.
func (study *Study) GetEnglishName() *string {
	if study.English == nil {
		return nil
	}
	return study.English.Name
}

func decodeStudy(change entryChange) (*Study, error) {
	study := &Study{Study: api.Study{ID: change.ID}}
	err := json.Unmarshal(change.Document, study)
	if err != nil {
		return nil, err
	}
	study.PriceCentavos, err = money.ParseAmount(study.PriceMXN)
	return study, err
}
