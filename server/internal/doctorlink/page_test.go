package doctorlink_test

import (
	"crypto/sha256"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
)

func (f fixture) getFile(key string) *apitest.Response {
	return f.Anonymous.Get(f.link.URL + "/files/" + key)
}

func (f fixture) addImage(content string, reportText *string) string {
	key := f.UploadFile(api.FileContentTypeImagePng, content)
	image := api.ImageItem{Key: key, Modality: api.ModalityXray, Width: 10, Height: 10, Label: reportText, ReportText: reportText}
	f.order.Studies[0].ImageSeries = append(f.order.Studies[0].ImageSeries, image)
	return key
}

func TestDoctorPage_RevealsAndLogsNothingBeforeTheButton(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	actual := string(f.Anonymous.Get(f.link.URL).RequireStatus(http.StatusOK).Body)

	assert.Contains(t, actual, "Ver resultados")
	for _, personalText := range []string{f.order.PersonName, f.order.Folio, "glucosa"} {
		assert.NotContains(t, actual, personalText)
	}
	assert.Zero(t, f.listLinks()[0].OpeningCount)
}

func TestDoctorPage_ShowsThePDFValuesImagesAndReport(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	imageKey := f.addImage(apitest.PNGContent, new("Sin alteraciones"))
	f.order.Publish()

	actual := f.OpenDoctorLink(f.link)

	for _, expected := range []string{
		f.order.PersonName, f.order.Folio, "Estudio glucosa", "<strong>108</strong>", "↑ Alto", "70-99", "Sin alteraciones",
		"/files/" + *f.order.Studies[0].ResultFileKey, "/files/" + imageKey,
	} {
		assert.Contains(t, actual, expected)
	}
}

func TestDoctorPage_GroupsTheBranchPhone(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for phone, expected := range map[string]string{"+525555500101": "55 5550 0101", "+526645550101": "664 555 0101", "+16195550101": "16195550101"} {
		f.PublishBranch(apitest.OrderBranchID, func(branch *api.BranchInput) { branch.Phone = phone })

		assert.Contains(t, f.OpenDoctorLink(f.link), expected+"</a>")
	}
}

func TestDoctorPage_FollowsTheBrowserLanguage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	actual := f.Anonymous.WithHeader("Accept-Language", "en-US,en;q=0.9").Post(f.link.URL, nil)

	assert.Contains(t, string(actual.Body), "This link expires on Mar 2, 2027.")
}

func TestDoctorPage_ShowsMarkupAsText(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.order.PersonName = "Ana <b>Ramírez</b>"
	f.order.Studies[0].Values[0].Name = "<b>Glucosa</b>"
	f.addImage(apitest.PNGContent, new(`"><b>Informe</b>`))
	f.order.Publish()

	actual := f.OpenDoctorLink(f.link)

	assert.Contains(t, actual, "Ana &lt;b&gt;Ramírez&lt;/b&gt;")
	assert.NotContains(t, actual, "<b>")
}

func TestDoctorPage_IsNeitherCachedNorIndexed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, actual := range []*apitest.Response{
		f.Anonymous.Get(f.link.URL), f.Anonymous.Post(f.link.URL, nil), f.getFile(*f.order.Studies[0].ResultFileKey),
	} {
		assert.Equal(t, "no-store", actual.Header.Get("Cache-Control"))
		assert.Contains(t, actual.Header.Get("X-Robots-Tag"), "noindex")
		assert.Equal(t, "no-referrer", actual.Header.Get("Referrer-Policy"))
	}
}

func TestDoctorPage_ShowsNoDataOnceAccessEnds(t *testing.T) {
	t.Parallel()
	unlinkOrder := func(f fixture) {
		f.Lab.Delete("/lab/orders/" + f.order.ID + "/link").RequireStatus(http.StatusNoContent)
	}
	cases := map[string]func(fixture){
		"expired":  func(f fixture) { f.Clock.Advance(24 * time.Hour) },
		"revoked":  fixture.revokeLink,
		"unlinked": unlinkOrder,
		"unlinked and linked again": func(f fixture) {
			unlinkOrder(f)
			f.order.Publish()
		},
		"withdrawn": func(f fixture) {
			f.order.Studies[0].Status = api.StudyStatusWithdrawn
			f.order.Publish()
		},
		"account deleted": func(f fixture) { f.owner.Delete("/me").RequireStatus(http.StatusNoContent) },
	}
	for name, endAccess := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			fileKey := *f.order.Studies[0].ResultFileKey
			f.getFile(fileKey).RequireStatus(http.StatusOK)

			endAccess(f)

			for _, response := range []*apitest.Response{f.Anonymous.Get(f.link.URL), f.Anonymous.Post(f.link.URL, nil), f.getFile(fileKey)} {
				actual := string(response.RequireStatus(http.StatusNotFound).Body)
				assert.Contains(t, actual, "Este enlace no está disponible")
				assert.NotContains(t, actual, f.order.PersonName)
			}
		})
	}
}

func TestDoctorPage_OmitsAStudyThatBecameReadyLater(t *testing.T) {
	t.Parallel()
	f := newFixture(t, api.OrderStudyInput{StudyID: "orina", Status: api.StudyStatusInProcess})

	f.order.Studies[1] = f.NewReadyStudy("orina")
	f.order.Publish()

	assert.NotContains(t, f.OpenDoctorLink(f.link), "Estudio orina")
	f.getFile(*f.order.Studies[1].ResultFileKey).RequireStatus(http.StatusNotFound)
}

func TestDoctorPage_SaysThatOneOfItsStudiesWasWithdrawn(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.order.Studies = append(f.order.Studies, f.NewReadyStudy("orina"))
	f.order.Publish()
	link := f.order.CreateDoctorLink(f.owner)

	f.order.Studies[1].Status = api.StudyStatusWithdrawn
	f.order.Publish()

	actual := f.OpenDoctorLink(link)
	assert.Contains(t, actual, "El laboratorio retiró")
	assert.NotContains(t, actual, "Estudio orina")
}

func TestDoctorPage_ServesOnlyTheCorrectedResult(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	replacedKey := *f.order.Studies[0].ResultFileKey

	f.order.Studies[0] = f.NewReadyStudy("glucosa", apitest.NewGlucoseValue("98", "mg/dL"))
	f.order.Publish()

	actual := f.OpenDoctorLink(f.link)
	assert.Contains(t, actual, "Resultado corregido el 1 mar 2027")
	assert.NotContains(t, actual, "<strong>108</strong>")
	f.getFile(replacedKey).RequireStatus(http.StatusNotFound)
}

func TestDoctorFile_ExplainsAStorageOutageInAPage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.S3.Close()

	actual := f.getFile(*f.order.Studies[0].ResultFileKey).RequireStatus(http.StatusServiceUnavailable)

	assert.Contains(t, string(actual.Body), "No pudimos abrir los resultados")
}

func TestDoctorFile_RejectsAFileOfAnotherOrder(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	otherOrder := f.PublishOrder(f.owner)

	f.getFile(*otherOrder.Studies[0].ResultFileKey).RequireStatus(http.StatusNotFound)
}

func TestDoctorFile_RelaysAFileOfSeveralChunksUnchanged(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := apitest.PNGContent + strings.Repeat("1234567", 400_000)
	key := f.addImage(expected, nil)
	f.order.Publish()

	actual := f.getFile(key).RequireStatus(http.StatusOK)

	assert.Equal(t, "image/png", actual.Header.Get("Content-Type"))
	assert.Equal(t, sha256.Sum256([]byte(expected)), sha256.Sum256(actual.Body))
}
