package auth_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"

	"tidewire/server/internal/api/authapi"
	"tidewire/server/internal/api/transfersapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/money"
)

func prepareTransfer(t *testing.T) (*apptest.User, transfersapi.TransferRequest) {
	t.Helper()
	server := apptest.NewServer(t)
	return server.CreateUser("Maya", money.New(money.EUR, 100_00)), apptest.NewTransferRequest(server.CreateUser("Leo"), money.New(money.EUR, 30_00))
}

func TestAuthorizePayment_AcceptsSignature(t *testing.T) {
	t.Parallel()
	maya, request := prepareTransfer(t)

	maya.SignPayment(maya.EnrollDeviceKey(), "/transfers", request).Post("/transfers", request).RequireStatus(http.StatusCreated)
}

func TestAuthorizePayment_RejectsSignatureOfAnotherBody(t *testing.T) {
	t.Parallel()
	maya, request := prepareTransfer(t)
	client := maya.SignPayment(maya.EnrollDeviceKey(), "/transfers", request)
	request.AmountMinor++

	client.Post("/transfers", request).RequireProblem("signature_invalid")
}

func TestAuthorizePayment_RejectsSignatureOfAnotherIdempotencyKey(t *testing.T) {
	t.Parallel()
	maya, request := prepareTransfer(t)
	client := maya.SignPayment(maya.EnrollDeviceKey(), "/transfers", request)

	client.WithHeader("Idempotency-Key", uuid.NewString()).Post("/transfers", request).RequireProblem("signature_invalid")
}

func TestAuthorizePayment_RejectsDeviceKeyOfAnotherSession(t *testing.T) {
	t.Parallel()
	maya, request := prepareTransfer(t)
	deviceKey := maya.CreateSession().EnrollDeviceKey()

	maya.SignPayment(deviceKey, "/transfers", request).Post("/transfers", request).RequireProblem("signature_invalid")
}

func TestAuthorizePayment_RejectsRevokedDeviceKey(t *testing.T) {
	t.Parallel()
	maya, request := prepareTransfer(t)
	deviceKey := maya.EnrollDeviceKey()
	maya.Delete("/auth/device-key").RequireStatus(http.StatusNoContent)

	maya.SignPayment(deviceKey, "/transfers", request).Post("/transfers", request).RequireProblem("signature_invalid")
}

func TestAuthorizePayment_KeepsIdempotencyKeyUsableAfterIncorrectPIN(t *testing.T) {
	t.Parallel()
	maya, request := prepareTransfer(t)
	key := uuid.New()
	maya.WithHeader("Idempotency-Key", key.String()).WithHeader("X-Payment-Pin", apptest.IncorrectPIN).
		Post("/transfers", request).RequireProblem("pin_incorrect")

	maya.PayWithKey(key, "/transfers", request).RequireStatus(http.StatusCreated)
}

func TestEnrollDeviceKey_RequiresPIN(t *testing.T) {
	t.Parallel()
	maya := apptest.NewServer(t).CreateUser("Maya")
	enrollment := authapi.DeviceKeyEnrollment{Pin: apptest.IncorrectPIN, PublicKey: strings.Repeat("ab", 32)}

	maya.Put("/auth/device-key", enrollment).RequireProblem("pin_incorrect")
}
