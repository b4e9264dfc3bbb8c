package catalog

import (
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"strings"

	"github.com/gofiber/fiber/v3"
	"github.com/valyala/fasthttp"
)

// encodedResponse is a JSON body that is serialized and compressed once for all requests.
type encodedResponse struct {
	identityBody []byte
	gzipBody     []byte
	// entityTag is the quoted opaque tag, and eTagHeader its weak form: both encodings share it.
	entityTag  string
	eTagHeader string
}

func encodeResponse(value any) (*encodedResponse, error) {
	body, err := json.Marshal(value)
	if err != nil {
		return nil, fmt.Errorf("encode catalog response: %w", err)
	}
	digest := sha256.Sum256(body)
	entityTag := fmt.Sprintf(`"%x"`, digest[:12])
	return &encodedResponse{
		identityBody: body,
		gzipBody:     fasthttp.AppendGzipBytesLevel(nil, body, fasthttp.CompressBestCompression),
		entityTag:    entityTag,
		eTagHeader:   "W/" + entityTag,
	}, nil
}

func (response *encodedResponse) VisitListStudiesResponse(c fiber.Ctx) error {
	return response.writeTo(c)
}

func (response *encodedResponse) VisitListBranchesResponse(c fiber.Ctx) error {
	return response.writeTo(c)
}

func (response *encodedResponse) VisitGetGuideResponse(c fiber.Ctx) error {
	return response.writeTo(c)
}

func (response *encodedResponse) writeTo(c fiber.Ctx) error {
	c.Set(fiber.HeaderETag, response.eTagHeader)
	c.Set(fiber.HeaderCacheControl, "public, no-cache")
	c.Vary(fiber.HeaderAcceptEncoding)
	if knownTags := c.Get(fiber.HeaderIfNoneMatch); knownTags == "*" || strings.Contains(knownTags, response.entityTag) {
		c.Status(fiber.StatusNotModified)
		return nil
	}
	body := response.identityBody
	if c.HasHeader(fiber.HeaderAcceptEncoding) && c.AcceptsEncodings("gzip") != "" {
		c.Set(fiber.HeaderContentEncoding, "gzip")
		body = response.gzipBody
	}
	c.Response().Header.SetContentType(fiber.MIMEApplicationJSON)
	c.Response().SetBodyRaw(body)
	return nil
}
