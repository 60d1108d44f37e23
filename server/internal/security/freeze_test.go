package security_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/securityapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/money"
)

var oneEuro = money.New(money.EUR, 100)

func (a account) sendOneEuro() *apptest.Response {
	return a.SendMoney(a.server.CreateUser("Leo"), oneEuro)
}

func (a account) sendStaffFreezeRequest(method string) {
	a.server.CreateStaff().SendRequest(method, "/staff/accounts/"+a.Handle+"/freeze", nil).RequireStatus(http.StatusNoContent)
}

func TestFreeze_StopsOutgoingPayments(t *testing.T) {
	t.Parallel()
	maya := newAccount(t)

	maya.CreateSession().Put("/me/freeze", nil).RequireStatus(http.StatusNoContent)

	maya.sendOneEuro().RequireProblem("account_frozen")
}

func TestFreeze_AllowsIncomingPayments(t *testing.T) {
	t.Parallel()
	maya := newAccount(t)
	maya.Put("/me/freeze", nil).RequireStatus(http.StatusNoContent)

	maya.server.CreateUser("Rosa", oneEuro).SendMoney(maya.User, oneEuro).RequireStatus(http.StatusCreated)
}

func TestUnfreeze_RequiresPIN(t *testing.T) {
	t.Parallel()
	maya := newAccount(t)
	maya.Put("/me/freeze", nil).RequireStatus(http.StatusNoContent)

	maya.withPIN(apptest.IncorrectPIN).Delete("/me/freeze").RequireProblem("pin_incorrect")

	maya.sendOneEuro().RequireProblem("account_frozen")
}

func TestUnfreeze_AllowsOutgoingPayments(t *testing.T) {
	t.Parallel()
	maya := newAccount(t)
	maya.Put("/me/freeze", nil).RequireStatus(http.StatusNoContent)

	maya.withPIN(apptest.PIN).Delete("/me/freeze").RequireStatus(http.StatusNoContent)

	maya.sendOneEuro().RequireStatus(http.StatusCreated)
}

func TestUnfreeze_KeepsStaffFreeze(t *testing.T) {
	t.Parallel()
	maya := newAccount(t)
	maya.sendStaffFreezeRequest(http.MethodPut)

	maya.withPIN(apptest.PIN).Delete("/me/freeze").RequireProblem("frozen_by_staff")

	maya.sendOneEuro().RequireProblem("account_frozen")
}

func TestStaffUnfreeze_AllowsOutgoingPayments(t *testing.T) {
	t.Parallel()
	maya := newAccount(t)
	maya.sendStaffFreezeRequest(http.MethodPut)

	maya.sendStaffFreezeRequest(http.MethodDelete)

	maya.sendOneEuro().RequireStatus(http.StatusCreated)
}

func TestStaffUnfreeze_KeepsUserFreeze(t *testing.T) {
	t.Parallel()
	maya := newAccount(t)
	maya.Put("/me/freeze", nil).RequireStatus(http.StatusNoContent)
	maya.sendStaffFreezeRequest(http.MethodPut)

	maya.sendStaffFreezeRequest(http.MethodDelete)

	require.Equal(t, securityapi.SecurityStatus{IsFrozenByUser: true}, maya.getStatus())
}
