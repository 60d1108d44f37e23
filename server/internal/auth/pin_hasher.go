package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/alexedwards/argon2id"
	"golang.org/x/sync/semaphore"

	"tidewire/server/internal/platform/problem"
)

const hashQueueTimeout = 5 * time.Second

// PINHash is an encoded Argon2id hash.
type PINHash string

type pinHasher struct {
	pepper     []byte
	parameters *argon2id.Params
	slots      *semaphore.Weighted
}

func newPINHasher(config Config) *pinHasher {
	return &pinHasher{
		pepper: []byte(config.PINPepper),
		parameters: &argon2id.Params{
			Memory:      config.PINHashMemoryKiB,
			Iterations:  config.PINHashIterationCount,
			Parallelism: 1,
			SaltLength:  16,
			KeyLength:   32,
		},
		slots: semaphore.NewWeighted(config.PINHashConcurrency),
	}
}

// acquireSlot bounds the memory and CPU of hashing. Callers take the slot before a database
// connection, so that queued PIN checks cannot exhaust the pool.
func (h *pinHasher) acquireSlot(ctx context.Context) (release func(), err error) {
	ctx, cancel := context.WithTimeout(ctx, hashQueueTimeout)
	defer cancel()
	if err := h.slots.Acquire(ctx, 1); err != nil {
		return nil, problem.ErrServiceUnavailable.WithDetail("no PIN hashing slot became free within %s", hashQueueTimeout)
	}
	return func() { h.slots.Release(1) }, nil
}

func (h *pinHasher) createHash(pin string) (PINHash, error) {
	hash, err := argon2id.CreateHash(string(computeHMAC(h.pepper, pin)), h.parameters)
	if err != nil {
		return "", fmt.Errorf("create PIN hash: %w", err)
	}
	return PINHash(hash), nil
}

func (h *pinHasher) compareHash(pin string, hash PINHash) (bool, error) {
	isMatch, err := argon2id.ComparePasswordAndHash(string(computeHMAC(h.pepper, pin)), string(hash))
	if err != nil {
		return false, fmt.Errorf("compare PIN hash: %w", err)
	}
	return isMatch, nil
}
