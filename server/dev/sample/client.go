package sample

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"

	"aclara.mx/server/internal/api"
)

// Client calls the API with a fixed set of headers.
type Client struct {
	baseURL string
	header  http.Header
}

// StatusError is a response with a status other than 2xx.
type StatusError struct {
	Status int
	Body   []byte
}

func (e *StatusError) Error() string {
	return fmt.Sprintf("status %d: %s", e.Status, e.Body)
}

// NewClient returns a client without credentials.
func NewClient(baseURL string) *Client {
	return &Client{baseURL: baseURL, header: http.Header{"Content-Type": {"application/json"}}}
}

// WithHeader returns a copy that also sends a header.
func (c *Client) WithHeader(name, value string) *Client {
	header := c.header.Clone()
	header.Set(name, value)
	return &Client{baseURL: c.baseURL, header: header}
}

// WithLabKey returns a copy that calls as the lab.
func (c *Client) WithLabKey(key string) *Client {
	return c.WithHeader("X-API-Key", key)
}

// SignIn returns a copy that calls as the patient of email, whose account it creates if needed.
func (c *Client) SignIn(ctx context.Context, email string) (*Client, api.Patient, error) {
	var result api.SignInResult
	err := c.Call(ctx, http.MethodPost, "/dev/sessions", api.SignInCodeRequest{Email: email}, &result)
	return c.WithHeader("Authorization", "Bearer "+result.AccessToken), result.Patient, err
}

// Call sends body as JSON and decodes the response into result. Either may be nil. A status other
// than 2xx is a StatusError.
func (c *Client) Call(ctx context.Context, method, path string, body, result any) error {
	var content []byte
	if body != nil {
		var err error
		if content, err = json.Marshal(body); err != nil {
			return err
		}
	}
	response, err := sendRequest(ctx, method, c.baseURL+path, c.header, content)
	if err != nil || result == nil || len(response) == 0 {
		return err
	}
	return json.Unmarshal(response, result)
}

// UploadFile stores content through the lab feed and returns its key.
func (c *Client) UploadFile(ctx context.Context, contentType api.FileContentType, content []byte) (string, error) {
	var upload api.FileUpload
	input := api.FileUploadInput{ContentType: contentType, ByteCount: int64(len(content))}
	if err := c.Call(ctx, http.MethodPost, "/lab/files", input, &upload); err != nil {
		return "", err
	}
	header := http.Header{}
	for name, value := range upload.Headers {
		header.Set(name, value)
	}
	_, err := sendRequest(ctx, http.MethodPut, upload.URL, header, content)
	return upload.Key, err
}

func sendRequest(ctx context.Context, method, url string, header http.Header, content []byte) ([]byte, error) {
	request, err := http.NewRequestWithContext(ctx, method, url, bytes.NewReader(content))
	if err != nil {
		return nil, err
	}
	request.Header = header.Clone()
	response, err := HTTPClient.Do(request)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	if err == nil && response.StatusCode >= http.StatusMultipleChoices {
		err = fmt.Errorf("%s %s: %w", method, request.URL.Path, &StatusError{Status: response.StatusCode, Body: body})
	}
	return body, err
}
