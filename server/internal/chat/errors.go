package chat

import (
	"errors"
	"net/http"

	"tidewire/server/internal/api/chatapi"
	"tidewire/server/internal/platform/problem"
)

// The problems of this package.
var (
	ErrMessageTooLong = problem.New(http.StatusUnprocessableEntity, chatapi.ChatErrorCodeMessageTooLong, "body exceeds maxLength characters").
				WithParameter("maxLength", maxBodyLength)
	ErrGroupFull = problem.New(http.StatusConflict, chatapi.ChatErrorCodeGroupFull, "group would exceed maxMemberCount").
			WithParameter("maxMemberCount", maxMemberCount)

	ErrMessageNotEditable   = problem.New(http.StatusConflict, chatapi.ChatErrorCodeMessageNotEditable, "message's sender, kind or state forbids the change")
	ErrSelfChat             = problem.New(http.StatusUnprocessableEntity, chatapi.ChatErrorCodeSelfChat, "userId is the caller")
	ErrGroupOwnerRequired   = problem.New(http.StatusForbidden, chatapi.ChatErrorCodeGroupOwnerRequired, "caller is not the group's owner")
	ErrUserBlocked          = problem.New(http.StatusConflict, chatapi.ChatErrorCodeUserBlocked, "caller has blocked the user")
	ErrRecipientUnavailable = problem.New(http.StatusForbidden, chatapi.ChatErrorCodeRecipientUnavailable, "user cannot be contacted by the caller")

	errChatNotFound    = problem.ErrNotFound.WithDetail("chat does not exist or the caller is not a member")
	errMessageNotFound = problem.ErrNotFound.WithDetail("message does not exist in the chat")
)

// IsBlockError reports whether err was caused by a block in either direction.
func IsBlockError(err error) bool {
	return errors.Is(err, ErrUserBlocked) || errors.Is(err, ErrRecipientUnavailable)
}
