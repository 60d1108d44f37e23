openapi: 3.0.3
info: { title: Payment attempts, version: 1.0.0 }
paths:
  /payments/{idempotencyKey}/resolve:
    post:
      operationId: resolvePayment
      summary: Returns the result of a payment attempt, or cancels the key if it has no result.
      parameters:
        - { name: idempotencyKey, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The final outcome of the attempt.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PaymentResolution' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
components:
  schemas:
    PaymentsErrorCode:
      type: string
      enum: [idempotency_key_reused, payment_cancelled]
    PaymentResolution:
      description: An accepted attempt has `transaction`; a rejected one has `problem`.
      type: object
      required: [outcome]
      properties:
        outcome: { type: string, enum: [accepted, rejected, cancelled] }
        transaction: { $ref: './wallet.yaml#/components/schemas/Transaction' }
        problem: { $ref: './common.yaml#/components/schemas/Problem' }
