package secret_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"aclara.mx/server/internal/secret"
)

const code = "012345"

func hashCode(t *testing.T, key string) string {
	hash, err := secret.NewHasher([]string{key}, bcrypt.MinCost).Hash(t.Context(), code)
	require.NoError(t, err)
	return hash
}

func isMatch(t *testing.T, hash, code string, keys ...string) bool {
	matches, err := secret.NewHasher(keys, bcrypt.MinCost).Matches(t.Context(), hash, code)
	require.NoError(t, err)
	return matches
}

func TestMatches_AcceptsOnlyTheHashedCode(t *testing.T) {
	hash := hashCode(t, "key")

	assert.True(t, isMatch(t, hash, code, "key"))
	assert.False(t, isMatch(t, hash, "012346", "key"))
}

func TestMatches_AcceptsAnOldHashWhileItsKeyIsListed(t *testing.T) {
	hash := hashCode(t, "old")

	assert.True(t, isMatch(t, hash, code, "new", "old"))
	assert.False(t, isMatch(t, hash, code, "new"))
}

// A malformed dummy hash would fail before bcrypt's slow step, and isMatch would report that error.
func TestMatches_RunsAFullComparisonForAnEmptyHash(t *testing.T) {
	assert.False(t, isMatch(t, "", code, "key"))
}

func TestGenerateCode_KeepsLeadingZeros(t *testing.T) {
	for range 200 {
		assert.Regexp(t, `^[0-9]{6}$`, secret.GenerateCode())
	}
}
