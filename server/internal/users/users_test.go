package users_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"

	"tidewire/server/internal/api/usersapi"
	"tidewire/server/internal/apptest"
	"tidewire/server/internal/money"
)

func TestUpdateProfile_ChangesOnlyGivenFields(t *testing.T) {
	t.Parallel()
	maya := apptest.NewServer(t).CreateUser("Maya")
	expected := maya.Profile
	expected.DisplayName, expected.DisplayCurrency = "Maya Santos", money.JPY

	maya.Patch("/me", usersapi.ProfileUpdate{DisplayName: new(" Maya Santos "), DisplayCurrency: new(money.JPY)})

	require.Equal(t, expected, apptest.DecodeBody[usersapi.Profile](maya.Get("/me")))
}

func TestUpdateProfile_RejectsInvalidValues(t *testing.T) {
	t.Parallel()
	maya := apptest.NewServer(t).CreateUser("Maya")

	for _, update := range []usersapi.ProfileUpdate{
		{DisplayName: new(" ")}, {DisplayName: new("Ma\x00ya")}, {HomeCountry: new("ZZ")}, {TimeZone: new("Mars/Olympus")},
	} {
		maya.Patch("/me", update).RequireProblem("invalid_request")
	}
}

func TestLookUpUser_ReturnsSummaryWithoutContactDetails(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	maya, leo := server.CreateUser("Maya"), server.CreateUser("Leo")
	expected := fmt.Sprintf(`{"id":%q,"handle":%q,"displayName":"Leo","homeCountry":"DE"}`, leo.ID, leo.Handle)

	for _, lookup := range []usersapi.UserLookup{{Handle: &leo.Handle}, {Phone: leo.Phone}} {
		require.JSONEq(t, expected, string(maya.Post("/users/lookup", lookup).Body))
	}
}

func TestLookUpUser_CountsMissesTowardsRateLimit(t *testing.T) {
	t.Parallel()
	maya := apptest.NewServer(t, apptest.WithEnvironment("USER_LOOKUPS_PER_HOUR", "1")).CreateUser("Maya")
	maya.Post("/users/lookup", usersapi.UserLookup{Handle: new("user")}).RequireProblem("user_not_found")

	maya.Post("/users/lookup", usersapi.UserLookup{Handle: &maya.Handle}).RequireProblem("rate_limited")
}
