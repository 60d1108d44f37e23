package app_test

import (
	"bytes"
	"image"
	"image/png"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tidewire/server/dev/fakeprovider"
	"tidewire/server/dev/fixtures"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/callbilling"
	"tidewire/server/internal/money"
)

const (
	ownerName = "Maya Santos"
	// privateText is every text that the owner types, and privateNumber every account number.
	privateText   = "Confidential"
	privateNumber = "4471902385"
	linkedPhone   = "+447400123456"
)

type jsonObject = map[string]any

// populatedAccount is a user who owns one object of every kind, and the peer in the owner's chats.
type populatedAccount struct {
	*apptest.ProviderServer
	t           *testing.T
	staff       apptest.Staff
	owner, peer *apptest.User
	// objectIDs maps a kind of object, such as "loanId", to the owner's.
	objectIDs map[string]string
}

func newPopulatedAccount(t *testing.T) populatedAccount {
	t.Helper()
	account := newEmptyAccount(t)
	account.owner.DepositMoney(money.New(money.EUR, 500_00))
	account.addPayments()
	account.addLoan()
	account.addChat()
	account.addCalls()
	account.addParcel()
	account.addAssistantData()
	account.objectIDs["sessionId"] = getFirstID(account.owner.Get("/me/sessions"))
	return account
}

func newEmptyAccount(t *testing.T) populatedAccount {
	t.Helper()
	server := apptest.NewProviderServerWithEnvironment(t, map[string]string{"TURN_URLS": "turn:127.0.0.1:3478", "TURN_SECRET": "turn-secret"})
	rates := []callbilling.Rate{{Prefix: "63", Destination: "Philippines", PerMinuteMinor: 10, Currency: money.EUR}}
	require.NoError(t, server.App.CallBilling.ReplaceRates(t.Context(), rates))
	owner, peer := server.CreateUser(ownerName), server.CreateUser("Leo")
	return populatedAccount{
		ProviderServer: server, t: t, staff: server.CreateStaff(), owner: owner, peer: peer,
		objectIDs: map[string]string{"userId": peer.ID.String()},
	}
}

func getField(response *apptest.Response, name string) string {
	return apptest.DecodeBody[jsonObject](response)[name].(string)
}

func getFirstID(response *apptest.Response) string {
	return apptest.DecodeBody[struct{ Items []struct{ ID string } }](response).Items[0].ID
}

// authorizeRequest returns a client with the PIN and a new idempotency key.
func authorizeRequest(user *apptest.User) apptest.Client {
	return user.WithHeader("Idempotency-Key", uuid.NewString()).WithHeader("X-Payment-Pin", apptest.PIN)
}

func (a populatedAccount) requireSuccess(response *apptest.Response) {
	a.t.Helper()
	require.Less(a.t, response.Status, http.StatusMultipleChoices, "body: %s", response.Body)
}

func (a populatedAccount) uploadPhoto() string {
	var encoded bytes.Buffer
	require.NoError(a.t, png.Encode(&encoded, image.NewGray(image.Rect(0, 0, 8, 8))))
	file, err := a.App.Files.CreateFile(a.t.Context(), a.owner.ID, privateText+".png", &encoded)
	require.NoError(a.t, err)
	return file.ID.String()
}

func (a populatedAccount) addCardTopUp() {
	a.objectIDs["methodId"] = a.LinkCard(a.owner, fakeprovider.CardVisa).String()
	topUp := a.owner.Pay("/top-ups", jsonObject{
		"country": "DE", "channel": "card", "currency": "EUR", "amountMinor": 100_00, "feeMinor": 50, "methodId": a.objectIDs["methodId"],
	})
	a.objectIDs["transactionId"], a.objectIDs["paymentId"] = getField(topUp, "id"), getField(topUp, "subjectId")
}

func (a populatedAccount) addPayments() {
	a.addCardTopUp()
	a.objectIDs["quoteId"] = a.owner.CreateQuote(money.USD, money.New(money.EUR, 10_00)).ID.String()

	a.requireSuccess(a.staff.Import("billers", "code,name,category,country,currency,min_amount,max_amount,fields\n"+
		"DE1,City Gas,gas,DE,EUR,1,500,account:digits:8:10:Account number:Kundennummer"))
	a.objectIDs["billerId"] = getFirstID(a.owner.Get("/billers"))
	a.requireSuccess(a.owner.Pay("/bill-payments", jsonObject{
		"billerId": a.objectIDs["billerId"], "fieldValues": jsonObject{"account": privateNumber},
		"currency": "EUR", "amountMinor": 10_00, "nickname": privateText,
	}))
	a.objectIDs["savedBillerId"] = getFirstID(a.owner.Get("/saved-billers"))

	merchant := jsonObject{"name": "Bakery", "city": "Berlin", "country": "DE", "currency": "EUR", "categoryCode": "5462"}
	a.objectIDs["merchantCode"] = getField(a.staff.Post("/staff/merchants", merchant), "code")
}

