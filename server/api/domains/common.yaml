openapi: 3.0.3
info: { title: Schemas that several domains share, version: 1.0.0 }
paths: {}
components:
  parameters:
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      required: true
      description: Identifies one payment attempt. A repeat returns the first result.
      schema: { type: string, format: uuid }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string, maxLength: 200 }
    Limit:
      name: limit
      in: query
      schema: { type: integer, minimum: 1, maximum: 100 }
  responses:
    Problem:
      description: The request was rejected or failed.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
  schemas:
    CommonErrorCode:
      type: string
      enum:
        - invalid_request
        - unauthenticated
        - forbidden
        - not_found
        - request_timeout
        - request_too_large
        - rate_limited
        - feature_unavailable
        - service_unavailable
        - internal_error
    Problem:
      description: RFC 9457 problem details.
      type: object
      required: [title, status, code, detail]
      properties:
        title: { type: string }
        status: { type: integer }
        code: { type: string, description: A stable value of `ErrorCode`. }
        detail: { type: string, description: For developers; never shown to users. }
        parameters:
          description: Values for the user's message, such as `retryAfterSeconds`.
          type: object
          additionalProperties: true
          x-go-type-skip-optional-pointer: true
    CurrencyCode:
      type: string
      enum: [USD, EUR, GBP, CHF, PLN, TRY, AED, KWD, INR, PHP, JPY, MXN]
      x-go-type: money.Currency
      x-go-type-import: { path: tidewire/server/internal/money }
    CountryCode:
      description: ISO 3166-1 alpha-2.
      type: string
      pattern: '^[A-Z]{2}$'
    Language:
      type: string
      enum: [en, de]
    PositiveAmountMinor:
      type: integer
      format: int64
      minimum: 1
      maximum: 10000000000000
    Money:
      type: object
      required: [currency, amountMinor]
      properties:
        currency: { $ref: '#/components/schemas/CurrencyCode' }
        amountMinor: { type: integer, format: int64 }
      x-go-type: money.Money
      x-go-type-import: { path: tidewire/server/internal/money }
    Decimal:
      type: string
      pattern: '^\d{1,12}(\.\d{1,18})?$'
    Pin:
      type: string
      pattern: '^\d{6}$'
    Handle:
      type: string
      pattern: '^[a-z][a-z0-9_]{2,19}$'
    DisplayName:
      type: string
      minLength: 1
      maxLength: 60
    TimeZone:
      description: IANA name, such as Europe/Berlin.
      type: string
      minLength: 1
      maxLength: 64
    Note:
      type: string
      maxLength: 140
    UserSummary:
      description: What one user may see of another.
      type: object
      required: [id, displayName, handle, homeCountry]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        handle: { type: string }
        homeCountry: { $ref: '#/components/schemas/CountryCode' }
        avatarFileId: { type: string, format: uuid }
