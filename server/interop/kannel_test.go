//go:build interop

package interop_test

import (
	"fmt"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/authapi"
	"tidewire/server/internal/api/callbillingapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/gateways/sms"
	"tidewire/server/internal/gateways/telephony/telephonytest"
)

// Kannel delivers over SMPP, which needs no listening port for the SMS centre on Kannel's side.
const kannelConfigFormat = `
group = core
admin-interface = 127.0.0.1
admin-port = %d
admin-password = unused
smsbox-interface = 127.0.0.1
smsbox-port = %d

group = smsc
smsc = smpp
host = 127.0.0.1
port = %d
smsc-username = kannel
smsc-password = unused
system-type = test

group = smsbox
bearerbox-host = 127.0.0.1
sendsms-interface = 127.0.0.1
sendsms-port = %d

group = sendsms-user
username = tidewire
password = sendsms-password
max-messages = 3
concatenation = true
`

func startKannel(t *testing.T, smscPort int) *sms.KannelSender {
	t.Helper()
	directory := t.TempDir()
	adminPort, boxPort, sendPort := telephonytest.FindFreePort(t), telephonytest.FindFreePort(t), telephonytest.FindFreePort(t)
	config := fmt.Appendf(nil, kannelConfigFormat, adminPort, boxPort, smscPort, sendPort)
	require.NoError(t, os.WriteFile(filepath.Join(directory, "kannel.conf"), config, 0o600))
	startProcess(t, directory, "bearerbox", "-v", "1", "kannel.conf")
	waitForTCPPort(t, boxPort)
	startProcess(t, directory, "smsbox", "-v", "1", "kannel.conf")
	waitForTCPPort(t, sendPort)

	sender, err := sms.NewKannelSender(sms.Config{
		URL:      fmt.Sprintf("http://127.0.0.1:%d/cgi-bin/sendsms", sendPort),
		Username: "tidewire",
		Password: "sendsms-password",
		From:     "Tidewire",
	})
	require.NoError(t, err)
	return sender
}

func TestKannel_DeliversCodeThatLinksNumber(t *testing.T) {
	smscPort, messages := startSMSC(t)
	sender := startKannel(t, smscPort)
	maya := apptest.NewServer(t, func(settings *apptest.Settings) { settings.Gateways.SMS = sender }).CreateUser("Maya")

	for language, expectedText := range map[string]string{
		"en": " is your Tidewire confirmation code. It works for 10 minutes. Never share it.",
		"de": " ist dein Tidewire-Bestätigungscode. Er gilt 10 Minuten. Gib ihn niemals weiter.",
	} {
		maya.Patch("/me", map[string]string{"language": language}).RequireStatus(http.StatusOK)

		challenge := apptest.DecodeBody[authapi.CodeChallenge](maya.Post("/phone/link", callbillingapi.PhoneLinkRequest{PhoneNumber: "+491713920012"}))

		message := telephonytest.ReceiveValue(t, messages)
		code := message.Text[:6]
		require.Equal(t, shortMessage{Source: "Tidewire", Destination: "491713920012", Text: code + expectedText}, message)
		maya.Post("/phone/verify", callbillingapi.PhoneLinkVerification{ChallengeID: challenge.ChallengeID, Code: code}).RequireStatus(http.StatusOK)
	}
}
