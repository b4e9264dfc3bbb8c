package storage_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"aclara.mx/server/dev/fakes3"
	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/apitest"
	"aclara.mx/server/internal/config"
	"aclara.mx/server/internal/problem"
	"aclara.mx/server/internal/storage"
)

const (
	objectKey     = "files/report"
	objectContent = "%PDF-1.7 content"
	linkLifetime  = 10 * time.Minute
)

var pdfObject = storage.Object{ContentType: "application/pdf", ByteCount: int64(len(objectContent))}

type bucketFixture struct {
	*storage.Bucket
	t      *testing.T
	clock  *apitest.Clock
	server *httptest.Server
}

func newBucketFixture(t *testing.T) bucketFixture {
	clock := apitest.NewClock()
	handler, err := fakes3.New(t.TempDir(), clock.Now)
	require.NoError(t, err)
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	settings := config.S3{
		Endpoint: server.URL, PublicEndpoint: server.URL, Region: fakes3.Region,
		Bucket: fakes3.Bucket, AccessKey: fakes3.AccessKey, SecretKey: fakes3.SecretKey,
	}
	return bucketFixture{Bucket: storage.NewBucket(settings, clock.Now), t: t, clock: clock, server: server}
}

func (f bucketFixture) createUploadLink() storage.Link {
	link, err := f.PresignUpload(f.t.Context(), objectKey, pdfObject, linkLifetime)
	require.NoError(f.t, err)
	return link
}

func (f bucketFixture) storeObject() (download storage.Link) {
	status, body := f.followLink(http.MethodPut, f.createUploadLink(), objectContent)
	require.Equal(f.t, http.StatusOK, status, body)
	download, err := f.PresignDownload(f.t.Context(), objectKey, linkLifetime)
	require.NoError(f.t, err)
	return download
}

func (f bucketFixture) followLink(method string, link storage.Link, content string) (status int, body string) {
	request, err := http.NewRequest(method, link.URL, strings.NewReader(content))
	require.NoError(f.t, err)
	for name, value := range link.Headers {
		request.Header.Set(name, value)
	}
	response, err := f.server.Client().Do(request)
	require.NoError(f.t, err)
	defer response.Body.Close()
	responseContent, err := io.ReadAll(response.Body)
	require.NoError(f.t, err)
	return response.StatusCode, string(responseContent)
}

func TestPresignUpload_StoresTheTypeAndSize(t *testing.T) {
	bucket := newBucketFixture(t)
	bucket.storeObject()

	actual, err := bucket.Head(t.Context(), objectKey)

	require.NoError(t, err)
	assert.Equal(t, pdfObject, actual)
}

func TestPresignUpload_CannotOverwrite(t *testing.T) {
	bucket := newBucketFixture(t)
	bucket.storeObject()

	actual, _ := bucket.followLink(http.MethodPut, bucket.createUploadLink(), objectContent)

	assert.Equal(t, http.StatusPreconditionFailed, actual)
}

func TestPresignUpload_RejectsAChangedRequest(t *testing.T) {
	for name, change := range map[string]func(link *storage.Link, content *string){
		"type":      func(link *storage.Link, _ *string) { link.Headers["Content-Type"] = "text/html" },
		"condition": func(link *storage.Link, _ *string) { delete(link.Headers, "If-None-Match") },
		"key":       func(link *storage.Link, _ *string) { link.URL = strings.Replace(link.URL, objectKey, "other", 1) },
		"size":      func(_ *storage.Link, content *string) { *content += "!" },
	} {
		t.Run(name, func(t *testing.T) {
			bucket := newBucketFixture(t)
			link, content := bucket.createUploadLink(), objectContent
			change(&link, &content)

			actual, _ := bucket.followLink(http.MethodPut, link, content)

			assert.Equal(t, http.StatusForbidden, actual)
		})
	}
}

func TestPresignDownload_WorksUntilItExpires(t *testing.T) {
	bucket := newBucketFixture(t)
	link := bucket.storeObject()

	bucket.clock.Set(link.ExpiresAt)
	_, actualContent := bucket.followLink(http.MethodGet, link, "")
	bucket.clock.Advance(time.Second)
	actualStatus, _ := bucket.followLink(http.MethodGet, link, "")

	assert.Equal(t, objectContent, actualContent)
	assert.Equal(t, http.StatusForbidden, actualStatus)
}

func TestDelete_EndsIssuedLinks(t *testing.T) {
	bucket := newBucketFixture(t)
	link := bucket.storeObject()

	require.NoError(t, bucket.Delete(t.Context(), objectKey))

	actual, _ := bucket.followLink(http.MethodGet, link, "")
	assert.Equal(t, http.StatusNotFound, actual)
}

func TestReadRange_StopsAtTheEndOfTheObject(t *testing.T) {
	bucket := newBucketFixture(t)
	bucket.storeObject()

	actual, err := bucket.ReadRange(t.Context(), objectKey, 9, 512)

	require.NoError(t, err)
	assert.Equal(t, "content", string(actual))
}

func TestCopy_KeepsTheTypeAndSize(t *testing.T) {
	bucket := newBucketFixture(t)
	bucket.storeObject()

	require.NoError(t, bucket.Copy(t.Context(), objectKey, "archive/report"))

	actual, err := bucket.Head(t.Context(), "archive/report")
	require.NoError(t, err)
	assert.Equal(t, pdfObject, actual)
}

func TestBucket_ReportsAMissingObject(t *testing.T) {
	bucket := newBucketFixture(t)

	_, headError := bucket.Head(t.Context(), objectKey)
	_, readError := bucket.ReadRange(t.Context(), objectKey, 0, 1)

	assert.ErrorIs(t, headError, storage.ErrNotFound)
	assert.ErrorIs(t, readError, storage.ErrNotFound)
	assert.ErrorIs(t, bucket.Copy(t.Context(), objectKey, "copy"), storage.ErrNotFound)
}

func TestBucket_ReportsAnOutageAsUnavailable(t *testing.T) {
	bucket := newBucketFixture(t)
	bucket.server.Close()

	_, err := bucket.Head(t.Context(), objectKey)

	assert.True(t, problem.HasCode(err, api.ErrorCodeServiceUnavailable), "actual: %v", err)
}
