package ratelimit

import (
	"hash/maphash"
	"net/netip"
	"slices"
	"sync"
	"time"

	"github.com/gofiber/fiber/v3"

	"aclara.mx/server/internal/api"
	"aclara.mx/server/internal/principal"
	"aclara.mx/server/internal/problem"
)

// The request limits of one replica. A token may open a series of 200 images twice in a window, and
// a carrier puts many phones behind one address.
const (
	RequestWindow         = 10 * time.Second
	MaxRequestsPerToken   = 500
	MaxRequestsPerNetwork = 3000
)

// maxCountedSubjects ends a window early, which bounds its memory.
const maxCountedSubjects = 100_000

// LimitRequests returns middleware that limits the request rate of each network and each bearer
// token, outside exemptNetworks. It counts in memory, so a refusal costs no query.
func LimitRequests(exemptNetworks []netip.Prefix, now func() time.Time) fiber.Handler {
	seed := maphash.MakeSeed()
	networks := &windowCounter[netip.Prefix]{limit: MaxRequestsPerNetwork}
	tokens := &windowCounter[uint64]{limit: MaxRequestsPerToken}
	return func(c fiber.Ctx) error {
		network, isLimited := findLimitedNetwork(principal.GetClientIP(c.Context()), exemptNetworks)
		if !isLimited {
			return c.Next()
		}
		// The token comes first, so that one looping client does not use up its network's limit.
		if header := c.Request().Header.Peek(fiber.HeaderAuthorization); len(header) > 0 {
			if err := tokens.consume(maphash.Bytes(seed, header), now()); err != nil {
				return err
			}
		}
		if err := networks.consume(network, now()); err != nil {
			return err
		}
		return c.Next()
	}
}

// findLimitedNetwork returns the range of addresses that counts as one caller.
func findLimitedNetwork(address netip.Addr, exemptNetworks []netip.Prefix) (network netip.Prefix, isLimited bool) {
	if slices.ContainsFunc(exemptNetworks, func(exempt netip.Prefix) bool { return exempt.Contains(address) }) {
		return netip.Prefix{}, false
	}
	return netip.PrefixFrom(address, min(address.BitLen(), ipv6SubscriberBits)).Masked(), true
}

// windowCounter counts requests per subject in fixed windows that all subjects share.
type windowCounter[Subject comparable] struct {
	limit int

	mutex        sync.Mutex
	windowEndsAt time.Time
	counts       map[Subject]int
}

func (w *windowCounter[Subject]) consume(subject Subject, now time.Time) error {
	w.mutex.Lock()
	defer w.mutex.Unlock()
	if !now.Before(w.windowEndsAt) || len(w.counts) >= maxCountedSubjects {
		w.windowEndsAt, w.counts = now.Add(RequestWindow), map[Subject]int{}
	}
	if w.counts[subject] >= w.limit {
		return problem.TooManyRequests(api.ErrorCodeRateLimited, w.windowEndsAt.Sub(now))
	}
	w.counts[subject]++
	return nil
}
