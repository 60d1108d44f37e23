package reminders

import (
	"context"

	"tidewire/server/internal/api/remindersapi"
	"tidewire/server/internal/platform/httpapi"
	"tidewire/server/internal/platform/requestctx"
	"tidewire/server/internal/platform/sliceutil"
)

type handler struct {
	service *Service
}

// RegisterRoutes adds the operations of reminders.yaml.
func RegisterRoutes(router *httpapi.Router, service *Service) {
	remindersapi.RegisterHandlers(router, remindersapi.NewStrictHandler(handler{service}, nil))
}

func (h handler) ListFacts(ctx context.Context, _ remindersapi.ListFactsRequestObject) (remindersapi.ListFactsResponseObject, error) {
	facts, err := h.service.ListFacts(ctx, requestctx.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	return remindersapi.ListFacts200JSONResponse{Items: facts}, nil
}

func (h handler) SaveFact(ctx context.Context, request remindersapi.SaveFactRequestObject) (remindersapi.SaveFactResponseObject, error) {
	fact, err := h.service.SaveFact(ctx, requestctx.GetUserID(ctx), request.FactID, *request.Body)
	if err != nil {
		return nil, err
	}
	return remindersapi.SaveFact200JSONResponse(fact), nil
}

func (h handler) DeleteFact(ctx context.Context, request remindersapi.DeleteFactRequestObject) (remindersapi.DeleteFactResponseObject, error) {
	if err := h.service.DeleteFact(ctx, requestctx.GetUserID(ctx), request.FactID); err != nil {
		return nil, err
	}
	return remindersapi.DeleteFact204Response{}, nil
}

func (h handler) ListReminders(ctx context.Context, _ remindersapi.ListRemindersRequestObject) (remindersapi.ListRemindersResponseObject, error) {
	reminders, err := h.service.RecomputeReminders(ctx, requestctx.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	return remindersapi.ListReminders200JSONResponse{Items: sliceutil.Map(reminders, convertReminder)}, nil
}

func (h handler) ConfirmDeviceSchedule(ctx context.Context, request remindersapi.ConfirmDeviceScheduleRequestObject) (remindersapi.ConfirmDeviceScheduleResponseObject, error) {
	if err := h.service.ConfirmDeviceSchedule(ctx, requestctx.GetUserID(ctx), request.Body.Items); err != nil {
		return nil, err
	}
	return remindersapi.ConfirmDeviceSchedule204Response{}, nil
}

func (h handler) SnoozeReminder(ctx context.Context, request remindersapi.SnoozeReminderRequestObject) (remindersapi.SnoozeReminderResponseObject, error) {
	if err := h.service.SnoozeReminder(ctx, requestctx.GetUserID(ctx), request.ReminderID, request.Body.Duration); err != nil {
		return nil, err
	}
	return remindersapi.SnoozeReminder204Response{}, nil
}

func (h handler) DismissReminder(ctx context.Context, request remindersapi.DismissReminderRequestObject) (remindersapi.DismissReminderResponseObject, error) {
	if err := h.service.DismissReminder(ctx, requestctx.GetUserID(ctx), request.ReminderID); err != nil {
		return nil, err
	}
	return remindersapi.DismissReminder204Response{}, nil
}

func convertReminder(reminder Reminder) remindersapi.Reminder {
	return remindersapi.Reminder{
		ID:                  reminder.ID,
		Event:               reminder.Event,
		RemindAt:            reminder.RemindAt,
		Status:              reminder.Status,
		IsScheduledOnDevice: reminder.IsScheduledOnDevice,
	}
}
