package database

import (
	"context"
	"errors"
	"io"
	"slices"
	"sync"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
)

// Items with a special outcome. Any other succeeds at once.
const (
	blockedItem = -1
	invalidItem = -2
	outageItem  = -3
	panicItem   = -4
)

var errInvalidItem = errors.New("item is invalid")

// recorder is a Batcher that records its batches and the outcome of each item.
type recorder struct {
	*Batcher[int]
	unblock func()

	mutex      sync.Mutex
	batches    [][]int
	errsByItem map[int]error
}

func newRecorder(t *testing.T) *recorder {
	unblocked, unblock := context.WithCancel(t.Context())
	r := &recorder{unblock: unblock, errsByItem: map[int]error{}}
	r.Batcher = NewBatcher(func(ctx context.Context, items []int) error {
		r.mutex.Lock()
		r.batches = append(r.batches, items)
		r.mutex.Unlock()
		switch {
		case slices.Contains(items, blockedItem):
			<-unblocked.Done()
		case slices.Contains(items, panicItem):
			panic("item is panicItem")
		case slices.Contains(items, invalidItem):
			return errInvalidItem
		case slices.Contains(items, outageItem):
			return io.ErrUnexpectedEOF
		}
		return ctx.Err()
	})
	return r
}

// submitEach submits each item from its own goroutine, in order, without advancing the clock.
func (r *recorder) submitEach(ctx context.Context, items ...int) {
	for _, item := range items {
		go func() {
			err := r.Submit(ctx, item)
			r.mutex.Lock()
			defer r.mutex.Unlock()
			r.errsByItem[item] = err
		}()
		synctest.Wait()
	}
}

func (r *recorder) finishBlockedBatch() {
	r.unblock()
	synctest.Wait()
}

func TestBatcher_StartsAnItemAtOnceWhenIdle(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		r := newRecorder(t)

		r.submitEach(t.Context(), 1, 2)

		assert.Equal(t, [][]int{{1}, {2}}, r.batches)
	})
}

func TestBatcher_JoinsTheItemsThatArriveDuringABatch(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		r := newRecorder(t)
		r.submitEach(t.Context(), blockedItem, 1, 2, 3)

		r.finishBlockedBatch()

		assert.Equal(t, [][]int{{blockedItem}, {1, 2, 3}}, r.batches)
	})
}

func TestBatcher_StartsAFullBatchAtOnce(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		r := newRecorder(t)
		items := []int{1, 2, 3, 4, 5, 6, 7, 8}

		r.submitEach(t.Context(), blockedItem)
		r.submitEach(t.Context(), items...)

		assert.Equal(t, [][]int{{blockedItem}, items}, r.batches)
	})
}

func TestBatcher_StopsWaitingForABlockedBatch(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		r := newRecorder(t)
		r.submitEach(t.Context(), blockedItem)
		start := time.Now()

		assert.NoError(t, r.Submit(t.Context(), 1))

		assert.Equal(t, maxBatchDelay, time.Since(start))
	})
}

func TestBatcher_FailsOnlyTheItemThatCausesAnError(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		r := newRecorder(t)
		r.submitEach(t.Context(), blockedItem, 1, invalidItem, 2)

		r.finishBlockedBatch()

		assert.Equal(t, map[int]error{blockedItem: nil, 1: nil, invalidItem: errInvalidItem, 2: nil}, r.errsByItem)
	})
}

func TestBatcher_RepeatsNothingDuringAnOutage(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		r := newRecorder(t)
		r.submitEach(t.Context(), blockedItem, 1, outageItem)

		r.finishBlockedBatch()

		assert.Equal(t, [][]int{{blockedItem}, {1, outageItem}}, r.batches)
	})
}

func TestBatcher_CancelsOnlyTheCallerThatGivesUp(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		r := newRecorder(t)
		cancelled, cancel := context.WithCancel(t.Context())
		cancel()
		r.submitEach(t.Context(), blockedItem)
		r.submitEach(cancelled, 1)
		r.submitEach(t.Context(), 2)

		r.finishBlockedBatch()

		assert.Equal(t, map[int]error{blockedItem: nil, 1: context.Canceled, 2: nil}, r.errsByItem)
	})
}

func TestBatcher_EndsABatchAtItsEarliestDeadline(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		later, cancelLater := context.WithTimeout(t.Context(), 2*time.Second)
		defer cancelLater()
		expected, cancelExpected := context.WithTimeout(t.Context(), time.Second)
		defer cancelExpected()

		actual := findEarliestContext([]batchCall[int]{{ctx: t.Context()}, {ctx: later}, {ctx: expected}, {ctx: later}})

		assert.Same(t, expected, actual)
	})
}

func TestBatcher_ReportsAPanicAsAnError(t *testing.T) {
	err := newRecorder(t).Submit(t.Context(), panicItem)

	assert.ErrorContains(t, err, "panic: item is panicItem")
}
