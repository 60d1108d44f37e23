package email_test

import (
	"bytes"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	"net/mail"
	"strings"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/gateways/email"
)

// recordingSession accepts one recipient address and passes each message to the test.
type recordingSession struct {
	messages chan []byte
}

func (recordingSession) Reset()                               {}
func (recordingSession) Logout() error                        { return nil }
func (recordingSession) Mail(string, *smtp.MailOptions) error { return nil }

func (recordingSession) Rcpt(address string, _ *smtp.RcptOptions) error {
	if address != "maya@example.com" {
		return &smtp.SMTPError{Code: 550, Message: "mailbox does not exist"}
	}
	return nil
}

func (s recordingSession) Data(reader io.Reader) error {
	message, err := io.ReadAll(reader)
	s.messages <- message
	return err
}

func startSMTPServer(t *testing.T, encryption string) (*email.SMTPSender, chan []byte) {
	t.Helper()
	messages := make(chan []byte, 1)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return recordingSession{messages}, nil }))
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { require.NoError(t, server.Close()) })

	sender, err := email.NewSMTPSender(email.Config{
		Host:       "127.0.0.1",
		Port:       listener.Addr().(*net.TCPAddr).Port,
		From:       "Tidewire <no-reply@example.com>",
		Encryption: encryption,
	})
	require.NoError(t, err)
	return sender, messages
}

func TestSendEmail_DeliversNonASCIIText(t *testing.T) {
	t.Parallel()
	sender, messages := startSMTPServer(t, "none")

	require.NoError(t, sender.SendEmail(t.Context(), "maya@example.com", "Bestätigung", "123456 ist gültig."))

	message, err := mail.ReadMessage(bytes.NewReader(<-messages))
	require.NoError(t, err)
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	require.NoError(t, err)
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	require.NoError(t, err)
	require.Equal(t, "Bestätigung", subject)
	require.Equal(t, "123456 ist gültig.", strings.TrimSpace(string(body)))
}

func TestSendEmail_ReportsRejectedRecipient(t *testing.T) {
	t.Parallel()
	sender, _ := startSMTPServer(t, "none")

	require.ErrorContains(t, sender.SendEmail(t.Context(), "unknown@example.com", "Code", "123456"), "550")
}

func TestSendEmail_RefusesServerWithoutSTARTTLS(t *testing.T) {
	t.Parallel()
	sender, messages := startSMTPServer(t, "starttls")

	require.ErrorContains(t, sender.SendEmail(t.Context(), "maya@example.com", "Code", "123456"), "STARTTLS")
	require.Empty(t, messages)
}
