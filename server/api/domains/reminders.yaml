openapi: 3.0.3
info: { title: Personal facts and their reminders, version: 1.0.0 }
paths:
  /facts:
    get:
      operationId: listFacts
      responses:
        '200':
          description: All of the caller's facts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FactList' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /facts/{factId}:
    put:
      operationId: saveFact
      summary: Creates or replaces the fact with this client-generated ID.
      parameters:
        - { name: factId, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FactInput' }
      responses:
        '200':
          description: The fact.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Fact' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    delete:
      operationId: deleteFact
      parameters:
        - { name: factId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: The fact and its reminders are deleted. }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /reminders:
    get:
      operationId: listReminders
      summary: Recomputes the reminders and lists them by event date.
      responses:
        '200':
          description: The reminders of coming events and of the last 7 days.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReminderList' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /reminders/device-schedule:
    put:
      operationId: confirmDeviceSchedule
      summary: Reports reminders that a device will announce itself. They get no push.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeviceSchedule' }
      responses:
        '204': { description: The schedule is recorded. }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /reminders/{reminderId}/snooze:
    post:
      operationId: snoozeReminder
      parameters:
        - { name: reminderId, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SnoozeRequest' }
      responses:
        '204': { description: The reminder is scheduled again. }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /reminders/{reminderId}/dismiss:
    post:
      operationId: dismissReminder
      parameters:
        - { name: reminderId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: The reminder is dismissed. }
        default: { $ref: './common.yaml#/components/responses/Problem' }
components:
  schemas:
    RemindersErrorCode:
      type: string
      enum: [fact_limit_reached, reminder_dismissed]
    FactKind:
      type: string
      enum: [birthday, document_expiry, bill_due, custom]
    Recurrence:
      type: string
      enum: [none, daily, weekly, monthly, yearly]
    TimeOfDay:
      description: HH:MM in the user's time zone.
      type: string
      pattern: '^([01]\d|2[0-3]):[0-5]\d$'
    FactInput:
      description: Only a custom fact has `time`. Only a bill has `amount` and `savedBillerId`.
      type: object
      required: [kind, title, date, recurrence]
      properties:
        kind: { $ref: '#/components/schemas/FactKind' }
        title: { type: string, minLength: 1, maxLength: 100 }
        date: { type: string, format: date }
        recurrence: { $ref: '#/components/schemas/Recurrence' }
        time: { $ref: '#/components/schemas/TimeOfDay' }
        amount: { $ref: './common.yaml#/components/schemas/Money' }
        savedBillerId: { type: string, format: uuid }
    Fact:
      type: object
      required: [id, kind, title, date, recurrence]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/FactKind' }
        title: { type: string }
        date: { type: string, format: date }
        recurrence: { $ref: '#/components/schemas/Recurrence' }
        time: { $ref: '#/components/schemas/TimeOfDay' }
        amount: { $ref: './common.yaml#/components/schemas/Money' }
        savedBillerId: { type: string, format: uuid }
        nextDate: { type: string, format: date, description: Absent if the only date has passed. }
    FactList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Fact' } }
    ReminderKind:
      type: string
      enum: [birthday, document_expiry, bill_due, custom, instalment]
    ReminderStatus:
      type: string
      enum: [scheduled, sent, dismissed]
    ReminderEvent:
      description: One occurrence of a fact, or one loan instalment.
      type: object
      required: [kind, title, date]
      properties:
        kind: { $ref: '#/components/schemas/ReminderKind' }
        title: { type: string, description: Empty for an instalment. }
        date: { type: string, format: date }
        time: { $ref: '#/components/schemas/TimeOfDay' }
        amount: { $ref: './common.yaml#/components/schemas/Money' }
        factId: { type: string, format: uuid }
        loanId: { type: string, format: uuid }
        billerId: { type: string, format: uuid }
        savedBillerId: { type: string, format: uuid }
    Reminder:
      type: object
      required: [id, event, remindAt, status, isScheduledOnDevice]
      properties:
        id: { type: string, format: uuid }
        event: { $ref: '#/components/schemas/ReminderEvent' }
        remindAt: { type: string, format: date-time }
        status: { $ref: '#/components/schemas/ReminderStatus' }
        isScheduledOnDevice: { type: boolean }
    ReminderList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Reminder' } }
    SnoozeDuration:
      description: '`tomorrow` ends at 09:00 in the time zone of the user.'
      type: string
      enum: [hour, tomorrow]
    SnoozeRequest:
      type: object
      required: [duration]
      properties:
        duration: { $ref: '#/components/schemas/SnoozeDuration' }
    DeviceScheduleEntry:
      type: object
      required: [id, remindAt]
      properties:
        id: { type: string, format: uuid }
        remindAt: { type: string, format: date-time }
    DeviceSchedule:
      type: object
      required: [items]
      properties:
        items:
          { type: array, maxItems: 64, items: { $ref: '#/components/schemas/DeviceScheduleEntry' } }
