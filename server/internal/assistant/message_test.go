package assistant_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/assistantapi"
	"tidewire/server/internal/apptest"
)

func saveMessage(user *apptest.User, messageID uuid.UUID, question string) {
	input := assistantapi.AssistantMessageInput{Question: question, Answer: assistantapi.AssistantAnswer{Text: "Answer"}}
	user.Put("/assistant/messages/"+messageID.String(), input).RequireStatus(http.StatusNoContent)
}

func TestSaveAssistantMessage_StoresRepeatOncePerUser(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	maya, leo, messageID := server.CreateUser("Maya"), server.CreateUser("Leo"), uuid.New()

	saveMessage(leo, messageID, "Leo's question")
	saveMessage(maya, messageID, "My balance")
	saveMessage(maya, messageID, "My balance")

	messages := maya.GetAssistantMessages().Items
	require.Len(t, messages, 1)
	require.Equal(t, "My balance", *messages[0].Question)
}

func TestSaveAssistantMessage_RejectsLinkOutsideTheApp(t *testing.T) {
	t.Parallel()
	answer := assistantapi.AssistantAnswer{Text: "Answer", Link: &assistantapi.AssistantLink{Route: "//localhost"}}

	apptest.NewServer(t).CreateUser("Maya").
		Put("/assistant/messages/"+uuid.NewString(), assistantapi.AssistantMessageInput{Question: "Question", Answer: answer}).
		RequireProblem("invalid_request")
}

func TestListAssistantMessages_PagesNewestFirst(t *testing.T) {
	t.Parallel()
	maya := apptest.NewServer(t).CreateUser("Maya")
	saveMessage(maya, uuid.New(), "Older")
	saveMessage(maya, uuid.New(), "Newer")

	first := apptest.DecodeBody[assistantapi.AssistantMessagePage](maya.Get("/assistant/messages?limit=1"))
	second := apptest.DecodeBody[assistantapi.AssistantMessagePage](maya.Get("/assistant/messages?limit=1&cursor=" + *first.NextCursor))

	require.Equal(t, []string{"Newer", "Older"}, []string{*first.Items[0].Question, *second.Items[0].Question})
	require.Nil(t, second.NextCursor)
}

func TestMarkAssistantMessagesRead_LeavesLaterMessagesUnread(t *testing.T) {
	t.Parallel()
	maya := apptest.NewServer(t).CreateUser("Maya")
	maya.CreateFact(apptest.NewFactInput("bill_due", "Rent", "2027-01-09"))
	marker := assistantapi.AssistantReadMarker{Sequence: maya.GetAssistantMessages().Items[0].Sequence}
	maya.CreateFact(apptest.NewFactInput("bill_due", "Water", "2027-01-09"))

	maya.Put("/assistant/read-marker", marker).RequireStatus(http.StatusNoContent)

	require.Equal(t, 1, maya.GetAssistantMessages().UnreadCount)
}
