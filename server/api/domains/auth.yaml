openapi: 3.0.3
info: { title: Sign-in and sessions, version: 1.0.0 }
paths:
  /auth/code:
    post:
      operationId: requestSignInCode
      summary: Sends a one-time code. The response does not reveal whether an account exists.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeRequest' }
      responses:
        '202':
          description: The code was sent.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CodeChallenge' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /auth/verify:
    post:
      operationId: verifySignInCode
      summary: Exchanges a one-time code for a pending session.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeVerification' }
      responses:
        '200':
          description: A session that stays pending until `nextStep` is completed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PendingSession' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /auth/handles/{handle}:
    get:
      operationId: getHandleAvailability
      security: [{ pendingSession: [] }]
      parameters:
        - {
            name: handle,
            in: path,
            required: true,
            schema: { $ref: './common.yaml#/components/schemas/Handle' },
          }
      responses:
        '200':
          description: Whether a new account can take the handle.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HandleAvailability' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /auth/register:
    post:
      operationId: registerAccount
      summary: Creates the account for the verified contact and activates the session.
      security: [{ pendingSession: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Registration' }
      responses:
        '201':
          description: The new account.
          content:
            application/json:
              schema: { $ref: './users.yaml#/components/schemas/Profile' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /auth/pin/verify:
    post:
      operationId: verifySessionPin
      summary: Checks the PIN and activates the session if it is pending.
      security: [{ pendingSession: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PinVerification' }
      responses:
        '200':
          description: The signed-in account.
          content:
            application/json:
              schema: { $ref: './users.yaml#/components/schemas/Profile' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /auth/device-key:
    put:
      operationId: enrollDeviceKey
      summary: Stores the public key that verifies this session's payment signatures.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeviceKeyEnrollment' }
      responses:
        '204': { description: The key is enrolled. }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    delete:
      operationId: revokeDeviceKey
      responses:
        '204': { description: The session has no device key. }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /auth/session:
    delete:
      operationId: revokeCurrentSession
      security: [{ pendingSession: [] }]
      responses:
        '204': { description: The session is revoked. }
        default: { $ref: './common.yaml#/components/responses/Problem' }
components:
  schemas:
    AuthErrorCode:
      description: >-
        `code_incorrect` and `pin_incorrect` carry `remainingAttemptCount`;
        `pin_locked` carries `retryAfterSeconds`. Only `unauthenticated` has status 401.
      type: string
      enum:
        - destination_invalid
        - code_delivery_failed
        - code_incorrect
        - code_expired
        - handle_taken
        - account_exists
        - pin_too_weak
        - pin_incorrect
        - pin_locked
        - payment_authorization_required
        - signature_invalid
    ContactChannel:
      type: string
      enum: [phone, email]
    SignInCodeRequest:
      type: object
      required: [channel, destination, language]
      properties:
        channel: { $ref: '#/components/schemas/ContactChannel' }
        destination: { type: string, maxLength: 254, description: E.164 number or e-mail address. }
        language: { $ref: './common.yaml#/components/schemas/Language' }
    CodeChallenge:
      type: object
      required: [challengeId, resendAfterSeconds]
      properties:
        challengeId: { type: string, format: uuid }
        resendAfterSeconds: { type: integer }
    OneTimeCode:
      type: string
      pattern: '^\d{6}$'
    CodeVerification:
      type: object
      required: [challengeId, code, deviceName]
      properties:
        challengeId: { type: string, format: uuid }
        code: { $ref: '#/components/schemas/OneTimeCode' }
        deviceName: { type: string, minLength: 1, maxLength: 100 }
    PendingSession:
      type: object
      required: [token, nextStep]
      properties:
        token: { type: string }
        nextStep: { type: string, enum: [register, verify_pin] }
    HandleAvailability:
      type: object
      required: [isAvailable]
      properties:
        isAvailable: { type: boolean }
    Registration:
      type: object
      required: [displayName, handle, homeCountry, timeZone, language, pin]
      properties:
        displayName: { $ref: './common.yaml#/components/schemas/DisplayName' }
        handle: { $ref: './common.yaml#/components/schemas/Handle' }
        homeCountry: { $ref: './common.yaml#/components/schemas/CountryCode' }
        timeZone: { $ref: './common.yaml#/components/schemas/TimeZone' }
        language: { $ref: './common.yaml#/components/schemas/Language' }
        pin: { $ref: './common.yaml#/components/schemas/Pin' }
    PinVerification:
      type: object
      required: [pin]
      properties:
        pin: { $ref: './common.yaml#/components/schemas/Pin' }
    DeviceKeyEnrollment:
      type: object
      required: [pin, publicKey]
      properties:
        pin: { $ref: './common.yaml#/components/schemas/Pin' }
        publicKey: { type: string, pattern: '^[0-9a-f]{64}$', description: Ed25519 key in hex. }
