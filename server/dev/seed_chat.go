package main

import (
	"context"
	"fmt"
	"math"
	"strings"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/api/chatapi"
	"tidewire/server/internal/platform/pagination"
	"tidewire/server/internal/realtime"
)

const sampleGroupAge = 60 * day

// samplePDF is a document of one blank page.
const samplePDF = `%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 595 842]>> endobj
trailer <</Root 1 0 R>>
%%EOF
`

// sampleGroups maps a title to its members' handles, the owner first.
var sampleGroups = map[string][]string{
	"Santos family": {"maya", "rosa", "leo"},
	"Flat 3B":       {"leo", "maya", "aiko", "omar"},
}

// sampleMessage is a document if text ends in ".pdf".
type sampleMessage struct {
	age          time.Duration
	senderHandle string
	// destination is a handle or a group's title.
	destination string
	text        string
}

var readSampleMessages = []sampleMessage{
	{4*day + 95*time.Minute, "omar", "maya", "Here is the contract for this year. Have a look when you can."},
	{4*day + 94*time.Minute, "omar", "maya", "Contract-2027.pdf"},
	{3*day + 200*time.Minute, "leo", "Flat 3B", "The electricity bill came today"},
	{3*day + 185*time.Minute, "aiko", "Flat 3B", "Whose turn is it?"},
	{3*day + 140*time.Minute, "maya", "Flat 3B", "Electricity is paid"},
	{day + 110*time.Minute, "maya", "Santos family", "Mum, I’ve sent this month’s money"},
	{10 * time.Minute, "leo", "maya", "Paid! I booked the train for both of us"},
	{8 * time.Minute, "leo", "maya", "Tickets-Lisbon.pdf"},
	{6 * time.Minute, "maya", "leo", "Perfect, what do I owe you?"},
}

var unreadSampleMessages = []sampleMessage{
	{35 * time.Minute, "rosa", "Santos family", "Good evening from Manila ☀️"},
	{33 * time.Minute, "rosa", "Santos family", "It arrived, thank you!"},
}

// chatSeed holds the IDs that the steps of the seed share.
type chatSeed struct {
	*devServer
	userIDs  map[string]uuid.UUID
	groupIDs map[string]uuid.UUID
}

func (s *devServer) seedChat(ctx context.Context) error {
	seed := chatSeed{devServer: s, userIDs: map[string]uuid.UUID{}, groupIDs: map[string]uuid.UUID{}}
	if err := s.runInPast(ctx, sampleGroupAge, seed.createGroups); err != nil {
		return err
	}
	if err := seed.sendMessages(ctx, readSampleMessages); err != nil {
		return err
	}
	for _, userID := range seed.userIDs {
		if err := seed.readAndAcceptChats(ctx, userID); err != nil {
			return err
		}
	}
	return seed.sendMessages(ctx, unreadSampleMessages)
}

func (s chatSeed) createGroups(ctx context.Context) error {
	for title, handles := range sampleGroups {
		request := chatapi.GroupChatRequest{ID: uuid.New(), Title: title}
		for _, handle := range handles {
			user, err := s.app.Users.GetUserByHandle(ctx, handle)
			if err != nil {
				return err
			}
			s.userIDs[handle] = user.ID
			request.UserIds = append(request.UserIds, user.ID)
		}
		s.groupIDs[title] = request.ID
		if err := s.app.Chat.CreateGroup(ctx, request.UserIds[0], request); err != nil {
			return fmt.Errorf("create sample group title=%q: %w", title, err)
		}
	}
	return nil
}

func (s chatSeed) sendMessages(ctx context.Context, samples []sampleMessage) error {
	for _, sample := range samples {
		if err := s.runInPast(ctx, sample.age, func(ctx context.Context) error { return s.sendMessage(ctx, sample) }); err != nil {
			return fmt.Errorf("send sample message text=%q: %w", sample.text, err)
		}
	}
	return nil
}

func (s chatSeed) sendMessage(ctx context.Context, sample sampleMessage) (err error) {
	senderID := s.userIDs[sample.senderHandle]
	event := chatapi.MessageSendEvent{ID: uuid.New(), ChatID: s.groupIDs[sample.destination], Body: sample.text}
	if event.ChatID == uuid.Nil {
		if event.ChatID, err = s.app.Chat.GetOrCreateDirectChat(ctx, senderID, s.userIDs[sample.destination]); err != nil {
			return err
		}
	}
	if strings.HasSuffix(sample.text, ".pdf") {
		file, err := s.app.Files.CreateFile(ctx, senderID, sample.text, strings.NewReader(samplePDF))
		if err != nil {
			return err
		}
		event.Body, event.FileID = "", &file.ID
	}
	_, err = s.app.Chat.SendMessage(ctx, realtime.Client{UserID: senderID}, event)
	return err
}

func (s chatSeed) readAndAcceptChats(ctx context.Context, userID uuid.UUID) error {
	page, err := s.app.Chat.ListChats(ctx, userID, pagination.Request[pagination.TimeKey]{Limit: 100})
	if err != nil {
		return err
	}
	for _, chat := range page.Items {
		if err := s.app.Chat.MarkRead(ctx, chat.ID, userID, math.MaxInt64); err != nil {
			return err
		}
		if err := s.app.Chat.UpdateMembership(ctx, chat.ID, userID, chatapi.ChatMembershipUpdate{IsAccepted: new(true)}); err != nil {
			return err
		}
	}
	return nil
}
