// Package pagination implements keyset pagination with opaque cursors.
package pagination

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/platform/problem"
)

const defaultLimit = 30

// TimeKey is the sort key of a list ordered by a timestamp and an ID.
type TimeKey struct {
	Time time.Time `json:"time"`
	ID   uuid.UUID `json:"id"`
}

// Request selects up to Limit items that follow the sort key After, which is nil on the first page.
type Request[Key any] struct {
	After *Key
	Limit int
}

// Page is one page of a list. Items is never nil, and NextCursor is nil on the last page.
type Page[Item any] struct {
	Items      []Item
	NextCursor *string
}

// ParseRequest converts the contract's Cursor and Limit parameters.
func ParseRequest[Key any](cursor *string, limit *int) (Request[Key], error) {
	request := Request[Key]{Limit: defaultLimit}
	if limit != nil {
		request.Limit = *limit
	}
	if cursor == nil || *cursor == "" {
		return request, nil
	}
	encodedKey, err := base64.RawURLEncoding.DecodeString(*cursor)
	if err != nil || json.Unmarshal(encodedKey, &request.After) != nil {
		return request, problem.ErrInvalidRequest.WithDetail("cursor is malformed")
	}
	return request, nil
}

// GetFetchLimit returns the query's LIMIT. The extra row shows whether another page follows.
func (r Request[Key]) GetFetchLimit() int {
	return r.Limit + 1
}

// BuildPage turns rows that were queried with GetFetchLimit into a page.
func BuildPage[Item, Key any](request Request[Key], rows []Item, getKey func(Item) Key) (Page[Item], error) {
	if len(rows) <= request.Limit {
		return Page[Item]{Items: append([]Item{}, rows...)}, nil
	}
	encodedKey, err := json.Marshal(getKey(rows[request.Limit-1]))
	if err != nil {
		return Page[Item]{}, fmt.Errorf("encode cursor: %w", err)
	}
	cursor := base64.RawURLEncoding.EncodeToString(encodedKey)
	return Page[Item]{Items: rows[:request.Limit], NextCursor: &cursor}, nil
}
