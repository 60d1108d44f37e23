openapi: 3.0.3
info: { title: 'Chat history, alerts and spending reports of the assistant', version: 1.0.0 }
paths:
  /assistant/messages:
    get:
      operationId: listAssistantMessages
      parameters:
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
      responses:
        '200':
          description: One page, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AssistantMessagePage' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /assistant/messages/{messageId}:
    put:
      operationId: saveAssistantMessage
      summary: Stores a question with the app's answer. A repeat of the ID changes nothing.
      parameters:
        - { name: messageId, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AssistantMessageInput' }
      responses:
        '204': { description: The message is stored. }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /assistant/read-marker:
    put:
      operationId: markAssistantMessagesRead
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AssistantReadMarker' }
      responses:
        '204': { description: The messages up to the marker are read. }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /assistant/alerts:
    get:
      operationId: listAlerts
      responses:
        '200':
          description: The alerts whose conditions hold now.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AlertList' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /assistant/spending:
    get:
      operationId: getSpendingSummary
      summary: Sums the payments to others from `from` to `to` inclusive, with fees.
      parameters:
        - { name: from, in: query, required: true, schema: { type: string, format: date } }
        - { name: to, in: query, required: true, schema: { type: string, format: date } }
        - {
            name: currency,
            in: query,
            schema: { $ref: './common.yaml#/components/schemas/CurrencyCode' },
          }
        - {
            name: type,
            in: query,
            schema: { $ref: './wallet.yaml#/components/schemas/TransactionType' },
          }
        - { name: search, in: query, schema: { type: string, maxLength: 100 } }
      responses:
        '200':
          description: The sums.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SpendingSummary' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
components:
  schemas:
    AssistantDetail:
      type: object
      required: [label, value]
      properties:
        label: { type: string, maxLength: 200 }
        value: { type: string, maxLength: 200 }
    AssistantLink:
      type: object
      required: [label, route]
      properties:
        label: { type: string, maxLength: 100 }
        route:
          { type: string, maxLength: 2000, pattern: '^/[a-z]', description: A route of the app. }
    AssistantAnswer:
      type: object
      required: [text]
      properties:
        text: { type: string, minLength: 1, maxLength: 1000 }
        details:
          { type: array, maxItems: 20, items: { $ref: '#/components/schemas/AssistantDetail' } }
        link: { $ref: '#/components/schemas/AssistantLink' }
        event: { $ref: './reminders.yaml#/components/schemas/ReminderEvent' }
        hasExamples: { type: boolean, description: Offers what the assistant can do. }
    AssistantMessageInput:
      type: object
      required: [question, answer]
      properties:
        question: { type: string, minLength: 1, maxLength: 500 }
        answer: { $ref: '#/components/schemas/AssistantAnswer' }
    DueReminder:
      type: object
      required: [reminderId, remindAt, event]
      properties:
        reminderId: { type: string, format: uuid }
        remindAt: { type: string, format: date-time }
        event: { $ref: './reminders.yaml#/components/schemas/ReminderEvent' }
    AssistantMessage:
      description: Either a question with its answer, or a due reminder.
      type: object
      required: [id, sequence, createdAt]
      properties:
        id: { type: string, format: uuid }
        sequence: { type: integer, format: int64 }
        question: { type: string }
        answer: { $ref: '#/components/schemas/AssistantAnswer' }
        dueReminder: { $ref: '#/components/schemas/DueReminder' }
        createdAt: { type: string, format: date-time }
    AssistantMessagePage:
      type: object
      required: [items, unreadCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AssistantMessage' } }
        unreadCount: { type: integer }
        nextCursor: { type: string }
    AssistantReadMarker:
      type: object
      required: [sequence]
      properties:
        sequence: { type: integer, format: int64, minimum: 1 }
    AlertKind:
      type: string
      enum: [low_balance, parcel_held, card_expiring, request_expiring, own_request_expiring]
    Alert:
      type: object
      required: [kind, subjectId, title]
      properties:
        kind: { $ref: '#/components/schemas/AlertKind' }
        subjectId:
          description: The reminder, parcel or card, or the chat of the money request.
          type: string
          format: uuid
        title: { type: string, description: Names the subject. Empty for an instalment. }
        date: { type: string, format: date }
        amount: { $ref: './common.yaml#/components/schemas/Money' }
    AlertList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Alert' } }
    SpendingCategory:
      type: object
      required: [type, amount]
      properties:
        type: { $ref: './wallet.yaml#/components/schemas/TransactionType' }
        amount: { $ref: './common.yaml#/components/schemas/Money' }
    SpendingSummary:
      description: '`total` is in the requested or display currency. It is absent if a rate is missing.'
      type: object
      required: [categories]
      properties:
        total: { $ref: './common.yaml#/components/schemas/Money' }
        categories: { type: array, items: { $ref: '#/components/schemas/SpendingCategory' } }
