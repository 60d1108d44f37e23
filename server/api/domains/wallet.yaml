openapi: 3.0.3
info: { title: Balances and transaction history, version: 1.0.0 }
paths:
  /wallet:
    get:
      operationId: getWallet
      responses:
        '200':
          description: The caller's balances.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Wallet' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /wallet/balances/{currency}:
    put:
      operationId: openBalance
      summary: Opens a balance at zero. An open balance is left unchanged.
      parameters:
        - {
            name: currency,
            in: path,
            required: true,
            schema: { $ref: './common.yaml#/components/schemas/CurrencyCode' },
          }
      responses:
        '200':
          description: The wallet with the balance.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Wallet' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /transactions:
    get:
      operationId: listTransactions
      parameters:
        - {
            name: currency,
            in: query,
            schema: { $ref: './common.yaml#/components/schemas/CurrencyCode' },
          }
        - { name: type, in: query, schema: { $ref: '#/components/schemas/TransactionType' } }
        - name: search
          in: query
          description: Matches the counterparty, title, note or reference, ignoring case and accents.
          schema: { type: string, maxLength: 100 }
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
      responses:
        '200':
          description: One page, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TransactionPage' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /transactions/{transactionId}:
    get:
      operationId: getTransaction
      parameters:
        - { name: transactionId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The transaction.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Transaction' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
components:
  schemas:
    WalletErrorCode:
      type: string
      enum: [insufficient_funds, account_frozen, amount_too_large]
    Wallet:
      type: object
      required: [displayCurrency, balances]
      properties:
        displayCurrency: { $ref: './common.yaml#/components/schemas/CurrencyCode' }
        totalMinor:
          description: All balances in `displayCurrency`. Absent when a required rate is missing.
          type: integer
          format: int64
        balances: { type: array, items: { $ref: '#/components/schemas/Balance' } }
    Balance:
      type: object
      required: [currency, amountMinor]
      properties:
        currency: { $ref: './common.yaml#/components/schemas/CurrencyCode' }
        amountMinor: { type: integer, format: int64 }
        displayAmountMinor:
          description: The value in the display currency. Absent when the rate is missing.
          type: integer
          format: int64
    TransactionType:
      type: string
      enum:
        - purchase
        - transfer_out
        - transfer_in
        - exchange
        - bill
        - topup
        - cashout
        - loan_disbursal
        - loan_repayment
        - call_credit
        - forwarding_fee
        - refund
        - chargeback
    TransactionStatus:
      type: string
      enum: [pending, completed, failed, reversed]
    TransactionDirection:
      type: string
      enum: [debit, credit]
    Transaction:
      description: One user's view of a posting, in one currency. An exchange has two.
      type: object
      required:
        [
          id,
          type,
          status,
          direction,
          currency,
          amountMinor,
          feeMinor,
          totalMinor,
          reference,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/TransactionType' }
        status: { $ref: '#/components/schemas/TransactionStatus' }
        direction: { $ref: '#/components/schemas/TransactionDirection' }
        currency: { $ref: './common.yaml#/components/schemas/CurrencyCode' }
        amountMinor: { type: integer, format: int64, description: Positive; excludes the fee. }
        feeMinor: { type: integer, format: int64 }
        totalMinor:
          description: Positive; what the balance changes by when the transaction completes.
          type: integer
          format: int64
        conversion: { $ref: '#/components/schemas/Conversion' }
        counterparty: { $ref: './common.yaml#/components/schemas/UserSummary' }
        title: { type: string, description: The other party's name when it is not a user. }
        note: { type: string }
        subjectId: { type: string, format: uuid, description: The domain object that was paid for. }
        reference: { type: string, example: TW-7K2M-94QD }
        failureCode: { type: string, description: The `ErrorCode` of a failed transaction. }
        failureReason: { type: string, description: An external party's reason for the failure. }
        createdAt: { type: string, format: date-time }
    Conversion:
      type: object
      required: [source, target, rate]
      properties:
        source: { $ref: './common.yaml#/components/schemas/Money' }
        target: { $ref: './common.yaml#/components/schemas/Money' }
        rate: { $ref: './common.yaml#/components/schemas/Decimal' }
    TransactionPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Transaction' } }
        nextCursor: { type: string }
