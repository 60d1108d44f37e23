package app_test

import (
	"errors"
	"maps"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tidewire/server/internal/apptest"
)

const ownerEmail = "maya@example.com"

// erasedTables hold no row of a user after closure and the cleanup jobs.
var erasedTables = []string{
	"assistant_messages", "contact_alerts", "daily_debit_totals", "daily_total_ranges", "daily_wallet_totals",
	"disabled_notification_kinds", "files", "former_chat_members",
	"linked_methods", "one_time_codes", "parcels", "payment_attempts", "personal_facts", "phone_links", "pin_counters",
	"pin_credentials", "pin_reset_verifications", "pin_resets", "push_tokens", "quotes", "rate_limits", "recovery_codes",
	"reminder_runs", "reminders", "saved_billers", "sessions", "shipping_addresses", "widget_layouts",
}

// retentionReasons lists the tables that keep the ID of a closed user.
var retentionReasons = map[string]string{
	"users":                "the anonymous row that the tables below refer to",
	"balances":             "ledger",
	"entries":              "ledger",
	"transactions":         "ledger, without the user's titles and notes",
	"external_payments":    "reconciliation with the provider, without account details",
	"loans":                "loan book",
	"money_requests":       "the other party's history",
	"money_request_shares": "the other party's history",
	"calls":                "the other party's history of app calls",
	"chats":                "the other members' history",
	"chat_members":         "the other party's direct chat",
	"messages":             "payment cards, group events, and markers of deleted messages",
	"blocks":               "rejects new messages to the closed account",
}

// unlinkedTables hold neither the ID nor personal data of a user who can close the account.
var unlinkedTables = []string{
	"account_freezes", "billers", "call_rates", "country_rules", "exchange_rates", "instalments", "job_schedules", "loan_offers",
	"merchant_charges", "merchant_settlements", "merchants", "migrations", "parcel_tariffs", "postings", "retired_handles",
	"staff_tokens", "warehouses",
}

// auditTable keeps the requests of staff unchanged, including a handle that they contain.
const auditTable = "audit_entries"

func listTables(t *testing.T, server *apptest.Server) (names []string) {
	t.Helper()
	err := server.App.DB.Conn(t.Context()).Raw("SELECT tablename FROM pg_tables WHERE schemaname = current_schema()").Scan(&names).Error
	require.NoError(t, err)
	return names
}

// findTables returns the tables in which any column of any row contains any of texts.
func (a populatedAccount) findTables(texts ...string) []string {
	return slices.DeleteFunc(listTables(a.t, a.Server), func(table string) bool {
		var isFound bool
		query := "SELECT EXISTS (SELECT FROM " + table + " AS record, unnest($1::text[]) AS term WHERE strpos(lower(record::text), lower(term)) > 0)"
		require.NoError(a.t, a.App.DB.SQL(a.t.Context()).QueryRowContext(a.t.Context(), query, texts).Scan(&isFound))
		return !isFound
	})
}

func (a populatedAccount) readCode(challenge *apptest.Response) jsonObject {
	return jsonObject{"challengeId": getField(challenge, "challengeId"), "code": a.GetLatestCode()}
}

func (a populatedAccount) addSettings() {
	verifyResetCode := func() {
		a.requireSuccess(a.owner.Post("/pin-reset/verification", a.readCode(a.owner.Post("/pin-reset/code", jsonObject{"channel": "phone"}))))
	}
	challenge := authorizeRequest(a.owner).Post("/me/contact/code", jsonObject{"channel": "email", "destination": ownerEmail})
	a.requireSuccess(a.owner.Put("/me/contact", a.readCode(challenge)))
	a.requireSuccess(a.owner.Put("/blocked-users/"+a.CreateUser("Omar").ID.String(), nil))
	a.requireSuccess(a.owner.Put("/me/avatar", jsonObject{"fileId": a.uploadPhoto()}))
	a.requireSuccess(authorizeRequest(a.owner).Post("/me/recovery-code", nil))
	a.requireSuccess(a.owner.Put("/notifications/preferences/calls", jsonObject{"isEnabled": false}))
	a.requireSuccess(a.owner.Put("/notifications/push-token", jsonObject{"platform": "ios", "token": privateText}))

	verifyResetCode()
	a.Inbox.SetSendError(errors.New("gateway is unreachable"))
	a.requireSuccess(a.owner.Post("/pin-reset/requests", jsonObject{"newPin": "802461"}))
	a.Inbox.SetSendError(nil)
	verifyResetCode()
	a.startSignIn().Post("/auth/pin/verify", jsonObject{"pin": apptest.IncorrectPIN}).RequireProblem("pin_incorrect")
}

// newClosableAccount has a row in every table that can hold a user's data, and no blocker.
func newClosableAccount(t *testing.T) populatedAccount {
	t.Helper()
	a := newPopulatedAccount(t)
	a.addSettings()
	a.requireSuccess(a.owner.Delete("/chats/" + a.objectIDs["chatId"] + "/membership"))
	a.requireSuccess(a.owner.Pay("/loans/"+a.objectIDs["loanId"]+"/repayments", jsonObject{"amountMinor": 90_00}))
	a.sendWholeBalance()
	a.ExecuteSQL("INSERT INTO daily_total_ranges VALUES ('" + a.owner.ID.String() + "', 'UTC', '2020-01-02Z')")
	a.ExecuteSQL("INSERT INTO daily_wallet_totals SELECT user_id, 'EUR', '2020-01-01Z', 0, 0, 0 FROM daily_total_ranges")
	a.ExecuteSQL("INSERT INTO daily_debit_totals SELECT user_id, '2020-01-01Z', 'EUR', 'purchase', 0, 0 FROM daily_total_ranges")
	return a
}

func TestClosure_AccountsForEveryTable(t *testing.T) {
	t.Parallel()
	listed := slices.Concat(erasedTables, slices.Collect(maps.Keys(retentionReasons)), unlinkedTables, []string{auditTable})

	require.ElementsMatch(t, listTables(t, apptest.NewServer(t)), listed,
		"erase each new table in package accountclosure and fill it in newClosableAccount, or list why it stays")
}

func TestClosure_KeepsRowsInRetainedTablesOnly(t *testing.T) {
	t.Parallel()
	account := newClosableAccount(t)
	identifiers := []string{account.owner.ID.String(), *account.owner.Phone}
	retainedTables := slices.Collect(maps.Keys(retentionReasons))
	require.ElementsMatch(t, slices.Concat(erasedTables, retainedTables), account.findTables(identifiers...))

	account.closeAccount().RequireStatus(http.StatusNoContent)
	account.Clock.Advance(time.Hour)
	account.RunJob("delete_expired_files")
	account.RunJob("reconcile_linked_methods")

	require.ElementsMatch(t, retainedTables, account.findTables(identifiers...))
}

func TestClosure_ErasesPersonalDataFromEveryTable(t *testing.T) {
	t.Parallel()
	account := newClosableAccount(t)

	account.closeAccount().RequireStatus(http.StatusNoContent)

	for _, text := range []string{ownerName, ownerEmail, account.owner.Handle, *account.owner.Phone, linkedPhone, privateText, privateNumber} {
		assert.Empty(t, account.findTables(text), "text=%q", text)
	}
}
