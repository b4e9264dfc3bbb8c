package patient_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
)

func saveProfile(patient *apitest.Patient, input api.ProfileInput) api.Patient {
	return apitest.Decode[api.Patient](patient.Put("/me", input), http.StatusOK)
}

func getProfile(patient *apitest.Patient) api.Patient {
	return apitest.Decode[api.Patient](patient.Get("/me"), http.StatusOK)
}

func TestSaveProfile_StoresNormalizedFieldsAndTheConsent(t *testing.T) {
	t.Parallel()
	ana := apitest.New(t).SignIn("ana@example.com")
	input := apitest.NewProfileInput()
	input.FullName, input.Phone, input.Rfc = "  Ana  Ramírez\tSoto ", "044 55 1234 5678", new("rasa-780301-ab1")

	actual := saveProfile(ana, input)

	expected := api.Patient{
		ID: ana.ID, Email: "ana@example.com", Locale: api.LocaleEs, HasProfile: true, CreatedAt: apitest.StartTime,
		FullName: new("Ana Ramírez Soto"), BirthDate: &input.BirthDate, Sex: &input.Sex,
		Phone: new("+525512345678"), Rfc: new("RASA780301AB1"),
		PrivacyNoticeVersion: input.PrivacyNoticeVersion, PrivacyConsentAt: &apitest.StartTime,
	}
	assert.Equal(t, expected, actual)
	assert.Equal(t, expected, getProfile(ana))
}

func TestSaveProfile_RequiresConsentTheFirstTime(t *testing.T) {
	t.Parallel()
	ana := apitest.New(t).SignIn("ana@example.com")
	input := apitest.NewProfileInput()
	input.PrivacyNoticeVersion = nil

	ana.Put("/me", input).RequireInvalid("privacyNoticeVersion")

	assert.False(t, getProfile(ana).HasProfile)
}

func TestSaveProfile_DatesTheConsentOnlyForANewVersion(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	ana, input := server.NewPatient(), apitest.NewProfileInput()
	server.Clock.Advance(time.Hour)

	assert.Equal(t, apitest.StartTime, *saveProfile(ana, input).PrivacyConsentAt)
	input.PrivacyNoticeVersion = nil
	assert.Equal(t, apitest.StartTime, *saveProfile(ana, input).PrivacyConsentAt)
	input.PrivacyNoticeVersion = new("2028-01")
	assert.Equal(t, server.Clock.Now(), *saveProfile(ana, input).PrivacyConsentAt)
}

func TestSaveProfile_KeepsABirthDateThatIsSavedTwice(t *testing.T) {
	t.Parallel()
	ana, input := apitest.New(t).NewPatient(), apitest.NewProfileInput()
	input.BirthDate = apitest.NewDate(1968, time.March, 1)

	input.BirthDate = *saveProfile(ana, input).BirthDate
	saveProfile(ana, input)

	assert.Contains(t, string(ana.Get("/me").Body), `"birthDate":"1968-03-01"`)
}

func TestSaveProfile_ClearsAnEmptyRFC(t *testing.T) {
	t.Parallel()
	ana := apitest.New(t).NewPatient(func(input *api.ProfileInput) { input.Rfc = new("RASA780301AB1") })
	input := apitest.NewProfileInput()
	input.Rfc = new(" ")

	assert.Nil(t, saveProfile(ana, input).Rfc)
}

func TestSaveProfile_NamesTheInvalidFieldAndChangesNothing(t *testing.T) {
	t.Parallel()
	ana := apitest.New(t).NewPatient()
	expected := getProfile(ana)

	for _, invalid := range []struct{ field, value string }{
		{"fullName", "   "},
		{"fullName", strings.Repeat("a", 121)},
		{"birthDate", "2027-03-03"},
		{"birthDate", "1978-02-30"},
		{"birthDate", "0078-03-01"},
		{"birthDate", "1978-03-01T00:00:00Z"},
		{"sex", "female"},
		{"phone", "1234"},
		{"rfc", "RASA781301AB1"},
	} {
		body := apitest.Object{"fullName": "Otra Persona", "birthDate": "1990-01-01", "sex": "X", "phone": "3312345678"}
		body[invalid.field] = invalid.value
		ana.Put("/me", body).RequireInvalid(invalid.field)
	}

	assert.Equal(t, expected, getProfile(ana))
}

func TestSaveLocale_ChangesOnlyTheCallersLanguage(t *testing.T) {
	t.Parallel()
	server := apitest.New(t)
	ana, luis := server.NewPatient(), server.NewPatient()

	ana.Put("/me/locale", api.LocaleInput{Locale: api.LocaleEn}).RequireStatus(http.StatusNoContent)

	assert.Equal(t, api.LocaleEn, getProfile(ana).Locale)
	assert.Equal(t, api.LocaleEs, getProfile(luis).Locale)
}
