package catalog

import (
	"strings"
	"unicode/utf8"

	"github.com/microcosm-cc/bluemonday"
	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"

	"aclara.mx/server/internal/problem"
)

// maxArticleBodyLength is the API's limit, which escaping can push a valid request past.
const maxArticleBodyLength = 100_000

var (
	articlePolicy  = newArticlePolicy()
	textOnlyPolicy = bluemonday.StrictPolicy()
)

// newArticlePolicy allows no image, since a remote one would tell a third party who read the article.
func newArticlePolicy() *bluemonday.Policy {
	policy := bluemonday.NewPolicy()
	policy.AllowElements(
		"p", "div", "br", "h1", "h2", "h3", "h4", "h5", "h6", "ul", "ol", "li", "blockquote",
		"strong", "b", "em", "i", "sub", "sup", "table", "thead", "tbody", "tr", "th", "td",
	)
	policy.AllowAttrs("href").OnElements("a")
	policy.AllowURLSchemes("https", "mailto", "tel")
	return policy
}

// sanitizeArticleBody returns allowed elements only. It parses body first because the sanitizer
// leaves unclosed elements open, and the parser also bounds their depth.
func sanitizeArticleBody(field, body string) (string, error) {
	container := &html.Node{Type: html.ElementNode, Data: "div", DataAtom: atom.Div}
	nodes, err := html.ParseFragment(strings.NewReader(body), container)
	if err != nil {
		return "", problem.Invalid(field, "must be HTML that can be parsed: %v", err)
	}
	var balanced strings.Builder
	for _, node := range nodes {
		if err := html.Render(&balanced, node); err != nil {
			return "", problem.Invalid(field, "must be HTML that can be serialized: %v", err)
		}
	}
	sanitized := strings.TrimSpace(articlePolicy.Sanitize(balanced.String()))
	if strings.TrimSpace(textOnlyPolicy.Sanitize(sanitized)) == "" {
		return "", problem.Invalid(field, "must contain text after sanitizing")
	}
	if utf8.RuneCountInString(sanitized) > maxArticleBodyLength {
		return "", problem.Invalid(field, "must have at most %d characters after sanitizing", maxArticleBodyLength)
	}
	return sanitized, nil
}
