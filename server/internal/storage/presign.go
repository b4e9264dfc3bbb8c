package storage

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	v4 "github.com/aws/aws-sdk-go-v2/aws/signer/v4"
	"github.com/aws/aws-sdk-go-v2/service/s3"
)

// Link is a presigned request. Creating one needs no round trip.
type Link struct {
	URL string
	// Headers are signed, so the request must carry them unchanged.
	Headers   map[string]string
	ExpiresAt time.Time
}

// PresignUpload returns a link for one PUT of exactly this type and size. It cannot overwrite an object.
func (b *Bucket) PresignUpload(ctx context.Context, key string, object Object, lifetime time.Duration) (Link, error) {
	expiresAt := b.getExpiry(lifetime)
	request, err := b.presigner.PresignPutObject(ctx, &s3.PutObjectInput{
		Bucket:        &b.name,
		Key:           &key,
		ContentType:   &object.ContentType,
		ContentLength: &object.ByteCount,
		IfNoneMatch:   new("*"),
	}, s3.WithPresignExpires(lifetime))
	if err != nil {
		return Link{}, fmt.Errorf("presign upload: %w", err)
	}
	// Host and Content-Length are signed too, but every HTTP client sets them by itself.
	headers := map[string]string{"Content-Type": object.ContentType, "If-None-Match": "*"}
	return Link{URL: request.URL, Headers: headers, ExpiresAt: expiresAt}, nil
}

// PresignDownload returns a link to an object, whose response no cache may store.
func (b *Bucket) PresignDownload(ctx context.Context, key string, lifetime time.Duration) (Link, error) {
	expiresAt := b.getExpiry(lifetime)
	request, err := b.presigner.PresignGetObject(ctx, &s3.GetObjectInput{
		Bucket:               &b.name,
		Key:                  &key,
		ResponseCacheControl: new("no-store"),
	}, s3.WithPresignExpires(lifetime))
	if err != nil {
		return Link{}, fmt.Errorf("presign download: %w", err)
	}
	return Link{URL: request.URL, ExpiresAt: expiresAt}, nil
}

// getExpiry truncates because a signature's date has no fraction of a second.
func (b *Bucket) getExpiry(lifetime time.Duration) time.Time {
	return b.now().Add(lifetime).Truncate(time.Second)
}

// clockSigner dates links with the server's clock, where the SDK would use its own.
type clockSigner struct {
	signer *v4.Signer
	now    func() time.Time
}

func newClockSigner(now func() time.Time) clockSigner {
	signer := v4.NewSigner(func(options *v4.SignerOptions) { options.DisableURIPathEscaping = true })
	return clockSigner{signer: signer, now: now}
}

func (s clockSigner) PresignHTTP(
	ctx context.Context, credentials aws.Credentials, request *http.Request,
	payloadHash, service, region string, _ time.Time, options ...func(*v4.SignerOptions),
) (string, http.Header, error) {
	return s.signer.PresignHTTP(ctx, credentials, request, payloadHash, service, region, s.now(), options...)
}
