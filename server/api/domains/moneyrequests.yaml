openapi: 3.0.3
info: { title: Money requests, version: 1.0.0 }
paths:
  /money-requests:
    get:
      operationId: listOpenMoneyRequests
      parameters:
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
      responses:
        '200':
          description: The open requests that the caller made or has yet to answer, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MoneyRequestPage' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    post:
      operationId: createMoneyRequest
      summary: Creates a request and posts its card in the chat.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MoneyRequestDraft' }
      responses:
        '201':
          description: The new request, or the existing one if `id` repeats.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MoneyRequest' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /money-requests/{requestId}:
    get:
      operationId: getMoneyRequest
      parameters: [{ $ref: '#/components/parameters/RequestId' }]
      responses:
        '200':
          description: A request of which the caller is the requester or a payer.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MoneyRequest' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /money-requests/{requestId}/pay:
    post:
      operationId: payMoneyRequest
      summary: Pays the caller's share.
      security:
        - { session: [], paymentPin: [] }
        - { session: [], paymentSignature: [] }
      parameters:
        - $ref: '#/components/parameters/RequestId'
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MoneyRequestPayment' }
      responses:
        '201':
          description: The payer's transaction, whose `subjectId` is the request.
          content:
            application/json:
              schema: { $ref: './wallet.yaml#/components/schemas/Transaction' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /money-requests/{requestId}/decline:
    post:
      operationId: declineMoneyRequest
      summary: Declines the caller's share. A repeat changes nothing.
      parameters: [{ $ref: '#/components/parameters/RequestId' }]
      responses:
        '204': { description: The share is declined. }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /money-requests/{requestId}/cancel:
    post:
      operationId: cancelMoneyRequest
      summary: Cancels the open shares of the caller's request. A repeat changes nothing.
      parameters: [{ $ref: '#/components/parameters/RequestId' }]
      responses:
        '204': { description: No share is open. }
        default: { $ref: './common.yaml#/components/responses/Problem' }
components:
  parameters:
    RequestId: { name: requestId, in: path, required: true, schema: { type: string, format: uuid } }
  schemas:
    MoneyRequestsErrorCode:
      type: string
      enum: [money_request_paid, money_request_expired, money_request_closed]
    MoneyRequestsServerEvents:
      type: object
      properties:
        'request:update': { $ref: '#/components/schemas/MoneyRequest' }
    MoneyRequestDraft:
      description: The total is the sum of `shares` and `requesterShareMinor`.
      type: object
      required: [id, currency, shares]
      properties:
        id: { type: string, format: uuid, description: Chosen by the client. }
        chatId:
          description: Required for several payers. The default is the direct chat with the payer.
          type: string
          format: uuid
        currency: { $ref: './common.yaml#/components/schemas/CurrencyCode' }
        shares:
          type: array
          minItems: 1
          maxItems: 255
          items: { $ref: '#/components/schemas/MoneyRequestShareDraft' }
        requesterShareMinor:
          description: The part of a split bill that the requester bears.
          type: integer
          format: int64
          minimum: 0
          maximum: 10000000000000
          x-go-type-skip-optional-pointer: true
        note: { $ref: './common.yaml#/components/schemas/Note' }
    MoneyRequestShareDraft:
      type: object
      required: [payerId, amountMinor]
      properties:
        payerId: { type: string, format: uuid }
        amountMinor: { $ref: './common.yaml#/components/schemas/PositiveAmountMinor' }
    MoneyRequestPayment:
      type: object
      properties:
        quoteId: { type: string, format: uuid, description: Pays from another currency. }
    MoneyRequestStatus:
      description: Only a request with several shares can be `partly_paid`.
      type: string
      enum: [open, paid, partly_paid, declined, cancelled, expired]
    MoneyRequest:
      description: Also the payload of a `money_request` message.
      type: object
      required: [id, chatId, requester, total, shares, note, status, createdAt, expiresAt]
      properties:
        id: { type: string, format: uuid }
        chatId: { type: string, format: uuid }
        requester: { $ref: './common.yaml#/components/schemas/UserSummary' }
        total: { $ref: './common.yaml#/components/schemas/Money' }
        shares: { type: array, items: { $ref: '#/components/schemas/MoneyRequestShare' } }
        note: { type: string }
        status: { $ref: '#/components/schemas/MoneyRequestStatus' }
        createdAt: { type: string, format: date-time }
        expiresAt: { type: string, format: date-time }
    MoneyRequestShare:
      type: object
      required: [payer, amountMinor, status]
      properties:
        payer: { $ref: './common.yaml#/components/schemas/UserSummary' }
        amountMinor: { type: integer, format: int64 }
        status: { $ref: '#/components/schemas/MoneyRequestStatus' }
    MoneyRequestPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MoneyRequest' } }
        nextCursor: { type: string }
