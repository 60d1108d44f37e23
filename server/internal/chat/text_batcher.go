package chat

import (
	"context"
	"slices"
	"sync"
	"time"

	"tidewire/server/internal/platform/sliceutil"
)

const (
	maxBatchSize        = 64
	maxBatchWorkerCount = 4
	batchTimeout        = 5 * time.Second
)

// textBatcher stores concurrent text messages with one statement and one commit. It never waits for
// a batch to fill: drafts queue only while every worker is busy.
type textBatcher struct {
	store store

	mutex       sync.Mutex
	queue       []*queuedDraft
	workerCount int
}

type queuedDraft struct {
	message
	// result receives the committed message. It is closed empty if the batch did not store it.
	result chan appendedMessage
}

// tryAppend reports false if draft was rejected, its chat was locked, or the batch failed. The
// caller then appends it alone, which waits for the lock and yields the draft's own error.
func (b *textBatcher) tryAppend(ctx context.Context, draft message) (appendedMessage, bool) {
	queued := &queuedDraft{message: draft, result: make(chan appendedMessage, 1)}
	b.enqueueDraft(queued)
	select {
	case appended, isStored := <-queued.result:
		return appended, isStored
	case <-ctx.Done():
		b.removeDraft(queued)
		return appendedMessage{}, false
	}
}

func (b *textBatcher) enqueueDraft(queued *queuedDraft) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.queue = append(b.queue, queued)
	if b.workerCount < maxBatchWorkerCount {
		b.workerCount++
		go b.runWorker()
	}
}

func (b *textBatcher) removeDraft(queued *queuedDraft) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.queue = slices.DeleteFunc(b.queue, func(other *queuedDraft) bool { return other == queued })
}

func (b *textBatcher) runWorker() {
	for batch := b.takeBatch(); len(batch) > 0; batch = b.takeBatch() {
		b.storeBatch(batch)
	}
}

// takeBatch removes the oldest drafts that share no chat and no ID. If there are none, the worker
// must return.
func (b *textBatcher) takeBatch() (batch []*queuedDraft) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	var remaining []*queuedDraft
	for _, queued := range b.queue {
		isConflict := func(other *queuedDraft) bool { return other.ChatID == queued.ChatID || other.ID == queued.ID }
		if len(batch) == maxBatchSize || slices.ContainsFunc(batch, isConflict) {
			remaining = append(remaining, queued)
		} else {
			batch = append(batch, queued)
		}
	}
	b.queue = remaining
	if len(batch) == 0 {
		b.workerCount--
	}
	return batch
}

func (b *textBatcher) storeBatch(batch []*queuedDraft) {
	ctx, cancel := context.WithTimeout(context.Background(), batchTimeout)
	defer cancel()
	drafts := sliceutil.Map(batch, func(queued *queuedDraft) message { return queued.message })
	// An error, such as one repeated message ID, recurs for the sender that it concerns.
	appendedByID, _ := b.store.appendTexts(ctx, drafts)
	for _, queued := range batch {
		if appended, isStored := appendedByID[queued.ID]; isStored {
			queued.result <- appended
		}
		close(queued.result)
	}
}
