openapi: 3.0.3
info: { title: Payments through the provider, version: 1.0.0 }
paths:
  /external-payments/{paymentId}:
    get:
      operationId: getExternalPayment
      summary: Returns the details of a top-up, cash-out or bill. The ID is its `subjectId`.
      parameters:
        - { name: paymentId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The payment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ExternalPayment' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /external-payments/{paymentId}/cancel:
    post:
      operationId: cancelExternalPayment
      summary: Cancels a pending payment that has instructions, once the provider confirms it.
      parameters:
        - { name: paymentId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: The payment is cancelled. }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /provider/webhooks:
    post:
      operationId: receiveProviderWebhook
      summary: Receives an `Event` of provider.yaml. The signature authenticates it.
      security: []
      parameters:
        - { name: X-Provider-Signature, in: header, schema: { type: string, maxLength: 64 } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { type: object }
      responses:
        '204': { description: The event is applied or has no effect. }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /staff/stale-payments:
    get:
      operationId: listStalePayments
      security: [{ staff: [] }]
      parameters:
        - name: minutes
          in: query
          description: The minimum age. The default is 15.
          schema: { type: integer, minimum: 0, maximum: 525600 }
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
      responses:
        '200':
          description: The payments that have been pending for too long, oldest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StalePaymentPage' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /staff/chargebacks:
    get:
      operationId: listChargebacks
      security: [{ staff: [] }]
      parameters:
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
      responses:
        '200':
          description: The chargebacks with a debt or a user frozen by staff, oldest top-up first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChargebackPage' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /staff/chargebacks/{paymentId}/collection:
    post:
      operationId: collectDebt
      summary: Debits as much of the debt as the user's balance in its currency covers.
      security: [{ staff: [] }]
      parameters:
        - { name: paymentId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The amount by which the debt fell, and the rest.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DebtReduction' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /staff/chargebacks/{paymentId}/write-off:
    post:
      operationId: writeOffDebt
      summary: Posts the remaining debt as a loss.
      security: [{ staff: [] }]
      parameters:
        - { name: paymentId, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DebtWriteOff' }
      responses:
        '200':
          description: The amount by which the debt fell, and the rest.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DebtReduction' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
components:
  schemas:
    ExternalPaymentsStaffCode:
      type: string
      enum: [no_debt]
    ExternalPaymentsErrorCode:
      type: string
      enum: [provider_declined, provider_cancelled, provider_expired, payment_not_cancellable]
    ExternalPayment:
      type: object
      required: [id, channel, country, amount, feeMinor]
      properties:
        id: { type: string, format: uuid }
        channel: { type: string, enum: [card, ewallet, bank, cash, biller] }
        country: { $ref: './common.yaml#/components/schemas/CountryCode' }
        amount: { $ref: './common.yaml#/components/schemas/Money' }
        feeMinor: { type: integer, format: int64, description: In the currency of `amount`. }
        beneficiaryName: { type: string, x-go-type-skip-optional-pointer: true }
        accountNumber: { type: string, x-go-type-skip-optional-pointer: true }
        billerId: { type: string, format: uuid }
        fieldValues:
          type: object
          additionalProperties: { type: string }
          x-go-type-skip-optional-pointer: true
        instructions: { $ref: '#/components/schemas/PaymentInstructions' }
    PaymentInstructions:
      description: Present while a payment waits for a pickup, a cash deposit or a bank transfer.
      type: object
      required: [code, expiresAt]
      properties:
        code: { type: string }
        expiresAt: { type: string, format: date-time }
        accountHolder: { type: string }
        accountNumber: { type: string }
        bankCode: { type: string }
      x-go-type: provider.Instructions
      x-go-type-import: { path: tidewire/server/internal/gateways/provider }
    StalePayment:
      type: object
      required: [id, reference, handle, type, channel, currency, amountMinor, createdAt]
      properties:
        id: { type: string, format: uuid, description: The payment's ID at the provider. }
        reference: { type: string }
        handle: { type: string }
        type: { $ref: './wallet.yaml#/components/schemas/TransactionType' }
        channel: { type: string }
        currency: { $ref: './common.yaml#/components/schemas/CurrencyCode' }
        amountMinor: { type: integer, format: int64 }
        createdAt: { type: string, format: date-time }
    StalePaymentPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StalePayment' } }
        nextCursor: { type: string }
    Chargeback:
      type: object
      required: [id, reference, handle, currency, amountMinor, debtMinor, createdAt]
      properties:
        id: { type: string, format: uuid, description: The top-up's ID at the provider. }
        reference: { type: string }
        handle: { type: string }
        currency: { $ref: './common.yaml#/components/schemas/CurrencyCode' }
        amountMinor: { type: integer, format: int64, description: The top-up with its fee. }
        debtMinor: { type: integer, format: int64 }
        createdAt: { type: string, format: date-time, description: The time of the top-up. }
    ChargebackPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Chargeback' } }
        nextCursor: { type: string }
    DebtWriteOff:
      type: object
      required: [reason]
      properties:
        reason: { type: string, pattern: '\S', maxLength: 500, description: Kept in the audit log. }
    DebtReduction:
      type: object
      required: [amount, remainingDebt]
      properties:
        amount: { $ref: './common.yaml#/components/schemas/Money' }
        remainingDebt: { $ref: './common.yaml#/components/schemas/Money' }
