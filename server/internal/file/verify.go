package file

import (
	"bytes"
	"cmp"
	"context"
	"errors"
	"fmt"
	"slices"

	"golang.org/x/sync/errgroup"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/problem"
	"aclara.mx/server/internal/storage"
)

const (
	headerByteCount     = 512
	maxParallelRequests = 8
	byteOrderMark       = "\ufeff"
)

var signatures = map[api.FileContentType]string{
	api.FileContentTypeApplicationPdf: "%PDF-",
	api.FileContentTypeApplicationXML: "<",
	api.FileContentTypeImageJpeg:      "\xff\xd8\xff",
	api.FileContentTypeImagePng:       "\x89PNG\r\n\x1a\n",
}

// Reference is a file key in the request that publishes Owner, with the field that holds it and the
// types that the field accepts.
type Reference struct {
	Key          string
	Owner        Owner
	Field        string
	ContentTypes []api.FileContentType
}

// Reject returns an invalid_file problem. The reason continues the sentence that the field begins.
func (r Reference) Reject(reasonFormat string, args ...any) error {
	rejection := problem.Invalid(r.Field, reasonFormat, args...)
	rejection.Code = api.ErrorCodeInvalidFile
	return rejection
}

// Verify checks that each file is uploaded, is of its declared type and can belong to its owner. It
// reads the bucket only for files that have no owner yet. Call it before the transaction that calls Attach.
func (s *Service) Verify(ctx context.Context, references ...Reference) error {
	if len(references) == 0 {
		return nil
	}
	rowsByKey, err := s.filesByKey.Find(ctx, listKeys(references)...)
	if err != nil {
		return fmt.Errorf("select %d files: %w", len(references), err)
	}

	// Errors are kept by index, so that the same request always names the same field.
	failures := make([]error, len(references))
	group, untilFailure := errgroup.WithContext(ctx)
	group.SetLimit(maxParallelRequests)
	for index, reference := range references {
		// During an outage each remaining file would wait for its own timeout.
		if untilFailure.Err() != nil {
			break
		}
		group.Go(func() error {
			failures[index] = s.verifyFile(ctx, reference, rowsByKey[reference.Key])
			return failures[index]
		})
	}
	if group.Wait() != nil {
		return cmp.Or(failures...)
	}
	return ctx.Err()
}

func (s *Service) verifyFile(ctx context.Context, reference Reference, row *file) error {
	switch {
	case row == nil:
		return reference.Reject("must be a key from POST /lab/files")
	case !slices.Contains(reference.ContentTypes, row.ContentType):
		return reference.Reject("must be a file of type %v, got %s", reference.ContentTypes, row.ContentType)
	case row.RevokedAt != nil && row.OwnerID == nil:
		return reference.Reject("names an upload that expired before it was published; upload it again")
	case row.RevokedAt != nil:
		return reference.Reject("names a file that was replaced or withdrawn; upload it again")
	case row.OwnerID != nil && reference.Owner != Owner{Type: *row.OwnerType, ID: *row.OwnerID}:
		return reference.Reject("names a file of another %s", *row.OwnerType)
	case row.OwnerID != nil:
		return nil
	}

	header, err := s.Bucket.ReadRange(ctx, GetObjectKey(row.Key), 0, min(headerByteCount, row.ByteCount))
	if errors.Is(err, storage.ErrNotFound) {
		return reference.Reject("names a file whose content was not uploaded")
	}
	if err != nil {
		return err
	}
	if !hasSignature(header, row.ContentType) {
		return reference.Reject("names a file whose content is not %s", row.ContentType)
	}
	return nil
}

// hasSignature skips the byte order mark and blank lines that report generators put before a document.
func hasSignature(header []byte, contentType api.FileContentType) bool {
	if contentType == api.FileContentTypeApplicationPdf || contentType == api.FileContentTypeApplicationXML {
		header = bytes.TrimLeft(header, byteOrderMark+" \t\r\n")
	}
	return bytes.HasPrefix(header, []byte(signatures[contentType]))
}
