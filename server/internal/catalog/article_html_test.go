package catalog

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func FuzzSanitizeArticleBody(f *testing.F) {
	f.Add(`<p>Agua <a href="https://example.com">simple</a></p>`)
	f.Add(`<svg><script>alert(1)</script></svg><a href="java&#09;script:alert(1)" onclick=x>Agua`)
	f.Add(`<math><mtext><table><mglyph><style><img src=x onerror=alert(1)>`)
	f.Fuzz(func(t *testing.T, body string) {
		actual, _ := sanitizeArticleBody("body", body)
		assert.NotRegexp(t, `(?i)<(script|style|img|iframe|svg)|<a href="[^hmt]|<\w+ [^h]`, actual)
	})
}
