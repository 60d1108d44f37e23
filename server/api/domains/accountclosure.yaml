openapi: 3.0.3
info: { title: Account closure, version: 1.0.0 }
paths:
  /me/closure:
    get:
      operationId: listClosureBlockers
      responses:
        '200':
          description: What prevents the closure. Empty if the account can be closed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClosureBlockerList' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    post:
      operationId: closeAccount
      summary: Erases the personal data and revokes every session. The ledger is unchanged.
      security: [{ session: [], paymentPin: [] }]
      responses:
        '204': { description: The account is closed. }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /me/closure/call-credit-refund:
    post:
      operationId: refundCallCredit
      responses:
        '204': { description: Any call credit has moved to the wallet. }
        default: { $ref: './common.yaml#/components/responses/Problem' }
components:
  schemas:
    AccountClosureErrorCode:
      type: string
      enum: [closure_blocked]
    ClosureBlockerKind:
      type: string
      enum: [freeze, balance, call_credit, debt, loan, pending_payment, parcel, call]
    ClosureBlocker:
      type: object
      required: [kind]
      properties:
        kind: { $ref: '#/components/schemas/ClosureBlockerKind' }
        amount: { $ref: './common.yaml#/components/schemas/Money' }
        transactionId: { type: string, format: uuid, description: Set for a pending payment. }
    ClosureBlockerList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ClosureBlocker' } }
