// Package storage reads and writes objects in one S3 bucket.
package storage

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	awshttp "github.com/aws/aws-sdk-go-v2/aws/transport/http"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"

	"aclara.mx/server/internal/config"
	"aclara.mx/server/internal/problem"
)

const (
	attemptTimeout = 5 * time.Second
	maxAttempts    = 2
	// With the SDK's default of 10, a burst of results would open a connection for most files.
	maxIdleConnections = 64
)

// ErrNotFound means that no object has the key. Every other failure is a 503 problem.
var ErrNotFound = errors.New("object not found")

// Object is the metadata of a stored object.
type Object struct {
	ContentType string
	ByteCount   int64
}

// Bucket is a client of one bucket.
type Bucket struct {
	name      string
	client    *s3.Client
	presigner *s3.PresignClient
	now       func() time.Time
}

// NewBucket makes no request, so the server starts while the object store is down.
func NewBucket(settings config.S3, now func() time.Time) *Bucket {
	return &Bucket{
		name:   settings.Bucket,
		client: NewClient(settings, settings.Endpoint),
		presigner: s3.NewPresignClient(NewClient(settings, settings.PublicEndpoint), func(options *s3.PresignOptions) {
			options.Presigner = newClockSigner(now)
		}),
		now: now,
	}
}

// NewClient returns an SDK client whose options suit AWS and S3-compatible servers alike.
func NewClient(settings config.S3, endpoint string) *s3.Client {
	httpClient := awshttp.NewBuildableClient().WithTimeout(attemptTimeout).WithTransportOptions(func(transport *http.Transport) {
		transport.MaxIdleConnsPerHost = maxIdleConnections
	})
	return s3.New(s3.Options{
		BaseEndpoint:               &endpoint,
		Region:                     settings.Region,
		Credentials:                credentials.NewStaticCredentialsProvider(settings.AccessKey, settings.SecretKey, ""),
		HTTPClient:                 httpClient,
		RetryMaxAttempts:           maxAttempts,
		UsePathStyle:               true,
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	})
}

// Head returns the metadata of an object.
func (b *Bucket) Head(ctx context.Context, key string) (Object, error) {
	output, err := b.client.HeadObject(ctx, &s3.HeadObjectInput{Bucket: &b.name, Key: &key})
	if err != nil {
		return Object{}, translateError(err)
	}
	return Object{ContentType: aws.ToString(output.ContentType), ByteCount: aws.ToInt64(output.ContentLength)}, nil
}

// ReadRange returns up to byteCount bytes of an object, starting at offset.
func (b *Bucket) ReadRange(ctx context.Context, key string, offset, byteCount int64) ([]byte, error) {
	output, err := b.client.GetObject(ctx, &s3.GetObjectInput{
		Bucket: &b.name,
		Key:    &key,
		Range:  new(fmt.Sprintf("bytes=%d-%d", offset, offset+byteCount-1)),
	})
	if err != nil {
		return nil, translateError(err)
	}
	defer output.Body.Close()
	content, err := io.ReadAll(io.LimitReader(output.Body, byteCount))
	return content, translateError(err)
}

// Copy duplicates an object inside the bucket.
func (b *Bucket) Copy(ctx context.Context, sourceKey, destinationKey string) error {
	source := url.URL{Path: b.name + "/" + sourceKey}
	_, err := b.client.CopyObject(ctx, &s3.CopyObjectInput{Bucket: &b.name, Key: &destinationKey, CopySource: new(source.EscapedPath())})
	return translateError(err)
}

// Delete removes an object, which also ends every link to it. A missing object is not an error.
func (b *Bucket) Delete(ctx context.Context, key string) error {
	_, err := b.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: &b.name, Key: &key})
	return translateError(err)
}

func translateError(err error) error {
	if err == nil {
		return nil
	}
	if response, ok := errors.AsType[*awshttp.ResponseError](err); ok && response.HTTPStatusCode() == http.StatusNotFound {
		return ErrNotFound
	}
	return problem.Unavailable("file storage", err)
}
