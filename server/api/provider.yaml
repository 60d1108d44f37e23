openapi: 3.0.3
info:
  title: Payment provider
  version: 1.0.0
  description: |
    The interface that Tidewire requires of its payment provider. Amounts are integer minor units
    with the ISO 4217 exponent.

    Tidewire chooses every ID, and the ID is the idempotency key: a repeated PUT creates nothing and
    returns the current state. A rejection is a 200 response with the status `declined`. After any
    response that is not listed here, Tidewire treats the outcome as unknown and asks again.

    On every status change the provider posts an `Event` to Tidewire's `/provider/webhooks`, and
    retries until it receives 204. The header `X-Provider-Signature` holds the HMAC-SHA256 of the
    body in hex, keyed with the webhook secret. Events may repeat and arrive in any order.
security:
  - apiKey: []
paths:
  /v1/method-setups/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: putMethodSetup
      summary: Starts a hosted card form, or asks the owner of a wallet to confirm the link.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MethodSetupRequest' }
      responses:
        '200': { $ref: '#/components/responses/MethodSetup' }
    get:
      operationId: getMethodSetup
      responses:
        '200': { $ref: '#/components/responses/MethodSetup' }
        '404': { description: The provider has no setup with this ID. }
    delete:
      operationId: deleteMethodSetup
      summary: Ends a pending setup, or revokes the token of a confirmed one.
      responses:
        '204': { description: The setup no longer exists. }
  /v1/payments/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: putPayment
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PaymentRequest' }
      responses:
        '200': { $ref: '#/components/responses/Payment' }
    get:
      operationId: getPayment
      responses:
        '200': { $ref: '#/components/responses/Payment' }
        '404': { description: The provider never received this payment. }
  /v1/payments/{id}/cancel:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: cancelPayment
      summary: Cancels the payment if that is still possible, and returns its state either way.
      description: >-
        The body is that of the PUT. A payment that the provider has not received is stored as
        `cancelled`, so that a delayed PUT moves no money.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PaymentRequest' }
      responses:
        '200': { $ref: '#/components/responses/Payment' }
components:
  securitySchemes:
    apiKey: { type: http, scheme: bearer }
  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
  responses:
    MethodSetup:
      description: The current state.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/MethodSetup' }
    Payment:
      description: The current state.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Payment' }
  schemas:
    Language:
      description: The language of the hosted form and of every `reason`.
      type: string
      enum: [en, de]
    Money:
      type: object
      required: [currency, amountMinor]
      properties:
        currency: { type: string, pattern: '^[A-Z]{3}$' }
        amountMinor: { type: integer, format: int64, minimum: 1 }
    MethodSetupRequest:
      type: object
      additionalProperties: false
      required: [kind, language]
      properties:
        kind: { type: string, enum: [card, ewallet] }
        language: { $ref: '#/components/schemas/Language' }
        returnUrl: { type: string, description: Where the card form redirects when it ends. }
        walletId: { type: string }
    MethodSetup:
      type: object
      additionalProperties: false
      required: [id, status]
      properties:
        id: { type: string, format: uuid }
        status: { type: string, enum: [pending, succeeded, declined] }
        reason: { type: string, description: Shown to the user. }
        formUrl: { type: string }
        method: { $ref: '#/components/schemas/Method' }
    Method:
      type: object
      additionalProperties: false
      required: [token, fingerprint, label]
      properties:
        token: { type: string }
        fingerprint: { type: string, description: Equal for two setups of one card or wallet. }
        label: { type: string, description: The card's brand or the wallet's ID. }
        last4: { type: string }
        expiryYear: { type: integer }
        expiryMonth: { type: integer, minimum: 1, maximum: 12 }
    PaymentRequest:
      type: object
      additionalProperties: false
      required: [direction, channel, country, amount, language]
      properties:
        direction: { type: string, enum: [collection, payout] }
        channel: { type: string, enum: [card, ewallet, bank, cash, biller] }
        country: { type: string, pattern: '^[A-Z]{2}$' }
        amount: { $ref: '#/components/schemas/Money' }
        language: { $ref: '#/components/schemas/Language' }
        methodToken: { type: string, description: For a card or wallet. }
        beneficiaryName: { type: string, description: For a bank or cash payout. }
        accountNumber: { type: string, description: For a bank payout. }
        bankCode: { type: string, description: For a bank payout without an IBAN or CLABE. }
        billerCode: { type: string }
        billerFields: { type: object, additionalProperties: { type: string } }
    Payment:
      type: object
      additionalProperties: false
      required: [id, status, amount]
      properties:
        id: { type: string, format: uuid }
        status:
          description: >-
            `pending` changes once, to `succeeded`, `declined`, `cancelled` or `expired`. A
            collection that has succeeded may later become `charged_back`.
          type: string
          enum: [pending, succeeded, declined, cancelled, expired, charged_back]
        amount: { $ref: '#/components/schemas/Money' }
        reason: { type: string, description: Shown to the user. }
        instructions: { $ref: '#/components/schemas/Instructions' }
    Instructions:
      description: What a person needs to collect cash, pay in cash or make a bank transfer.
      type: object
      additionalProperties: false
      required: [code, expiresAt]
      properties:
        code: { type: string }
        expiresAt: { type: string, format: date-time }
        accountHolder: { type: string }
        accountNumber: { type: string }
        bankCode: { type: string }
    Event:
      description: Holds the new state of one payment or one setup.
      type: object
      properties:
        payment: { $ref: '#/components/schemas/Payment' }
        methodSetup: { $ref: '#/components/schemas/MethodSetup' }
