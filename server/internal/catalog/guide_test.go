package catalog_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
)

const articlePath = "/lab/articles/ayuno"

func newArticleInput(body string) api.GuideArticleInput {
	return api.GuideArticleInput{Title: "Ayuno", Topic: "Preparación", Source: "Aclara", Body: body}
}

func getGuide(s *apitest.Server) api.Guide {
	return apitest.Decode[api.Guide](s.Anonymous.Get("/guide"), http.StatusOK)
}

func TestPublishArticle_SanitizesBothLanguages(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)

	for body, expected := range map[string]string{
		`<p>Agua</p><script>alert(1)</script>`:                   `<p>Agua</p>`,
		`<a href="javascript:alert(1)">Agua</a>`:                 `Agua`,
		`<a href=" JaVa&#x53;cript:alert(1)">Agua</a>`:           `Agua`,
		`<p onclick="alert(1)" style="color: red">Agua</p>`:      `<p>Agua</p>`,
		`Agua<img src="https://example.com/pixel.png">`:          `Agua`,
		`Agua<iframe src="https://example.com"></iframe>`:        `Agua`,
		`<a href="https://example.com/?a=1&b=2" id="x">Agua</a>`: `<a href="https://example.com/?a=1&amp;b=2">Agua</a>`,
		`<UL><LI>Uno<LI><b>Dos</UL>`:                             `<ul><li>Uno</li><li><b>Dos</b></li></ul>`,
		`Az&uacute;car < 100 &amp; agua`:                         `Azúcar &lt; 100 &amp; agua`,
	} {
		input := newArticleInput(body)
		input.English = &api.GuideArticleText{Title: "Fasting", Topic: "Preparation", Source: "Aclara", Body: body}
		s.Lab.Put(articlePath, input).RequireStatus(http.StatusNoContent)

		actual := getGuide(s).Articles[0]
		assert.Equal(t, expected, actual.Body, body)
		assert.Equal(t, expected, actual.English.Body, body)
	}
}

func TestPublishArticle_RejectsABodyThatCannotBeShown(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)

	for _, body := range []string{
		`<p> </p><script>alert(1)</script>`,
		strings.Repeat("<div>", 15_000) + "Agua",
		strings.Repeat("&", 50_000),
	} {
		s.Lab.Put(articlePath, newArticleInput(body)).RequireInvalid("body")
	}
}

func TestPublishArticle_ChangesUpdatedAtOnlyWithTheContent(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	publishedAt := s.Clock.Now()
	s.Lab.Put(articlePath, newArticleInput("Agua")).RequireStatus(http.StatusNoContent)
	s.Clock.Advance(time.Hour)

	s.Lab.Put(articlePath, newArticleInput("Agua")).RequireStatus(http.StatusNoContent)
	assert.WithinDuration(t, publishedAt, getGuide(s).Articles[0].UpdatedAt, 0)

	s.Lab.Put(articlePath, newArticleInput("Agua simple")).RequireStatus(http.StatusNoContent)
	assert.WithinDuration(t, s.Clock.Now(), getGuide(s).Articles[0].UpdatedAt, 0)
}

func TestDeleteArticle_RemovesItFromEveryReplica(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	s.Lab.Put(articlePath, newArticleInput("Agua")).RequireStatus(http.StatusNoContent)

	s.Lab.Delete(articlePath).RequireStatus(http.StatusNoContent)

	assert.Empty(t, getGuide(s).Articles)
	assert.Empty(t, getGuide(s.StartReplica()).Articles)
}

func TestDeleteArticle_AnswersNotFoundForAnUnknownID(t *testing.T) {
	t.Parallel()

	apitest.New(t).Lab.Delete(articlePath).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestPublishLabProfile_ReplacesTheWholeProfile(t *testing.T) {
	t.Parallel()
	s := apitest.New(t)
	s.Lab.Put("/lab/profile", api.LabProfile{
		Name: "Aclara", Phone: "5555500100", Email: "old@example.com", Address: new("Av. Coyoacán 1025"),
		Certifications: []api.Certification{{Name: "Calidad", Issuer: "Emisor", Scope: api.CertificationScopeNational}},
	}).RequireStatus(http.StatusNoContent)

	s.Lab.Put("/lab/profile", api.LabProfile{
		Name: "Aclara", Phone: "(55) 5550-0100", Email: " Contacto@Example.com", Certifications: []api.Certification{},
	}).RequireStatus(http.StatusNoContent)

	expected := &api.LabProfile{
		Name: "Aclara", Phone: "+525555500100", Email: "contacto@example.com", Certifications: []api.Certification{},
	}
	require.Equal(t, expected, getGuide(s).LabProfile)
}
