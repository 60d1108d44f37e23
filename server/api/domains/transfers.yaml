openapi: 3.0.3
info: { title: Transfers and exchanges, version: 1.0.0 }
paths:
  /transfers:
    post:
      operationId: createTransfer
      summary: Sends money to another user.
      security:
        - { session: [], paymentPin: [] }
        - { session: [], paymentSignature: [] }
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TransferRequest' }
      responses:
        '201':
          description: The sender's transaction.
          content:
            application/json:
              schema: { $ref: './wallet.yaml#/components/schemas/Transaction' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /transfers/recipients:
    get:
      operationId: listRecentRecipients
      responses:
        '200':
          description: The users of the caller's latest transfers, most recent first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RecentRecipientList' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /exchanges:
    post:
      operationId: createExchange
      summary: Converts between two of the caller's balances.
      security:
        - { session: [], paymentPin: [] }
        - { session: [], paymentSignature: [] }
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ExchangeRequest' }
      responses:
        '201':
          description: The transaction in the source currency.
          content:
            application/json:
              schema: { $ref: './wallet.yaml#/components/schemas/Transaction' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
components:
  schemas:
    TransfersErrorCode:
      type: string
      enum: [self_transfer]
    TransferRequest:
      description: >-
        `currency` and `amountMinor` are what the recipient receives. To pay from another
        currency, add the `quoteId` of a quote with that target.
      type: object
      required: [recipientId, currency, amountMinor]
      properties:
        recipientId: { type: string, format: uuid }
        currency: { $ref: './common.yaml#/components/schemas/CurrencyCode' }
        amountMinor: { $ref: './common.yaml#/components/schemas/PositiveAmountMinor' }
        quoteId: { type: string, format: uuid }
        note: { $ref: './common.yaml#/components/schemas/Note' }
    ExchangeRequest:
      type: object
      required: [quoteId]
      properties:
        quoteId: { type: string, format: uuid }
    RecentRecipientList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/RecentRecipient' } }
    RecentRecipient:
      type: object
      required: [user, currency]
      properties:
        user: { $ref: './common.yaml#/components/schemas/UserSummary' }
        currency: { $ref: './common.yaml#/components/schemas/CurrencyCode' }
    TransferCard:
      description: The payload of a `transfer` message. Both users' transactions have the `reference`.
      type: object
      required: [amount, note, reference]
      properties:
        amount: { $ref: './common.yaml#/components/schemas/Money' }
        note: { type: string }
        reference: { type: string }
        isReversed: { type: boolean, x-go-type-skip-optional-pointer: true }
