package fakeprovider

import (
	"cmp"
	_ "embed"
	"html/template"
	"net/http"
	"time"

	"github.com/google/uuid"

	"tidewire/server/internal/platform/usertext"
)

const expiryLayout = "01/06"

//go:embed card_form.html
var cardFormSource string

var cardFormTemplate = template.Must(template.New("card_form").Parse(cardFormSource))

type cardFormPage struct {
	CardNumber   string
	Expiry       string
	ErrorMessage string
	// ReturnURL is set once the form has ended.
	ReturnURL string
}

// ServeCardForm serves the hosted card form, for GET and POST.
func (p *Provider) ServeCardForm(response http.ResponseWriter, request *http.Request) {
	setupID, _ := uuid.Parse(request.URL.Query().Get("setup"))
	record, exists := p.getSetupRecord(setupID)
	if !exists {
		http.NotFound(response, request)
		return
	}
	page := cardFormPage{
		CardNumber: cmp.Or(request.PostFormValue("cardNumber"), "4242 4242 4242 4242"),
		Expiry:     cmp.Or(request.PostFormValue("expiry"), p.clock.Now().AddDate(3, 0, 0).Format(expiryLayout)),
	}
	cardNumber := usertext.NormalizeIdentifier(page.CardNumber)
	expiry, err := time.Parse(expiryLayout, page.Expiry)
	switch {
	case request.Method != http.MethodPost:
	case cardBrands[cardNumber] == "":
		page.ErrorMessage = "Use one of the test cards below."
	case err != nil || expiry.AddDate(0, 1, 0).Before(p.clock.Now()):
		page.ErrorMessage = "Enter an expiry that has not passed, as MM/YY."
	default:
		p.SubmitCard(setupID, cardNumber, expiry)
		page.ReturnURL = record.request.ReturnURL
	}
	response.Header().Set("Content-Type", "text/html; charset=utf-8")
	_ = cardFormTemplate.Execute(response, page) // The only possible error is a closed connection.
}
