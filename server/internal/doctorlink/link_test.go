package doctorlink_test

import (
	"net/http"
	"path"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
)

// fixture is an order with a glucose of 108, and a link to it that is valid for one day.
type fixture struct {
	*apitest.Server

	owner *apitest.Patient
	order *apitest.Order
	link  api.CreatedDoctorLink
}

func newFixture(t *testing.T, otherStudies ...api.OrderStudyInput) fixture {
	t.Helper()
	s := apitest.New(t)
	owner := s.NewPatient()
	studies := append([]api.OrderStudyInput{s.NewReadyStudy("glucosa", apitest.NewGlucoseValue("108", "mg/dL"))}, otherStudies...)
	order := s.PublishOrder(owner, studies...)
	return fixture{Server: s, owner: owner, order: order, link: order.CreateDoctorLink(owner)}
}

func (f fixture) getLinksPath() string { return "/orders/" + f.order.ID + "/doctor-links" }

func (f fixture) listLinks() []api.DoctorLink {
	return apitest.Decode[[]api.DoctorLink](f.owner.Get(f.getLinksPath()), http.StatusOK)
}

func (f fixture) revokeLink() {
	f.owner.Delete("/doctor-links/" + f.link.ID.String()).RequireStatus(http.StatusNoContent)
}

func TestCreateDoctorLink_ExpiresAfterTheChosenDays(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	actual := apitest.Decode[api.CreatedDoctorLink](f.owner.Post(f.getLinksPath(), api.DoctorLinkInput{ValidDays: 30}), http.StatusCreated)

	assert.Equal(t, 30*24*time.Hour, actual.ExpiresAt.Sub(f.Clock.Now()))
}

func TestCreateDoctorLink_RejectsAnotherDuration(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.owner.Post(f.getLinksPath(), api.DoctorLinkInput{ValidDays: 365}).RequireInvalid("validDays")
}

func TestCreateDoctorLink_RejectsAnOrderWithoutAReadyStudy(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	order := s.PublishOrder(ana, api.OrderStudyInput{StudyID: "glucosa", Status: api.StudyStatusInProcess})

	order.RequestDoctorLink(ana.Client).RequireProblem(http.StatusConflict, api.ErrorCodeResultNotReady)
}

func TestCreateDoctorLink_AllowsTenActiveLinksEvenInParallel(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.revokeLink()

	actual := apitest.SendParallel(14, func(int) *apitest.Response { return f.order.RequestDoctorLink(f.owner.Client) })

	assert.Equal(t, map[int]int{http.StatusCreated: 10, http.StatusConflict: 4}, actual)
}

func TestDoctorLinks_AreHiddenFromOtherAccounts(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	otherPatient := f.NewPatient()

	f.order.RequestDoctorLink(otherPatient.Client).RequireStatus(http.StatusNotFound)
	otherPatient.Get(f.getLinksPath()).RequireStatus(http.StatusNotFound)
	otherPatient.Delete("/doctor-links/" + f.link.ID.String()).RequireStatus(http.StatusNotFound)

	assert.Equal(t, api.DoctorLinkStatusActive, f.listLinks()[0].Status)
}

func TestDoctorLinkToken_IsNeitherStoredNorLogged(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.OpenDoctorLink(f.link)
	f.Anonymous.Get(f.link.URL + "/unknown").RequireStatus(http.StatusNotFound)

	var storedRow string
	require.NoError(t, f.DB.Raw(`SELECT link::text || encode(token_hash, 'escape') FROM doctor_links AS link`).Scan(&storedRow).Error)
	token := path.Base(f.link.URL)
	assert.Len(t, token, 26)
	assert.NotContains(t, storedRow, token)
	assert.NotContains(t, f.GetLogs(), token)
}

func TestListDoctorLinks_GivesEachStatusNewestFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.revokeLink()
	f.Clock.Advance(time.Hour)
	f.order.CreateDoctorLink(f.owner)
	f.Clock.Advance(24 * time.Hour)
	f.order.CreateDoctorLink(f.owner)

	var actual []api.DoctorLinkStatus
	for _, link := range f.listLinks() {
		actual = append(actual, link.Status)
	}

	assert.Equal(t, []api.DoctorLinkStatus{api.DoctorLinkStatusActive, api.DoctorLinkStatusExpired, api.DoctorLinkStatusRevoked}, actual)
}

func TestListDoctorLinks_CountsTheOpeningsOfEachLink(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.OpenDoctorLink(f.link)
	f.Clock.Advance(time.Hour)
	f.OpenDoctorLink(f.link)
	f.order.CreateDoctorLink(f.owner)

	actual := f.listLinks()

	assert.Zero(t, actual[0].OpeningCount)
	assert.Equal(t, 2, actual[1].OpeningCount)
	assert.WithinDuration(t, f.Clock.Now(), *actual[1].LastOpenedAt, 0)
}

func TestRevokeDoctorLink_AcceptsARepeat(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.revokeLink()
	f.revokeLink()

	assert.Equal(t, api.DoctorLinkStatusRevoked, f.listLinks()[0].Status)
}
