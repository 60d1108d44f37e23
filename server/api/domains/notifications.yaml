openapi: 3.0.3
info: { title: Notifications, version: 1.0.0 }
paths:
  /notifications/preferences:
    get:
      operationId: getNotificationPreferences
      responses:
        '200':
          description: The kinds that the caller receives, on all devices.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPreferences' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /notifications/preferences/{kind}:
    put:
      operationId: setNotificationPreference
      parameters:
        - name: kind
          in: path
          required: true
          schema: { $ref: '#/components/schemas/OptionalNotificationKind' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NotificationPreferenceUpdate' }
      responses:
        '204': { description: The preference is stored. }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /notifications/push-token:
    put:
      operationId: registerPushToken
      summary: Sends the user's push notifications to this token until the session ends.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushToken' }
      responses:
        '204': { description: The token is stored. }
        default: { $ref: './common.yaml#/components/responses/Problem' }
components:
  schemas:
    NotificationsServerEvents:
      type: object
      properties:
        'notification:new': { $ref: '#/components/schemas/UserNotification' }
    NotificationKind:
      type: string
      enum: [messages, payments, requests, calls, reminders, parcels, security]
    OptionalNotificationKind:
      description: The kinds that a user can turn off.
      type: string
      enum: [messages, payments, requests, calls, reminders, parcels]
    NotificationPreferences:
      type: object
      required: [messages, payments, requests, calls, reminders, parcels]
      properties:
        messages: { type: boolean }
        payments: { type: boolean }
        requests: { type: boolean }
        calls: { type: boolean }
        reminders: { type: boolean }
        parcels: { type: boolean }
    NotificationPreferenceUpdate:
      type: object
      required: [isEnabled]
      properties:
        isEnabled: { type: boolean }
    PushToken:
      type: object
      required: [platform, token]
      properties:
        platform: { type: string, enum: [ios, android] }
        token: { type: string, pattern: '^[!-~]+$', maxLength: 1024 }
    UserNotification:
      description: A push notification carries only `id`, `kind` and `route`.
      type: object
      required: [id, kind, route]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/NotificationKind' }
        route: { type: string, description: The app's path that a tap opens. }
        sender: { $ref: './common.yaml#/components/schemas/UserSummary' }
        title: { type: string, x-go-type-skip-optional-pointer: true }
        text: { type: string, x-go-type-skip-optional-pointer: true }
        amount: { $ref: './common.yaml#/components/schemas/Money' }
