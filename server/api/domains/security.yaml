openapi: 3.0.3
info: { title: 'Devices, PIN reset, contacts and freezes', version: 1.0.0 }
paths:
  /support:
    get:
      operationId: getSupport
      summary: Needs no session, because a user who has lost the phone cannot sign in.
      security: []
      responses:
        '200':
          description: How users reach staff.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Support' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /me/security:
    get:
      operationId: getSecurityStatus
      responses:
        '200':
          description: The caller's freezes, recovery code and pending PIN reset.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SecurityStatus' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /me/sessions:
    get:
      operationId: listDeviceSessions
      responses:
        '200':
          description: The current session, then up to 99 others by last activity.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeviceSessionList' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    delete:
      operationId: revokeOtherSessions
      responses:
        '204': { description: Only the current session remains. }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /me/sessions/{sessionId}:
    delete:
      operationId: revokeDeviceSession
      parameters:
        - { name: sessionId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: The session is revoked. }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /me/pin:
    put:
      operationId: changePin
      summary: Replaces the PIN and revokes all other sessions.
      security: [{ session: [], paymentPin: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewPin' }
      responses:
        '204': { description: The PIN is changed. }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /me/recovery-code:
    post:
      operationId: createRecoveryCode
      summary: Replaces the recovery code. The server keeps only its hash.
      security: [{ session: [], paymentPin: [] }]
      responses:
        '201':
          description: The new code.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RecoveryCode' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /me/contact/code:
    post:
      operationId: requestContactCode
      summary: Sends a code to a new phone number or e-mail address.
      security: [{ session: [], paymentPin: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ContactChange' }
      responses:
        '202':
          description: The code was sent.
          content:
            application/json:
              schema: { $ref: './auth.yaml#/components/schemas/CodeChallenge' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /me/contact:
    put:
      operationId: confirmContactChange
      summary: Stores the contact that received the code and notifies the previous contacts.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeConfirmation' }
      responses:
        '200':
          description: The updated profile.
          content:
            application/json:
              schema: { $ref: './users.yaml#/components/schemas/Profile' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /me/freeze:
    put:
      operationId: freezeOwnAccount
      responses:
        '204': { description: Outgoing payments are stopped. }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    delete:
      operationId: unfreezeOwnAccount
      summary: Removes the user's own freeze. A staff freeze stays.
      security: [{ session: [], paymentPin: [] }]
      responses:
        '204': { description: The user's freeze is removed. }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /pin-reset/code:
    post:
      operationId: requestPinResetCode
      summary: Sends a code to one of the caller's contacts.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PinResetCodeRequest' }
      responses:
        '202':
          description: The code was sent.
          content:
            application/json:
              schema: { $ref: './auth.yaml#/components/schemas/CodeChallenge' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /pin-reset/verification:
    post:
      operationId: verifyPinResetCode
      summary: Permits one reset for 15 minutes. A pending session has verified its sign-in code instead.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeConfirmation' }
      responses:
        '204': { description: The code is verified. }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /pin-reset/device-key:
    post:
      operationId: resetPinWithDeviceKey
      security: [{ session: [], paymentSignature: [] }]
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewPin' }
      responses:
        '200':
          description: The account, with all other sessions and all device keys revoked.
          content:
            application/json:
              schema: { $ref: './users.yaml#/components/schemas/Profile' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /pin-reset/recovery-code:
    post:
      operationId: resetPinWithRecoveryCode
      summary: Consumes the recovery code and activates the session if it is pending.
      security: [{ pendingSession: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RecoveryCodeReset' }
      responses:
        '200':
          description: The account, with all other sessions and all device keys revoked.
          content:
            application/json:
              schema: { $ref: './users.yaml#/components/schemas/Profile' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /pin-reset/requests:
    post:
      operationId: requestPinReset
      summary: Asks staff to approve a reset, which takes effect after a delay.
      security: [{ pendingSession: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewPin' }
      responses:
        '201':
          description: The reference that the user quotes to staff.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PinResetReceipt' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    delete:
      operationId: cancelPinResets
      responses:
        '204': { description: The account has no pending reset. }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /staff/pin-resets:
    get:
      operationId: listPinResets
      security: [{ staff: [] }]
      parameters:
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
      responses:
        '200':
          description: One page of pending resets, oldest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffPinResetPage' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /staff/pin-resets/{reference}:
    delete:
      operationId: rejectPinReset
      security: [{ staff: [] }]
      parameters:
        - $ref: '#/components/parameters/PinResetReference'
      responses:
        '204': { description: The reset is rejected. }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /staff/pin-resets/{reference}/approval:
    put:
      operationId: approvePinReset
      summary: Starts the delay and discards the user's other requests. A repeat changes nothing.
      security: [{ staff: [] }]
      parameters:
        - $ref: '#/components/parameters/PinResetReference'
      responses:
        '200':
          description: The approved reset.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffPinReset' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /staff/accounts/{handle}/freeze:
    put:
      operationId: freezeAccount
      security: [{ staff: [] }]
      parameters:
        - $ref: '#/components/parameters/AccountHandle'
      responses:
        '204': { description: Outgoing payments are stopped. }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    delete:
      operationId: unfreezeAccount
      summary: Removes the staff freeze. The user's own freeze stays.
      security: [{ staff: [] }]
      parameters:
        - $ref: '#/components/parameters/AccountHandle'
      responses:
        '204': { description: The staff freeze is removed. }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /staff/accounts/{handle}/sessions:
    delete:
      operationId: revokeAccountSessions
      security: [{ staff: [] }]
      parameters:
        - $ref: '#/components/parameters/AccountHandle'
      responses:
        '204': { description: The account has no session. }
        default: { $ref: './common.yaml#/components/responses/Problem' }
components:
  parameters:
    AccountHandle:
      name: handle
      in: path
      required: true
      schema: { $ref: './common.yaml#/components/schemas/Handle' }
    PinResetReference:
      name: reference
      in: path
      required: true
      description: Case and hyphens are ignored.
      schema: { type: string, maxLength: 40 }
  schemas:
    SecurityErrorCode:
      type: string
      enum:
        - contact_taken
        - contact_unchanged
        - frozen_by_staff
        - recovery_code_incorrect
        - reset_code_required
    Support:
      type: object
      properties:
        contact: { type: string, description: Absent if the operator has configured none. }
    SecurityStatus:
      type: object
      required: [isFrozenByUser, isFrozenByStaff, hasRecoveryCode]
      properties:
        isFrozenByUser: { type: boolean }
        isFrozenByStaff: { type: boolean }
        hasRecoveryCode: { type: boolean }
        pinReset: { $ref: '#/components/schemas/PendingPinReset' }
    PendingPinReset:
      type: object
      required: [deviceName, createdAt]
      properties:
        deviceName: { type: string }
        createdAt: { type: string, format: date-time }
        effectiveAt: { type: string, format: date-time, description: Absent until staff approve. }
    DeviceSession:
      type: object
      required: [id, deviceName, isCurrent, createdAt, lastActiveAt]
      properties:
        id: { type: string, format: uuid }
        deviceName: { type: string }
        isCurrent: { type: boolean }
        createdAt: { type: string, format: date-time }
        lastActiveAt: { type: string, format: date-time, description: Accurate to 5 minutes. }
    DeviceSessionList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/DeviceSession' } }
    NewPin:
      type: object
      required: [newPin]
      properties:
        newPin: { $ref: './common.yaml#/components/schemas/Pin' }
    RecoveryCode:
      type: object
      required: [code]
      properties:
        code: { type: string, example: 7K2M-94QD-X3TB-0HWE }
    RecoveryCodeReset:
      type: object
      required: [recoveryCode, newPin]
      properties:
        recoveryCode: { type: string, maxLength: 64 }
        newPin: { $ref: './common.yaml#/components/schemas/Pin' }
    ContactChange:
      type: object
      required: [channel, destination]
      properties:
        channel: { $ref: './auth.yaml#/components/schemas/ContactChannel' }
        destination: { type: string, maxLength: 254 }
    CodeConfirmation:
      type: object
      required: [challengeId, code]
      properties:
        challengeId: { type: string, format: uuid }
        code: { $ref: './auth.yaml#/components/schemas/OneTimeCode' }
    PinResetCodeRequest:
      type: object
      required: [channel]
      properties:
        channel: { $ref: './auth.yaml#/components/schemas/ContactChannel' }
    PinResetReceipt:
      type: object
      required: [reference, delaySeconds]
      properties:
        reference: { type: string, example: 7K2M-94QD }
        delaySeconds: { type: integer }
    StaffPinReset:
      type: object
      required: [reference, user, verifiedContact, deviceName, createdAt]
      properties:
        reference: { type: string }
        user: { $ref: './common.yaml#/components/schemas/UserSummary' }
        verifiedContact: { type: string, description: The destination of the requester's code. }
        deviceName: { type: string }
        createdAt: { type: string, format: date-time }
        effectiveAt: { type: string, format: date-time }
    StaffPinResetPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StaffPinReset' } }
        nextCursor: { type: string }
