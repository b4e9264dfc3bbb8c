package accesslog_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
)

func getPage(caller *apitest.Patient, query string) api.AccessLogPage {
	return apitest.Decode[api.AccessLogPage](caller.Get("/access-log"+query), http.StatusOK)
}

func listViewers(page api.AccessLogPage) []api.Viewer {
	var viewers []api.Viewer
	for _, entry := range page.Items {
		viewers = append(viewers, entry.Viewer)
	}
	return viewers
}

// openAsEveryViewer opens the order as its owner, a guest and a doctor, a second apart.
func openAsEveryViewer(s *apitest.Server, order *apitest.Order, owner *apitest.Patient) {
	order.GetAs(owner.Client)
	s.Clock.Advance(time.Second)
	order.GetAs(order.NewGuest())
	s.Clock.Advance(time.Second)
	s.OpenDoctorLink(order.CreateDoctorLink(owner))
}

func TestListAccessLog_ListsEveryKindOfViewerNewestFirst(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	order := s.PublishOrder(ana)
	openAsEveryViewer(s, order, ana)

	actual := getPage(ana, "")

	require.Equal(t, []api.Viewer{api.ViewerDoctorLink, api.ViewerGuest, api.ViewerOwner}, listViewers(actual))
	expected := api.AccessLogEntry{
		ID: actual.Items[0].ID, OrderID: order.ID, Folio: order.Folio, PersonName: order.PersonName,
		Viewer: api.ViewerDoctorLink, OpenedAt: s.Clock.Now().UTC(),
	}
	assert.Equal(t, expected, actual.Items[0])
}

func TestListAccessLog_CollapsesOpeningsWithinFiveMinutes(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	order := s.PublishOrder(ana)
	order.GetAs(ana.Client)

	s.Clock.Advance(5*time.Minute - time.Second)
	order.GetAs(ana.Client)
	assert.Len(t, getPage(ana, "").Items, 1)

	s.Clock.Advance(time.Second)
	order.GetAs(ana.Client)
	assert.Len(t, getPage(ana, "").Items, 2)
}

func TestListAccessLog_ContinuesFromTheCursor(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	openAsEveryViewer(s, s.PublishOrder(ana), ana)
	firstPage := getPage(ana, "?limit=2")

	actual := getPage(ana, "?limit=2&cursor="+*firstPage.NextCursor)

	assert.Equal(t, []api.Viewer{api.ViewerOwner}, listViewers(actual))
	assert.Nil(t, actual.NextCursor)
}

func TestListAccessLog_OmitsOtherAccounts(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	ana := s.NewPatient()
	s.PublishOrder(ana).GetAs(ana.Client)

	assert.Empty(t, getPage(s.NewPatient(), "").Items)
}

func TestListAccessLog_ShowsANewOwnerOnlyTheGuestOpenings(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	formerOwner, newOwner := s.NewPatient(), s.NewPatient()
	order := s.PublishOrder(formerOwner)
	openAsEveryViewer(s, order, formerOwner)

	s.Lab.Delete("/lab/orders/" + order.ID + "/link").RequireStatus(http.StatusNoContent)
	order.PatientID = &newOwner.ID
	order.Publish()

	assert.Empty(t, getPage(formerOwner, "").Items)
	assert.Equal(t, []api.Viewer{api.ViewerGuest}, listViewers(getPage(newOwner, "")))
}
