package database

import (
	"context"
	"sync"
	"time"
)

const (
	// maxBatchSize bounds how many items wait for one connection when the disk or the network is slow.
	maxBatchSize = 8
	// batchTimeout replaces the callers' deadlines, so that one caller's cancellation fails no other.
	batchTimeout = 8 * time.Second
)

// Batcher processes the items of concurrent callers together, so that they share round trips and
// commits. An item starts at once if no batch is running, and otherwise when one ends or its own is
// full. Nothing is cached: an item's batch always starts after its submission.
type Batcher[Item any] struct {
	process func(ctx context.Context, items []Item) error

	mutex        sync.Mutex
	waitingCalls []batchCall[Item]
	runningCount int
}

type batchCall[Item any] struct {
	ctx  context.Context
	item Item
	done chan error
}

// NewBatcher returns a Batcher. After an error, process may receive the same items again, one by one.
func NewBatcher[Item any](process func(ctx context.Context, items []Item) error) *Batcher[Item] {
	return &Batcher[Item]{process: process}
}

// Submit waits until item is processed. If ctx ends first, item is still processed later.
func (b *Batcher[Item]) Submit(ctx context.Context, item Item) error {
	call := batchCall[Item]{ctx: ctx, item: item, done: make(chan error, 1)}
	b.mutex.Lock()
	b.waitingCalls = append(b.waitingCalls, call)
	if b.runningCount == 0 || len(b.waitingCalls) == maxBatchSize {
		b.runningCount++
		go b.runBatches(b.waitingCalls)
		b.waitingCalls = nil
	}
	b.mutex.Unlock()

	select {
	case err := <-call.done:
		return err
	case <-ctx.Done():
		return ctx.Err()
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
	items := make([]Item, len(calls))
	for index, call := range calls {
		items[index] = call.item
	}
	ctx, cancel := context.WithTimeout(context.WithoutCancel(calls[0].ctx), batchTimeout)
	defer cancel()
	err := b.process(ctx, items)

	for index, call := range calls {
		if err != nil && len(calls) > 1 && !IsTransient(err) {
			// One item may be the cause, and must fail only its own call.
			b.runBatch(calls[index : index+1])
		} else {
			call.done <- err
		}
	}
}
