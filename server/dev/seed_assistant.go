package main

import (
	"context"
	"fmt"

	"github.com/oapi-codegen/runtime/types"

	"tidewire/server/internal/api/remindersapi"
	"tidewire/server/internal/api/widgetsapi"
	"tidewire/server/internal/platform/civil"
	"tidewire/server/internal/platform/database"
)

var sampleWidgets = []widgetsapi.Widget{
	{Type: widgetsapi.WidgetTypeBalances, Color: widgetsapi.WidgetColorBlue},
	{Type: widgetsapi.WidgetTypeParcels, Color: widgetsapi.WidgetColorRed},
	{Type: widgetsapi.WidgetTypeEvents, Color: widgetsapi.WidgetColorAmber},
	{Type: widgetsapi.WidgetTypeCallCredit, Color: widgetsapi.WidgetColorGreen},
}

func (s *devServer) seedAssistant(ctx context.Context) error {
	maya, err := s.app.Users.GetUserByHandle(ctx, "maya")
	if err != nil {
		return err
	}
	_, now, err := s.app.Users.GetUserWithLocalTime(ctx, maya.ID)
	if err != nil {
		return err
	}
	getDate := func(yearOffset, dayOffset int) types.Date {
		return types.Date{Time: civil.GetDate(now).AddDate(0, 0, dayOffset).AddDate(yearOffset, 0, 0)}
	}
	facts := []remindersapi.FactInput{
		{Kind: remindersapi.FactKindDocumentExpiry, Title: "Passport expires", Date: getDate(0, 40), Recurrence: remindersapi.RecurrenceNone},
		{Kind: remindersapi.FactKindBirthday, Title: "Leo’s birthday", Date: getDate(-32, 96), Recurrence: remindersapi.RecurrenceYearly},
		{Kind: remindersapi.FactKindBillDue, Title: "Mum’s electricity", Date: getDate(0, 3), Recurrence: remindersapi.RecurrenceMonthly},
		{Kind: remindersapi.FactKindBirthday, Title: "Mum’s birthday", Date: getDate(-64, 1), Recurrence: remindersapi.RecurrenceYearly},
	}
	savedBillers, err := s.app.Bills.ListSavedBillers(ctx, maya.ID)
	if err != nil {
		return err
	}
	for _, fact := range facts {
		for _, saved := range savedBillers {
			if saved.Nickname == fact.Title {
				fact.SavedBillerID = &saved.ID
			}
		}
		if _, err := s.app.Reminders.SaveFact(ctx, maya.ID, database.NewID(), fact); err != nil {
			return fmt.Errorf("save sample fact title=%q: %w", fact.Title, err)
		}
	}
	return s.app.Widgets.SaveWidgets(ctx, maya.ID, sampleWidgets)
}
