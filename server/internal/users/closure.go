package users

import (
	"context"
	"crypto/sha256"
	"slices"
)

// What other users see of every closed account.
const (
	closedDisplayName = "Closed account"
	closedHandle      = "closed"
)

// reservedHandles could be used to impersonate the operator or a closed account.
var reservedHandles = []string{"admin", "assistant", closedHandle, "security", "staff", "support", "tidewire"}

// AnonymizeUser erases the profile and retires the handle. Afterwards only GetSummary and
// GetSummaries find the user, and the phone number and e-mail address can register again.
func (s *Service) AnonymizeUser(ctx context.Context, user User) error {
	return s.store.anonymizeUser(ctx, user.ID, hashHandle(user.Handle), s.clock.Now())
}

func (s *Service) isHandleReserved(ctx context.Context, handle string) (bool, error) {
	if slices.Contains(reservedHandles, handle) {
		return true, nil
	}
	return s.store.isHandleRetired(ctx, hashHandle(handle))
}

func hashHandle(handle string) []byte {
	hash := sha256.Sum256([]byte(handle))
	return hash[:]
}
