package callbilling_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/authapi"
	"tidewire/server/internal/api/callbillingapi"
	"tidewire/server/internal/apptest"
)

const linkedNumber = "+491713920012"

func getAccount(user *apptest.User) callbillingapi.CallAccount {
	return apptest.DecodeBody[callbillingapi.CallAccount](user.Get("/call-account"))
}

func requestLink(server *apptest.Server, user *apptest.User, phoneNumber string) callbillingapi.PhoneLinkVerification {
	response := user.Post("/phone/link", callbillingapi.PhoneLinkRequest{PhoneNumber: phoneNumber})
	challenge := apptest.DecodeBody[authapi.CodeChallenge](response)
	return callbillingapi.PhoneLinkVerification{ChallengeID: challenge.ChallengeID, Code: server.GetLatestCode()}
}

func linkPhone(server *apptest.Server, user *apptest.User, phoneNumber string) {
	user.Post("/phone/verify", requestLink(server, user, phoneNumber)).RequireStatus(http.StatusOK)
}

func TestVerifyPhoneLink_ReplacesPreviousLink(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	maya := server.CreateUser("Maya")
	linkPhone(server, maya, "+442079460123")

	linkPhone(server, maya, linkedNumber)

	require.Equal(t, &callbillingapi.PhoneLink{PhoneNumber: linkedNumber, VerifiedAt: apptest.StartTime}, getAccount(maya).PhoneLink)
}

func TestRequestPhoneLink_DoesNotLinkBeforeVerification(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	maya := server.CreateUser("Maya")

	requestLink(server, maya, linkedNumber)

	require.Nil(t, getAccount(maya).PhoneLink)
}

func TestRequestPhoneLink_RejectsInvalidNumber(t *testing.T) {
	t.Parallel()
	maya := apptest.NewServer(t).CreateUser("Maya")

	maya.Post("/phone/link", callbillingapi.PhoneLinkRequest{PhoneNumber: "+49112"}).RequireProblem("destination_invalid")
}

func TestVerifyPhoneLink_RejectsCodeOfAnotherUser(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	maya, leo := server.CreateUser("Maya"), server.CreateUser("Leo")

	leo.Post("/phone/verify", requestLink(server, maya, linkedNumber)).RequireProblem("code_expired")

	require.Nil(t, getAccount(leo).PhoneLink)
}

func TestVerifyPhoneLink_RemovesLinkOfPreviousHolder(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	maya, leo := server.CreateUser("Maya"), server.CreateUser("Leo")
	linkPhone(server, maya, linkedNumber)

	linkPhone(server, leo, linkedNumber)

	require.Nil(t, getAccount(maya).PhoneLink)
	require.Equal(t, linkedNumber, getAccount(leo).PhoneLink.PhoneNumber)
}

func TestUnlinkPhone_RemovesLink(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	maya := server.CreateUser("Maya")
	linkPhone(server, maya, linkedNumber)

	maya.Delete("/phone/link").RequireStatus(http.StatusNoContent)

	require.Nil(t, getAccount(maya).PhoneLink)
}
