// Package fakes3 is an in-process S3 server with one bucket. It adds what gofakes3 lacks and the API
// relies on: signature and expiry checks.
package fakes3

import (
	"fmt"
	"net/http"
	"time"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3afero"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
)

// The only bucket and identity.
const (
	Bucket    = "aclara"
	Region    = "us-east-1"
	AccessKey = "dev-access-key"
	SecretKey = "dev-secret-key"
)

// New returns the server's handler. It keeps objects in directory, or in memory if that is "".
func New(directory string, now func() time.Time) (http.Handler, error) {
	backend, err := openBackend(directory)
	if err != nil {
		return nil, fmt.Errorf("open S3 directory %q: %w", directory, err)
	}
	if err := backend.CreateBucket(Bucket); err != nil && !gofakes3.IsAlreadyExists(err) {
		return nil, fmt.Errorf("create bucket: %w", err)
	}
	objects := gofakes3.New(backend, gofakes3.WithTimeSkewLimit(0)).Server()

	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		// The browser preview fetches links from another origin; a phone needs no such header.
		writer.Header().Set("Access-Control-Allow-Origin", "*")
		if request.Method == http.MethodOptions {
			writer.Header().Set("Access-Control-Allow-Headers", "*")
			return
		}
		if err := verifySignature(request, now()); err != nil {
			writer.Header().Set("Content-Type", "application/xml")
			writer.WriteHeader(http.StatusForbidden)
			_, _ = fmt.Fprintf(writer, "<Error><Code>AccessDenied</Code><Message>%s</Message></Error>", err)
			return
		}
		if cacheControl := request.URL.Query().Get("response-cache-control"); cacheControl != "" {
			writer.Header().Set("Cache-Control", cacheControl)
		}
		objects.ServeHTTP(writer, request)
	}), nil
}

func openBackend(directory string) (gofakes3.Backend, error) {
	if directory == "" {
		return s3mem.New(), nil
	}
	files, err := s3afero.FsPath(directory, s3afero.FsPathCreateAll)
	if err != nil {
		return nil, err
	}
	return s3afero.MultiBucket(files)
}
