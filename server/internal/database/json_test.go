package database_test

import (
	"encoding/json"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
)

type valueRow struct {
	Value *api.ResultValue `gorm:"serializer:json"`
}

func TestJSONSerializer_ReadsBackAnyTextAndNumber(t *testing.T) {
	t.Parallel()
	db := apitest.New(t).DB
	rapid.Check(t, func(t *rapid.T) {
		expected := &api.ResultValue{
			ValueText:    strings.ReplaceAll(rapid.String().Draw(t, "valueText"), "\x00", ""),
			NumericValue: new(rapid.Float64Range(1e-12, 1e18).Draw(t, "numericValue")),
		}
		content, err := json.Marshal(expected)
		require.NoError(t, err)

		var actual valueRow
		require.NoError(t, db.Raw(`SELECT ?::jsonb AS value`, string(content)).Find(&actual).Error)

		assert.Equal(t, expected, actual.Value)
	})
}

func TestJSONSerializer_ReadsNullAsTheZeroValue(t *testing.T) {
	t.Parallel()
	actual := valueRow{Value: &api.ResultValue{}}

	require.NoError(t, apitest.New(t).DB.Raw(`SELECT NULL::jsonb AS value`).Find(&actual).Error)

	assert.Nil(t, actual.Value)
}

func TestJSONSerializer_KeepsTheContentOutOfItsError(t *testing.T) {
	t.Parallel()

	err := apitest.New(t).DB.Raw(`SELECT '{"numericValue": "Positivo"}'::jsonb AS value`).Find(&valueRow{}).Error

	require.ErrorContains(t, err, "column value")
	assert.NotContains(t, err.Error(), "Positivo")
}