func (a populatedAccount) addLoan() {
	a.requireSuccess(a.staff.Import("loan-offers",
		"currency,min_amount,limit,apr_percent,min_term_months,max_term_months,auto_approval_amount\nEUR,50,3000,0,3,24,3000"))
	terms := jsonObject{"currency": "EUR", "principalMinor": 90_00, "termMonths": 3, "aprPercent": "0"}
	a.objectIDs["loanId"] = getField(a.owner.Pay("/loans", terms), "id")
}

func (a populatedAccount) addChat() {
	chatID, messageID, requestID := uuid.NewString(), uuid.NewString(), uuid.NewString()
	a.objectIDs["chatId"], a.objectIDs["messageId"], a.objectIDs["requestId"] = chatID, messageID, requestID
	a.objectIDs["fileId"] = a.uploadPhoto()
	a.requireSuccess(a.owner.Post("/group-chats", jsonObject{
		"id": chatID, "title": "Family", "userIds": []uuid.UUID{a.peer.ID}, "photoFileId": a.uploadPhoto(),
	}))
	socket := a.owner.ConnectSocket()
	a.requireSuccess(socket.EmitWithAck("message:send", jsonObject{"id": messageID, "chatId": chatID, "body": privateText}))
	a.requireSuccess(socket.EmitWithAck("message:send", jsonObject{"id": uuid.New(), "chatId": chatID, "fileId": a.uploadPhoto()}))
	a.requireSuccess(a.owner.Post("/money-requests", jsonObject{
		"id": requestID, "currency": "EUR", "note": privateText, "shares": []jsonObject{{"payerId": a.peer.ID, "amountMinor": 100}},
	}))
	a.requireSuccess(a.peer.Post("/money-requests", jsonObject{
		"id": uuid.New(), "chatId": chatID, "currency": "EUR", "shares": []jsonObject{{"payerId": a.owner.ID, "amountMinor": 100}},
	}))
}

func (a populatedAccount) startCall() (socket *apptest.Socket, callID uuid.UUID) {
	socket, callID = a.owner.ConnectSocket(), uuid.New()
	chatID := getField(a.owner.Post("/direct-chats", jsonObject{"userId": a.peer.ID}), "id")
	a.requireSuccess(socket.EmitWithAck("call:invite", jsonObject{"callId": callID, "chatId": chatID, "calleeId": a.peer.ID}))
	return socket, callID
}

func (a populatedAccount) addCalls() {
	require.NoError(a.t, fixtures.LinkPhone(a.t.Context(), a.App, a.Inbox, a.owner.ID, linkedPhone))
	socket, callID := a.startCall()
	a.requireSuccess(socket.EmitWithAck("call:end", jsonObject{"callId": callID}))
}

func (a populatedAccount) addParcel() {
	a.requireSuccess(a.staff.Import("parcel-tariffs", "country,base_fee,fee_per_kg\nDE,10.50,10.00"))
	a.requireSuccess(authorizeRequest(a.owner).Put("/shipping-address", jsonObject{
		"homeAddress": jsonObject{"recipientName": ownerName, "street": privateText, "city": "Berlin", "postalCode": "10115", "country": "DE"},
		"tariff":      jsonObject{"country": "DE", "baseFeeMinor": 10_50, "feePerKgMinor": 10_00},
	}))
	parcel := jsonObject{"trackingNumber": privateNumber, "store": privateText, "description": privateText}
	a.objectIDs["parcelId"] = getField(a.owner.Post("/parcels", parcel), "id")
}

func (a populatedAccount) addAssistantData() {
	a.objectIDs["factId"] = uuid.NewString()
	a.requireSuccess(a.owner.Put("/facts/"+a.objectIDs["factId"], jsonObject{
		"kind": "birthday", "title": privateText, "date": "1990-01-20", "recurrence": "yearly",
	}))
	a.objectIDs["reminderId"] = getFirstID(a.owner.Get("/reminders"))
	a.requireSuccess(a.owner.Put("/assistant/messages/"+uuid.NewString(), jsonObject{
		"question": privateText, "answer": jsonObject{"text": privateText},
	}))
	a.requireSuccess(a.owner.Put("/widgets", jsonObject{"widgets": []jsonObject{{"type": "parcels", "color": "red"}}}))
}
