openapi: 3.0.3
info: { title: Statements and spending, version: 1.0.0 }
paths:
  /statement:
    get:
      operationId: getStatementSummary
      parameters:
        - $ref: '#/components/parameters/StatementCurrency'
        - $ref: '#/components/parameters/FirstDate'
        - $ref: '#/components/parameters/LastDate'
      responses:
        '200':
          description: The totals of the period.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StatementSummary' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /statement/csv:
    get:
      operationId: exportStatement
      parameters:
        - $ref: '#/components/parameters/StatementCurrency'
        - $ref: '#/components/parameters/FirstDate'
        - $ref: '#/components/parameters/LastDate'
      responses:
        '200':
          description: The statement in the user's language.
          content:
            text/csv:
              schema: { type: string }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /spending:
    get:
      operationId: getMonthlySpending
      parameters:
        - $ref: '#/components/parameters/StatementCurrency'
        - {
            name: lastMonth,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/CalendarMonth' },
          }
      responses:
        '200':
          description: The six months that end with `lastMonth`, oldest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SpendingHistory' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
components:
  parameters:
    StatementCurrency:
      name: currency
      in: query
      required: true
      schema: { $ref: './common.yaml#/components/schemas/CurrencyCode' }
    FirstDate:
      name: firstDate
      in: query
      required: true
      description: Inclusive, in the user's time zone.
      schema: { type: string, format: date }
    LastDate:
      name: lastDate
      in: query
      required: true
      description: Inclusive, in the user's time zone.
      schema: { type: string, format: date }
  schemas:
    StatementsErrorCode:
      type: string
      enum: [statement_period_invalid, statement_too_large]
    StatementSummary:
      description: The opening balance plus credits minus debits equals the closing balance.
      type: object
      required:
        [openingBalanceMinor, creditTotalMinor, debitTotalMinor, closingBalanceMinor, rowCount]
      properties:
        openingBalanceMinor: { type: integer, format: int64 }
        creditTotalMinor: { type: integer, format: int64 }
        debitTotalMinor: { type: integer, format: int64 }
        closingBalanceMinor: { type: integer, format: int64 }
        rowCount: { type: integer }
    CalendarMonth:
      type: string
      pattern: '^2\d{3}-(0[1-9]|1[0-2])$'
    SpendingHistory:
      type: object
      required: [months]
      properties:
        months: { type: array, items: { $ref: '#/components/schemas/MonthlySpending' } }
    MonthlySpending:
      type: object
      required: [month, totalMinor, types]
      properties:
        month: { type: string, example: 2027-01 }
        totalMinor: { type: integer, format: int64 }
        types:
          description: Largest first.
          type: array
          items: { $ref: '#/components/schemas/TypeSpending' }
    TypeSpending:
      type: object
      required: [type, totalMinor, paymentCount]
      properties:
        type: { $ref: './wallet.yaml#/components/schemas/TransactionType' }
        totalMinor: { type: integer, format: int64, description: Includes fees. }
        paymentCount: { type: integer }
