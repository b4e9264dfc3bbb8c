package database

import (
	"context"
	"fmt"
	"runtime/debug"
	"sync"
	"time"
)

const (
	// maxBatchSize bounds how many items wait for one connection when the disk or the network is slow.
	maxBatchSize = 8
	// maxBatchDelay bounds how long items wait behind a batch that is blocked by a lock or a dead connection.
	maxBatchDelay = 20 * time.Millisecond
)

// Batcher processes the items of concurrent callers together, so that they share round trips and
// commits. An item starts at once if no batch is running. Otherwise it waits until one ends, its own
// is full, or maxBatchDelay passes. Nothing is cached: an item's batch starts after its submission.
type Batcher[Item any] struct {
	process func(ctx context.Context, items []Item) error

	mutex        sync.Mutex
	waitingCalls []batchCall[Item]
	runningCount int
	delayTimer   *time.Timer
}

type batchCall[Item any] struct {
	ctx  context.Context
	item Item
	done chan error
}

// NewBatcher returns a Batcher. After an error, process may receive the same items again, one by one.
func NewBatcher[Item any](process func(ctx context.Context, items []Item) error) *Batcher[Item] {
	b := &Batcher[Item]{process: process}
	b.delayTimer = time.AfterFunc(maxBatchDelay, func() {
		b.mutex.Lock()
		defer b.mutex.Unlock()
		b.startWaitingCalls()
	})
	return b
}

// Submit waits until item is processed or ctx ends. No batch works on item past ctx's deadline.
func (b *Batcher[Item]) Submit(ctx context.Context, item Item) error {
	call := batchCall[Item]{ctx: ctx, item: item, done: make(chan error, 1)}
	b.mutex.Lock()
	b.waitingCalls = append(b.waitingCalls, call)
	if b.runningCount == 0 || len(b.waitingCalls) == maxBatchSize {
		b.startWaitingCalls()
	} else if len(b.waitingCalls) == 1 {
		b.delayTimer.Reset(maxBatchDelay)
	}
	b.mutex.Unlock()

	select {
	case err := <-call.done:
		return err
	case <-ctx.Done():
		return ctx.Err()
	}
}

// startWaitingCalls must be called with mutex held.
func (b *Batcher[Item]) startWaitingCalls() {
	if len(b.waitingCalls) > 0 {
		b.runningCount++
		go b.runBatches(b.waitingCalls)
		b.waitingCalls = nil
	}
}

// runBatches runs calls, and then those that arrived meanwhile, until none is waiting.
func (b *Batcher[Item]) runBatches(calls []batchCall[Item]) {
	for len(calls) > 0 {
		b.runBatch(calls)

		b.mutex.Lock()
		calls, b.waitingCalls = b.waitingCalls, nil
		if len(calls) == 0 {
			b.runningCount--
		}
		b.mutex.Unlock()
	}
}

func (b *Batcher[Item]) runBatch(calls []batchCall[Item]) {
	ctx := findEarliestContext(calls)
	err := b.processCalls(ctx, calls)

	isOutage := IsTransient(err) && ctx.Err() == nil
	if err != nil && !isOutage && len(calls) > 1 {
		// One call's item or deadline may be the cause, and must fail only that call.
		for index := range calls {
			b.runBatch(calls[index : index+1])
		}
		return
	}
	for _, call := range calls {
		call.done <- err
	}
}

// processCalls turns a panic into an error, as the HTTP server does in a request's own goroutine.
func (b *Batcher[Item]) processCalls(ctx context.Context, calls []batchCall[Item]) (err error) {
	defer func() {
		if value := recover(); value != nil {
			err = fmt.Errorf("panic: %v\n%s", value, debug.Stack())
		}
	}()
	items := make([]Item, len(calls))
	for index, call := range calls {
		items[index] = call.item
	}
	return b.process(ctx, items)
}

// findEarliestContext returns the context with the first deadline, so that no write commits after
// its caller has been told that it timed out.
func findEarliestContext[Item any](calls []batchCall[Item]) context.Context {
	earliest := calls[0].ctx
	for _, call := range calls {
		deadline, hasDeadline := call.ctx.Deadline()
		earliestDeadline, hasEarliestDeadline := earliest.Deadline()
		if hasDeadline && (!hasEarliestDeadline || deadline.Before(earliestDeadline)) {
			earliest = call.ctx
		}
	}
	return earliest
}
