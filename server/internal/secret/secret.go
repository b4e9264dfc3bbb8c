// Package secret generates and hashes 6-digit codes.
package secret

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"math/big"
	"runtime"
	"strings"

	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/semaphore"

	"aclara.mx/server/internal/problem"
)

const codeCount = 1_000_000

// GenerateCode returns 6 uniformly random digits.
func GenerateCode() string {
	// rand.Reader never fails.
	number, _ := rand.Int(rand.Reader, big.NewInt(codeCount))
	return fmt.Sprintf("%06d", number)
}

// Hasher hashes codes with HMAC and then bcrypt. A million candidates are too few for bcrypt alone:
// without the server's key, a leaked hash would be reversed within a day.
type Hasher struct {
	currentKeyID string
	keysByID     map[string]string
	cost         int
	dummyHash    string
	workers      *semaphore.Weighted
}

// NewHasher hashes with keys[0] at the given bcrypt cost, and verifies hashes made with any of keys.
func NewHasher(keys []string, cost int) *Hasher {
	hasher := &Hasher{
		currentKeyID: getKeyID(keys[0]),
		keysByID:     make(map[string]string, len(keys)),
		cost:         cost,
		// A well-formed bcrypt hash costs a full comparison, and this one is the hash of nothing.
		dummyHash: fmt.Sprintf("$2a$%02d$%s", cost, strings.Repeat("A", 53)),
		// Half of the processors stay free for other requests during a flood of guesses.
		workers: semaphore.NewWeighted(int64(max(1, runtime.GOMAXPROCS(0)/2))),
	}
	for _, key := range keys {
		hasher.keysByID[getKeyID(key)] = key
	}
	return hasher
}

// Hash returns "<key ID>:<bcrypt hash>". It takes about 65 ms, so call it outside a transaction.
func (h *Hasher) Hash(ctx context.Context, code string) (string, error) {
	if err := h.workers.Acquire(ctx, 1); err != nil {
		return "", problem.Unavailable("code hashing", err)
	}
	defer h.workers.Release(1)

	hash, err := bcrypt.GenerateFromPassword(signCode(h.keysByID[h.currentKeyID], code), h.cost)
	if err != nil {
		return "", fmt.Errorf("hash code: %w", err)
	}
	return h.currentKeyID + ":" + string(hash), nil
}

// Matches reports whether hash was made from code. An empty hash matches nothing and takes as long
// as a real one, so the response time does not reveal whether a record exists.
func (h *Hasher) Matches(ctx context.Context, hash, code string) (bool, error) {
	if err := h.workers.Acquire(ctx, 1); err != nil {
		return false, problem.Unavailable("code hashing", err)
	}
	defer h.workers.Release(1)

	keyID, bcryptHash, _ := strings.Cut(hash, ":")
	key, isKnownKey := h.keysByID[keyID]
	if !isKnownKey {
		bcryptHash = h.dummyHash
	}
	err := bcrypt.CompareHashAndPassword([]byte(bcryptHash), signCode(key, code))
	if err != nil && !errors.Is(err, bcrypt.ErrMismatchedHashAndPassword) {
		return false, fmt.Errorf("compare code: %w", err)
	}
	return err == nil && isKnownKey, nil
}

// Sign returns the HMAC-SHA256 of message.
func Sign(key, message string) []byte {
	mac := hmac.New(sha256.New, []byte(key))
	mac.Write([]byte(message))
	return mac.Sum(nil)
}

func signCode(key, code string) []byte {
	return hex.AppendEncode(nil, Sign(key, "code:"+code))
}

func getKeyID(key string) string {
	return hex.EncodeToString(Sign(key, "key-id")[:4])
}
