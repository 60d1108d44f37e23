package notifications

import (
	"tidewire/server/internal/api/commonapi"
)

// LocalizedText holds the title or text of a Notification in each supported language.
type LocalizedText map[commonapi.Language]string
