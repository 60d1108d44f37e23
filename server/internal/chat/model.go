package chat

import (
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/api/chatapi"
)

const (
	maxBodyLength  = 4000
	maxMemberCount = 256
)

// Membership describes a chat to one of its members.
type Membership struct {
	Kind      chatapi.ChatKind
	MemberIDs []uuid.UUID
}

// memberChat is a chat joined with the row of one member.
type memberChat struct {
	ID            uuid.UUID
	Kind          chatapi.ChatKind
	Title         string
	PhotoFileID   *uuid.UUID
	MemberIDs     idList `gorm:"column:member_ids;type:uuid[]"`
	LastSequence  int64
	Revision      int64
	LastMessageAt *time.Time

	UserID        uuid.UUID
	Role          chatapi.ChatRole
	FirstSequence int64
	ReadSequence  int64
	IsMuted       bool
	IsAccepted    bool

	// Only store.buildOverviewQuery selects these.
	UnreadCount      int
	PeerReadSequence int64
	IsPeerBlocked    bool
}

func (c memberChat) isDirect() bool {
	return c.Kind == chatapi.ChatKindDirect
}

func (c memberChat) listOtherMemberIDs() []uuid.UUID {
	return excludeIDs(c.MemberIDs, c.UserID)
}

// getPeerID returns the other user of a direct chat, and uuid.Nil for a group.
func (c memberChat) getPeerID() uuid.UUID {
	if !c.isDirect() {
		return uuid.Nil
	}
	return c.listOtherMemberIDs()[0]
}

type member struct {
	UserID uuid.UUID
	Role   chatapi.ChatRole
}

type message struct {
	ID              uuid.UUID
	ChatID          uuid.UUID
	Sequence        int64
	Revision        int64
	SenderID        uuid.UUID
	Kind            chatapi.MessageKind
	Body            string
	SearchText      string
	Payload         []byte
	SubjectID       *uuid.UUID
	ReplyToSequence *int64
	SentAt          time.Time
	EditedAt        *time.Time
	DeletedAt       *time.Time
}

// groupEvent is the payload of a system message. It holds IDs, so that names stay current.
type groupEvent struct {
	Type        chatapi.GroupEventType `json:"type"`
	Title       string                 `json:"title,omitempty"`
	TargetCount int                    `json:"targetCount,omitempty"`
	TargetIDs   []uuid.UUID            `json:"targetIds,omitempty"`
}

// idList scans a uuid[] column, which database/sql delivers as "{id,id}".
type idList []uuid.UUID

// Scan implements sql.Scanner.
func (l *idList) Scan(source any) error {
	text, isText := source.(string)
	if !isText {
		return fmt.Errorf("scan uuid[]: source type=%T is not string", source)
	}
	*l = make(idList, 0, strings.Count(text, ",")+1)
	for element := range strings.FieldsFuncSeq(text, isArraySyntax) {
		id, err := uuid.Parse(element)
		if err != nil {
			return fmt.Errorf("scan uuid[] element=%q: %w", element, err)
		}
		*l = append(*l, id)
	}
	return nil
}

func isArraySyntax(character rune) bool {
	return character == '{' || character == ',' || character == '}'
}

func excludeIDs(ids []uuid.UUID, excludedIDs ...uuid.UUID) []uuid.UUID {
	return slices.DeleteFunc(slices.Clone(ids), func(id uuid.UUID) bool { return slices.Contains(excludedIDs, id) })
}

// removeDuplicateIDs keeps the first occurrence of each ID.
func removeDuplicateIDs(ids []uuid.UUID) []uuid.UUID {
	isSeen := make(map[uuid.UUID]bool, len(ids))
	uniqueIDs := make([]uuid.UUID, 0, len(ids))
	for _, id := range ids {
		if !isSeen[id] {
			isSeen[id] = true
			uniqueIDs = append(uniqueIDs, id)
		}
	}
	return uniqueIDs
}
