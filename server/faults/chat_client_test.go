//go:build faults

package faults_test

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/google/uuid"

	"tidewire/server/internal/api/chatapi"
	"tidewire/server/internal/api/commonapi"
)

// chatClient sends one user's messages like the app's outbox: one at a time, under the same ID until
// it is acknowledged.
type chatClient struct {
	client     *apiClient
	user       testUser
	connection *websocket.Conn

	acknowledged []chatapi.ChatMessage
	// deliveryCounts counts the message:new events by message ID.
	deliveryCounts map[uuid.UUID]int
}

func newChatClient(client *apiClient, user testUser) *chatClient {
	return &chatClient{client: client, user: user, deliveryCounts: map[uuid.UUID]int{}}
}

func (c *chatClient) sendMessage(ctx context.Context, chatID uuid.UUID) (messageID uuid.UUID, err error) {
	messageID = uuid.New()
	frame := fmt.Sprintf(`421["message:send",{"id":%q,"chatId":%q,"body":"Message %d"}]`, messageID, chatID, len(c.acknowledged))
	return messageID, c.client.retryOperation(ctx, func() error {
		err := c.emitMessage(ctx, frame)
		if errors.Is(err, errConnectionFailed) {
			c.closeConnection()
		}
		return err
	})
}

func (c *chatClient) emitMessage(ctx context.Context, frame string) error {
	if c.connection == nil {
		if err := c.connectTo(ctx, c.client.selectAddress()); err != nil {
			return err
		}
	}
	body, err := c.exchangeFrames(frame, "431")
	if err != nil {
		return err
	}
	var arguments [1]struct {
		Data    chatapi.ChatMessage
		Problem *commonapi.Problem
	}
	if err := json.Unmarshal(body, &arguments); err != nil {
		return err
	}
	if problem := arguments[0].Problem; problem != nil {
		return checkStatus("message:send", problem.Status, body)
	}
	c.acknowledged = append(c.acknowledged, arguments[0].Data)
	return nil
}

func (c *chatClient) connectTo(ctx context.Context, address string) error {
	dialer := websocket.Dialer{HandshakeTimeout: requestTimeout}
	connection, response, err := dialer.DialContext(ctx, "ws://"+address+"/socket.io/?EIO=4&transport=websocket", nil)
	if err != nil {
		return errors.Join(errConnectionFailed, err)
	}
	defer response.Body.Close()
	c.connection = connection
	_, err = c.exchangeFrames(fmt.Sprintf(`40{"token":%q}`, c.user.token), "40")
	return err
}

// exchangeFrames sends frame, and returns the rest of the first reply that starts with replyPrefix.
func (c *chatClient) exchangeFrames(frame, replyPrefix string) ([]byte, error) {
	if err := c.writeFrame(frame); err != nil {
		return nil, err
	}
	for {
		reply, err := c.readFrame()
		if body, isReply := bytes.CutPrefix(reply, []byte(replyPrefix)); isReply || err != nil {
			return body, err
		}
	}
}

func (c *chatClient) writeFrame(frame string) error {
	err := errors.Join(c.connection.SetReadDeadline(time.Now().Add(requestTimeout)), c.connection.WriteMessage(websocket.TextMessage, []byte(frame)))
	if err != nil {
		return errors.Join(errConnectionFailed, err)
	}
	return nil
}

// readFrame also answers pings and counts deliveries.
func (c *chatClient) readFrame() ([]byte, error) {
	_, frame, err := c.connection.ReadMessage()
	payload, isDelivery := bytes.CutPrefix(frame, []byte(`42["message:new",`))
	switch {
	case err != nil:
		return nil, errors.Join(errConnectionFailed, err)
	case string(frame) == "2":
		err = c.writeFrame("3")
	case string(frame) == "41", bytes.HasPrefix(frame, []byte("44")):
		err = fmt.Errorf("frame=%s would stop a valid session from reconnecting", frame)
	case isDelivery:
		var message struct{ ID uuid.UUID }
		err = json.Unmarshal(bytes.TrimSuffix(payload, []byte("]")), &message)
		c.deliveryCounts[message.ID]++
	}
	return frame, err
}

func (c *chatClient) closeConnection() {
	if c.connection != nil {
		_ = c.connection.Close() // The server may have closed it first.
		c.connection = nil
	}
}
