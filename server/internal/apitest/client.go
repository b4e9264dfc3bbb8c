package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"net/url"
	"strings"
	"sync"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"aclara.mx/server/internal/principal"
)

// Object is a JSON object, for a body that the generated types cannot express.
type Object = map[string]any

// Client sends requests as one caller. Its With methods return copies, and it is safe for concurrent use.
type Client struct {
	server *Server
	header http.Header
	// session gets a new access token for each request, so advancing the clock signs nobody out.
	session *principal.Patient
}

// WithHeader returns a client that also sends a header.
func (c *Client) WithHeader(name, value string) *Client {
	result := *c
	result.header = c.header.Clone()
	result.header.Set(name, value)
	return &result
}

// WithToken returns a client that sends exactly this bearer token.
func (c *Client) WithToken(token string) *Client {
	result := c.WithHeader("Authorization", "Bearer "+token)
	result.session = nil
	return result
}

// WithIP returns a client that appears to connect from address.
func (c *Client) WithIP(address string) *Client {
	return c.WithHeader("X-Forwarded-For", address)
}

// WithNewIdempotencyKey returns a client that sends one random Idempotency-Key with every request.
func (c *Client) WithNewIdempotencyKey() *Client {
	return c.WithHeader("Idempotency-Key", uuid.NewString())
}

// WithServer returns the same caller on another replica.
func (c *Client) WithServer(replica *Server) *Client {
	result := *c
	result.server = replica
	return &result
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response { return c.Send(http.MethodGet, path, nil) }

// Post sends a POST request.
func (c *Client) Post(path string, body any) *Response { return c.Send(http.MethodPost, path, body) }

// Put sends a PUT request.
func (c *Client) Put(path string, body any) *Response { return c.Send(http.MethodPut, path, body) }

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) *Response { return c.Send(http.MethodPatch, path, body) }

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response { return c.Send(http.MethodDelete, path, nil) }

// Send calls a path of the server, or an absolute URL such as a file link. A string or []byte body is
// sent unchanged, url.Values as a form, and anything else as JSON. A failure to send marks the test as
// failed and returns status 0, since only the test's own goroutine may stop it.
func (c *Client) Send(method, target string, body any) *Response {
	result := &Response{t: c.server.t}
	assert.NoError(c.server.t, c.exchange(method, target, body, result), "%s %s", method, target)
	return result
}

func (c *Client) exchange(method, target string, body any, result *Response) error {
	content, contentType, err := encodeBody(body)
	if err != nil {
		return err
	}
	if strings.HasPrefix(target, "/") {
		target = c.server.URL + target
	}
	request, err := http.NewRequest(method, target, bytes.NewReader(content))
	if err != nil {
		return err
	}
	request.Header = c.header.Clone()
	if body != nil && request.Header.Get("Content-Type") == "" {
		request.Header.Set("Content-Type", contentType)
	}
	if c.session != nil {
		token, err := c.server.App.Tokens.IssueAccessToken(*c.session)
		if err != nil {
			return err
		}
		request.Header.Set("Authorization", "Bearer "+token)
	}

	response, err := c.server.httpClient.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	result.Status, result.Header = response.StatusCode, response.Header
	if result.Body, err = io.ReadAll(response.Body); err != nil {
		return err
	}
	return validateResponse(request, result)
}

func encodeBody(body any) (content []byte, contentType string, err error) {
	switch typed := body.(type) {
	case nil:
	case []byte:
		content = typed
	case string:
		content = []byte(typed)
	case url.Values:
		return []byte(typed.Encode()), "application/x-www-form-urlencoded", nil
	default:
		content, err = json.Marshal(body)
	}
	return content, "application/json", err
}

// SendParallel starts requestCount requests at once, and returns how many got each status.
func SendParallel(requestCount int, send func(index int) *Response) map[int]int {
	statuses := make([]int, requestCount)
	start := make(chan struct{})
	var requests sync.WaitGroup
	for index := range requestCount {
		requests.Go(func() {
			<-start
			statuses[index] = send(index).Status
		})
	}
	close(start)
	requests.Wait()

	countsByStatus := map[int]int{}
	for _, status := range statuses {
		countsByStatus[status]++
	}
	return countsByStatus
}

// StartRequest calls send in a goroutine, and returns a function that waits for its response.
func StartRequest(send func() *Response) (getResponse func() *Response) {
	getResponse = sync.OnceValue(send)
	go getResponse()
	return getResponse
}
