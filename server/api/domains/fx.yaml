openapi: 3.0.3
info: { title: Exchange rates and quotes, version: 1.0.0 }
paths:
  /rates/{sourceCurrency}/{targetCurrency}:
    get:
      operationId: getExchangeRate
      parameters:
        - {
            name: sourceCurrency,
            in: path,
            required: true,
            schema: { $ref: './common.yaml#/components/schemas/CurrencyCode' },
          }
        - {
            name: targetCurrency,
            in: path,
            required: true,
            schema: { $ref: './common.yaml#/components/schemas/CurrencyCode' },
          }
      responses:
        '200':
          description: The current rate.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ExchangeRate' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /quotes:
    post:
      operationId: createQuote
      summary: Prices a conversion. The quote is valid for 5 minutes and for one payment.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/QuoteRequest' }
      responses:
        '201':
          description: The quote.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Quote' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /staff/rates:
    get:
      operationId: listStoredRates
      security: [{ staff: [] }]
      responses:
        '200':
          description: The stored rates in currency order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StoredRateList' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
components:
  schemas:
    FxErrorCode:
      type: string
      enum:
        [
          rate_unavailable,
          rate_changed,
          quote_expired,
          quote_used,
          quote_mismatch,
          amount_too_small,
        ]
    ExchangeRate:
      type: object
      required: [rate, feePercent, updatedAt]
      properties:
        rate: { $ref: './common.yaml#/components/schemas/Decimal' }
        feePercent: { $ref: './common.yaml#/components/schemas/Decimal' }
        updatedAt: { type: string, format: date-time }
    FixedSide:
      description: Whether `amountMinor` is the amount converted or the amount received.
      type: string
      enum: [source, target]
    QuoteRequest:
      type: object
      required: [sourceCurrency, targetCurrency, fixedSide, amountMinor]
      properties:
        sourceCurrency: { $ref: './common.yaml#/components/schemas/CurrencyCode' }
        targetCurrency: { $ref: './common.yaml#/components/schemas/CurrencyCode' }
        fixedSide: { $ref: '#/components/schemas/FixedSide' }
        amountMinor: { $ref: './common.yaml#/components/schemas/PositiveAmountMinor' }
    Quote:
      type: object
      required: [id, source, target, rate, feeMinor, totalMinor, expiresAt]
      properties:
        id: { type: string, format: uuid }
        source: { $ref: './common.yaml#/components/schemas/Money' }
        target: { $ref: './common.yaml#/components/schemas/Money' }
        rate: { $ref: './common.yaml#/components/schemas/Decimal' }
        feeMinor: { type: integer, format: int64, description: In the source currency. }
        totalMinor: { type: integer, format: int64, description: The source amount plus the fee. }
        expiresAt: { type: string, format: date-time }
    StoredRate:
      type: object
      required: [currency, unitsPerEur, updatedAt, isOutdated]
      properties:
        currency: { $ref: './common.yaml#/components/schemas/CurrencyCode' }
        unitsPerEur: { $ref: './common.yaml#/components/schemas/Decimal' }
        updatedAt: { type: string, format: date-time }
        isOutdated: { type: boolean }
    StoredRateList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StoredRate' } }
