package apitest

import (
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/internal/api"
)

// The birth dates that NewPatient and AddDependent use.
var (
	PatientBirthDate   = NewDate(1978, time.March, 1)
	DependentBirthDate = NewDate(2015, time.June, 12)
)

// Patient is a signed-in patient, and a Client that calls as them.
type Patient struct {
	*Client
	ID        uuid.UUID
	SessionID uuid.UUID
	Email     string
	// AccessToken and RefreshToken are those of the sign-in, and expire as the clock advances.
	AccessToken, RefreshToken string
}

// NewDate returns a calendar date.
func NewDate(year int, month time.Month, day int) types.Date {
	return types.Date{Time: time.Date(year, month, day, 0, 0, 0, 0, time.UTC)}
}

// NewProfileInput returns a valid profile.
func NewProfileInput() api.ProfileInput {
	return api.ProfileInput{
		FullName:             "Ana Ramírez Soto",
		BirthDate:            PatientBirthDate,
		Sex:                  api.SexF,
		Phone:                "5512345678",
		PrivacyNoticeVersion: new("2027-01-01"),
	}
}

// NewDependentInput returns a valid dependent.
func NewDependentInput(fullName string) api.DependentInput {
	return api.DependentInput{FullName: fullName, BirthDate: DependentBirthDate, Sex: api.SexM, Relation: api.RelationChild}
}

// SignIn starts a session without the emailed code. A new account has no profile.
func (s *Server) SignIn(email string) *Patient {
	s.t.Helper()
	result, err := s.App.Sessions.Start(s.t.Context(), email, api.LocaleEs)
	require.NoError(s.t, err)
	session, _, err := s.App.Sessions.VerifyAccessToken(s.t.Context(), result.AccessToken)
	require.NoError(s.t, err)
	return &Patient{
		Client:       &Client{server: s, header: http.Header{}, session: &session},
		ID:           session.ID,
		SessionID:    session.SessionID,
		Email:        email,
		AccessToken:  result.AccessToken,
		RefreshToken: result.RefreshToken,
	}
}

// NewPatient signs in a new account that has a random email and the profile of NewProfileInput.
func (s *Server) NewPatient(customize ...func(*api.ProfileInput)) *Patient {
	s.t.Helper()
	profile := NewProfileInput()
	for _, apply := range customize {
		apply(&profile)
	}
	patient := s.SignIn(uuid.NewString() + "@example.com")
	patient.Put("/me", profile).RequireStatus(http.StatusOK)
	return patient
}

// AddDependent adds the dependent of NewDependentInput.
func (p *Patient) AddDependent(fullName string) api.Dependent {
	p.server.t.Helper()
	return Decode[api.Dependent](p.Post("/dependents", NewDependentInput(fullName)), http.StatusCreated)
}

// ReadCode returns the 6-digit code of the newest email to an address.
func (s *Server) ReadCode(email string) string {
	s.t.Helper()
	message, _ := s.Mailbox.FindNewest(email)
	require.NotEmpty(s.t, message.Code, "no code was sent to %s", email)
	return message.Code
}
