openapi: 3.0.3
info: { title: Profiles and user lookup, version: 1.0.0 }
paths:
  /me:
    get:
      operationId: getProfile
      responses:
        '200':
          description: The caller's profile.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    patch:
      operationId: updateProfile
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfileUpdate' }
      responses:
        '200':
          description: The updated profile.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /users/lookup:
    post:
      operationId: lookUpUser
      summary: Finds one user by exact handle or phone number. Rate-limited per caller.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserLookup' }
      responses:
        '200':
          description: The matching user.
          content:
            application/json:
              schema: { $ref: './common.yaml#/components/schemas/UserSummary' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
components:
  schemas:
    UsersErrorCode:
      type: string
      enum: [user_not_found, account_closed]
    Profile:
      type: object
      required:
        [id, displayName, handle, homeCountry, timeZone, language, displayCurrency, createdAt]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        handle: { type: string }
        phone: { type: string }
        email: { type: string }
        avatarFileId: { type: string, format: uuid }
        homeCountry: { $ref: './common.yaml#/components/schemas/CountryCode' }
        timeZone: { type: string }
        language: { $ref: './common.yaml#/components/schemas/Language' }
        displayCurrency: { $ref: './common.yaml#/components/schemas/CurrencyCode' }
        createdAt: { type: string, format: date-time }
    ProfileUpdate:
      type: object
      properties:
        displayName: { $ref: './common.yaml#/components/schemas/DisplayName' }
        homeCountry: { $ref: './common.yaml#/components/schemas/CountryCode' }
        timeZone: { $ref: './common.yaml#/components/schemas/TimeZone' }
        language: { $ref: './common.yaml#/components/schemas/Language' }
        displayCurrency: { $ref: './common.yaml#/components/schemas/CurrencyCode' }
    UserLookup:
      description: Exactly one of `handle` and `phone`.
      type: object
      additionalProperties: false
      minProperties: 1
      maxProperties: 1
      properties:
        handle: { $ref: './common.yaml#/components/schemas/Handle' }
        phone: { type: string, pattern: '^\+[1-9]\d{5,14}$' }
