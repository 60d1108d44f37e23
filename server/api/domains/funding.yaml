openapi: 3.0.3
info: { title: Top-up and cash-out, version: 1.0.0 }
paths:
  /country-rules:
    get:
      operationId: listCountryRules
      responses:
        '200':
          description: The countries that offer top-up or cash-out.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CountryRuleList' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /funding-allowance:
    get:
      operationId: getFundingAllowance
      parameters:
        - name: direction
          in: query
          required: true
          schema: { $ref: '#/components/schemas/FundingDirection' }
        - name: country
          in: query
          required: true
          schema: { $ref: './common.yaml#/components/schemas/CountryCode' }
        - name: currency
          in: query
          required: true
          schema: { $ref: './common.yaml#/components/schemas/CurrencyCode' }
      responses:
        '200':
          description: What is left of today's limit.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FundingAllowance' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /recent-beneficiaries:
    get:
      operationId: listRecentBeneficiaries
      responses:
        '200':
          description: That of the latest pending or completed cash-out, for each country and channel.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RecentBeneficiaryList' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /top-ups:
    post:
      operationId: createTopUp
      security:
        - { session: [], paymentPin: [] }
        - { session: [], paymentSignature: [] }
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FundingRequest' }
      responses:
        '201':
          description: The transaction, which is pending, completed, or failed with the reason.
          content:
            application/json:
              schema: { $ref: './wallet.yaml#/components/schemas/Transaction' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /cash-outs:
    post:
      operationId: createCashOut
      security:
        - { session: [], paymentPin: [] }
        - { session: [], paymentSignature: [] }
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FundingRequest' }
      responses:
        '201':
          description: The transaction, which is pending, completed, or failed with the reason.
          content:
            application/json:
              schema: { $ref: './wallet.yaml#/components/schemas/Transaction' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /staff/country-rules:
    get:
      operationId: listCountryRulesForStaff
      security: [{ staff: [] }]
      responses:
        '200':
          description: The countries that offer top-up or cash-out.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CountryRuleList' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
components:
  schemas:
    FundingErrorCode:
      type: string
      enum:
        - country_not_supported
        - channel_not_offered
        - daily_limit_exceeded
        - funding_fee_changed
        - bank_account_invalid
    FundingDirection:
      type: string
      enum: [topup, cashout]
    FundingChannel:
      type: string
      enum: [card, ewallet, bank, cash]
    BankFieldFormat:
      type: object
      required: [kind, pattern]
      properties:
        kind:
          type: string
          enum: [iban, clabe, account_number, routing_number, sort_code, ifsc, bic]
        pattern: { type: string, description: Matches the value without spaces and hyphens. }
    BankAccountFormat:
      type: object
      required: [accountNumber]
      properties:
        accountNumber: { $ref: '#/components/schemas/BankFieldFormat' }
        bankCode: { $ref: '#/components/schemas/BankFieldFormat' }
    CountryRule:
      type: object
      required:
        - country
        - timeZone
        - topUpChannels
        - cashOutChannels
        - dailyLimit
        - feePercent
        - bankAccountFormat
      properties:
        country: { $ref: './common.yaml#/components/schemas/CountryCode' }
        timeZone: { $ref: './common.yaml#/components/schemas/TimeZone' }
        topUpChannels: { type: array, items: { $ref: '#/components/schemas/FundingChannel' } }
        cashOutChannels: { type: array, items: { $ref: '#/components/schemas/FundingChannel' } }
        dailyLimit: { $ref: './common.yaml#/components/schemas/Money' }
        feePercent: { $ref: './common.yaml#/components/schemas/Decimal' }
        bankAccountFormat: { $ref: '#/components/schemas/BankAccountFormat' }
    CountryRuleList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CountryRule' } }
    FundingAllowance:
      type: object
      required: [remaining]
      properties:
        remaining: { $ref: './common.yaml#/components/schemas/Money' }
    FundingRequest:
      description: >-
        `amountMinor` is what arrives, and `feeMinor` is the fee on top that the user was shown. A
        card or wallet needs `methodId` and takes any currency; a bank or cash takes the country's.
      type: object
      required: [country, channel, currency, amountMinor, feeMinor]
      properties:
        country: { $ref: './common.yaml#/components/schemas/CountryCode' }
        channel: { $ref: '#/components/schemas/FundingChannel' }
        currency: { $ref: './common.yaml#/components/schemas/CurrencyCode' }
        amountMinor: { $ref: './common.yaml#/components/schemas/PositiveAmountMinor' }
        feeMinor: { type: integer, format: int64, minimum: 0, maximum: 10000000000000 }
        methodId: { type: string, format: uuid }
        beneficiary: { $ref: '#/components/schemas/Beneficiary' }
        quoteId:
          description: Pays a cash-out from another currency. Its target is the amount plus the fee.
          type: string
          format: uuid
    Beneficiary:
      description: Who collects the cash, or holds the bank account, of a cash-out.
      type: object
      required: [name]
      properties:
        name: { $ref: './common.yaml#/components/schemas/DisplayName' }
        accountNumber: { type: string, maxLength: 50, x-go-type-skip-optional-pointer: true }
        bankCode: { type: string, maxLength: 20, x-go-type-skip-optional-pointer: true }
    RecentBeneficiary:
      type: object
      required: [country, channel, beneficiary]
      properties:
        country: { $ref: './common.yaml#/components/schemas/CountryCode' }
        channel: { $ref: '#/components/schemas/FundingChannel' }
        beneficiary: { $ref: '#/components/schemas/Beneficiary' }
    RecentBeneficiaryList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/RecentBeneficiary' } }
