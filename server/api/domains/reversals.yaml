openapi: 3.0.3
info: { title: Staff corrections and checks of the ledger, version: 1.0.0 }
paths:
  /staff/transactions:
    get:
      operationId: findTransactions
      summary: Finds transactions by reference or by user. Exactly one of the two is required.
      security: [{ staff: [] }]
      parameters:
        - { name: reference, in: query, schema: { type: string, maxLength: 20 } }
        - { name: handle, in: query, schema: { $ref: './common.yaml#/components/schemas/Handle' } }
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
      responses:
        '200':
          description: The matching transactions, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffTransactionPage' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /staff/transactions/{transactionId}/reversal:
    post:
      operationId: reverseTransaction
      summary: Undoes a completed payment with its fees, at most once.
      security: [{ staff: [] }]
      parameters:
        - { name: transactionId, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReversalRequest' }
      responses:
        '200':
          description: The reversed transaction.
          content:
            application/json:
              schema: { $ref: './wallet.yaml#/components/schemas/Transaction' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /staff/ledger/violations:
    get:
      operationId: listLedgerViolations
      security: [{ staff: [] }]
      responses:
        '200':
          description: Up to 100 violated invariants. A consistent ledger has none.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LedgerViolationList' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
components:
  schemas:
    ReversalStaffCode:
      type: string
      enum: [already_reversed, not_reversible]
    ReversalRequest:
      type: object
      required: [reason]
      properties:
        reason: { type: string, pattern: '\S', maxLength: 500, description: Kept in the audit log. }
    StaffTransaction:
      type: object
      required: [user, transaction]
      properties:
        user: { $ref: './common.yaml#/components/schemas/UserSummary' }
        transaction: { $ref: './wallet.yaml#/components/schemas/Transaction' }
    StaffTransactionPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StaffTransaction' } }
        nextCursor: { type: string }
    LedgerViolationList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { type: string } }
