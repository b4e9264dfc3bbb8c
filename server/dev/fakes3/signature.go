package fakes3

import (
	"errors"
	"net/http"
	"net/url"
	"regexp"
	"strings"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	v4 "github.com/aws/aws-sdk-go-v2/aws/signer/v4"
)

const signatureDateLayout = "20060102T150405Z"

var (
	errExpired   = errors.New("the link has expired")
	errSignature = errors.New("the signature is missing or does not match")

	identity             = aws.Credentials{AccessKeyID: AccessKey, SecretAccessKey: SecretKey}
	signedHeadersPattern = regexp.MustCompile(`SignedHeaders=([^,]+)`)
)

// verifySignature signs the request again with the SDK's signer and compares the results.
func verifySignature(request *http.Request, now time.Time) error {
	if request.URL.Query().Has("X-Amz-Signature") {
		return verifyLink(request, now)
	}
	authorization := request.Header.Get("Authorization")
	signedHeaders := signedHeadersPattern.FindStringSubmatch(authorization)
	signedAt, err := time.Parse(signatureDateLayout, request.Header.Get("X-Amz-Date"))
	if signedHeaders == nil || err != nil {
		return errSignature
	}
	expected := copySignedParts(request, signedHeaders[1])
	err = newSigner().SignHTTP(request.Context(), identity, expected, request.Header.Get("X-Amz-Content-Sha256"), "s3", Region, signedAt)
	if err != nil || expected.Header.Get("Authorization") != authorization {
		return errSignature
	}
	return nil
}

func verifyLink(request *http.Request, now time.Time) error {
	query := request.URL.Query()
	signedAt, dateError := time.Parse(signatureDateLayout, query.Get("X-Amz-Date"))
	lifetime, lifetimeError := time.ParseDuration(query.Get("X-Amz-Expires") + "s")
	if dateError != nil || lifetimeError != nil {
		return errSignature
	}
	actualSignature := query.Get("X-Amz-Signature")
	query.Del("X-Amz-Signature")

	unsigned := copySignedParts(request, query.Get("X-Amz-SignedHeaders"))
	unsigned.URL.RawQuery = query.Encode()
	expectedURL, _, err := newSigner().PresignHTTP(request.Context(), identity, unsigned, "UNSIGNED-PAYLOAD", "s3", Region, signedAt)
	if err != nil {
		return errSignature
	}
	if expected, err := url.Parse(expectedURL); err != nil || expected.Query().Get("X-Amz-Signature") != actualSignature {
		return errSignature
	}
	if now.After(signedAt.Add(lifetime)) {
		return errExpired
	}
	return nil
}

// copySignedParts drops the headers that were added after signing.
func copySignedParts(request *http.Request, signedHeaders string) *http.Request {
	target := *request.URL
	target.Scheme, target.Host = "http", request.Host
	copied := &http.Request{Method: request.Method, URL: &target, Host: request.Host, Header: http.Header{}}
	for name := range strings.SplitSeq(signedHeaders, ";") {
		switch name {
		case "host":
		case "content-length":
			copied.ContentLength = request.ContentLength
		default:
			copied.Header[http.CanonicalHeaderKey(name)] = request.Header.Values(name)
		}
	}
	return copied
}

func newSigner() *v4.Signer {
	return v4.NewSigner(func(options *v4.SignerOptions) { options.DisableURIPathEscaping = true })
}
