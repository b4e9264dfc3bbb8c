package httpserver_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
)

const profileFields = `"birthDate": "1978-03-01", "sex": "F", "phone": "5512345678"`

func TestValidateBody_TreatsNullAsAbsent(t *testing.T) {
	t.Parallel()
	ana := apitest.New(t).NewPatient()

	ana.Put("/me", `{"fullName": "Ana", "rfc": null, `+profileFields+`}`).RequireStatus(http.StatusOK)
	actual := ana.Put("/me", `{"fullName": null, `+profileFields+`}`).RequireInvalid("fullName")

	assert.Equal(t, "fullName is required", actual.Detail)
}

func TestValidateBody_AcceptsAByteOrderMark(t *testing.T) {
	t.Parallel()

	apitest.New(t).NewPatient().Put("/me/locale", "\xEF\xBB\xBF"+`{"locale": "en"}`).RequireStatus(http.StatusNoContent)
}

func TestValidateBody_IgnoresAFieldThatDiffersInCase(t *testing.T) {
	t.Parallel()
	ana := apitest.New(t).NewPatient()

	actual := apitest.Decode[api.Patient](ana.Put("/me", `{"fullName": "Ana", `+profileFields+`, "SEX": "unchecked"}`), http.StatusOK)

	assert.Equal(t, api.SexF, *actual.Sex)
}

func TestValidateBody_NamesTheFieldOfTextThatCannotBeStored(t *testing.T) {
	t.Parallel()
	ana := apitest.New(t).NewPatient()

	for _, name := range []string{"Mar\xEDa", `Ana\u0000`, `Ana\ud800`} {
		ana.Put("/me", `{"fullName": "`+name+`", `+profileFields+`}`).RequireInvalid("fullName")
	}
}

func TestValidateBody_RejectsAnythingButOneJSONObject(t *testing.T) {
	t.Parallel()
	ana := apitest.New(t).NewPatient()
	deeplyNested := `{"locale": "en", "extra": ` + strings.Repeat("[", 9000) + strings.Repeat("]", 9000) + `}`

	for _, body := range []string{"", "null", "[]", `{"locale":`, `{locale: "en"}`, `{"locale": "en"} {}`, deeplyNested} {
		ana.Put("/me/locale", body).RequireInvalid("body")
	}
}

func TestValidateBody_RequiresTheJSONContentType(t *testing.T) {
	t.Parallel()
	ana := apitest.New(t).NewPatient()

	ana.WithHeader("Content-Type", "application/json; charset=UTF-8").Put("/me/locale", `{"locale": "en"}`).RequireStatus(http.StatusNoContent)
	ana.WithHeader("Content-Type", "text/plain").Put("/me/locale", `{"locale": "en"}`).RequireInvalid("Content-Type")
}

func TestValidateBody_NamesANestedField(t *testing.T) {
	t.Parallel()
	certification := apitest.Object{"name": "ISO", "issuer": "ema", "scope": "national", "validUntil": "31/12/2027"}
	body := apitest.Object{"name": "Aclara", "phone": "5512345678", "email": "a@example.com", "certifications": []any{certification}}

	apitest.New(t).Lab.Put("/lab/profile", body).RequireInvalid("certifications.0.validUntil")
}

func TestValidateBody_DoesNotQuoteTheValue(t *testing.T) {
	t.Parallel()
	ana := apitest.New(t).NewPatient()

	for field, value := range map[string]any{"fullName": strings.Repeat("Secreto", 20), "sex": "Secreto", "birthDate": "Secreto", "phone": []string{"Secreto"}} {
		body := apitest.Object{"fullName": "Ana", "birthDate": "1978-03-01", "sex": "F", "phone": "5512345678"}
		body[field] = value
		assert.NotContains(t, ana.Put("/me", body).RequireInvalid(field).Detail, "Secreto")
	}
}

func TestValidateParameters_NamesTheParameter(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	ana := server.NewPatient()

	for path, expectedField := range map[string]string{
		"/orders?limit=0":         "limit",
		"/orders?limit=many":      "limit",
		"/orders?limit=":          "limit",
		"/orders?limit=1&limit=2": "limit",
		"/orders?personId=ana":    "personId",
		"/orders?cursor=%ff":      "cursor",
		"/files/a%00b":            "key",
		"/purchases/123":          "purchaseId",
		"/analyte-history":        "personId",
	} {
		ana.Get(path).RequireInvalid(expectedField)
	}
	ana.Post("/appointments", "{}").RequireInvalid("Idempotency-Key")
	server.Lab.Get("/lab/purchases?paidSince=2027-03-01T09:00:00").RequireInvalid("paidSince")
}
