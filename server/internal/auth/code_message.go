package auth

import (
	"fmt"

	"tidewire/server/internal/api/commonapi"
)

// buildCodeMessage names a sign-in code as such, so that the reader can tell what it would allow.
func buildCodeMessage(purpose CodePurpose, language commonapi.Language, code string) Message {
	minuteCount := int(codeTTL.Minutes())
	if language == commonapi.LanguageDe {
		codeName := "Bestätigungscode"
		if purpose == PurposeSignIn {
			codeName = "Anmeldecode"
		}
		return Message{
			Subject: "Dein Tidewire-" + codeName,
			Text:    fmt.Sprintf("%s ist dein Tidewire-%s. Er gilt %d Minuten. Gib ihn niemals weiter.", code, codeName, minuteCount),
		}
	}
	codeName := "confirmation code"
	if purpose == PurposeSignIn {
		codeName = "sign-in code"
	}
	return Message{
		Subject: "Your Tidewire " + codeName,
		Text:    fmt.Sprintf("%s is your Tidewire %s. It works for %d minutes. Never share it.", code, codeName, minuteCount),
	}
}
