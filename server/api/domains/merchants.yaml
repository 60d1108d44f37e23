openapi: 3.0.3
info: { title: Merchants and purchases, version: 1.0.0 }
paths:
  /merchants/lookup:
    post:
      operationId: lookUpMerchant
      summary: Resolves a scanned EMVCo QR code or a typed merchant code.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MerchantLookup' }
      responses:
        '200':
          description: Whom to pay and, if the code states it, how much.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Checkout' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /purchases:
    post:
      operationId: createPurchase
      security:
        - { session: [], paymentPin: [] }
        - { session: [], paymentSignature: [] }
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PurchaseRequest' }
      responses:
        '201':
          description: The payer's transaction.
          content:
            application/json:
              schema: { $ref: './wallet.yaml#/components/schemas/Transaction' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /staff/merchants:
    get:
      operationId: listMerchantAccounts
      security: [{ staff: [] }]
      parameters:
        - { name: search, in: query, schema: { type: string, maxLength: 60 } }
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
      responses:
        '200':
          description: The merchants with their unsettled balances, oldest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MerchantAccountPage' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    post:
      operationId: createMerchant
      security: [{ staff: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MerchantRegistration' }
      responses:
        '201':
          description: The merchant.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Merchant' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /staff/merchants/{merchantCode}:
    patch:
      operationId: updateMerchant
      security: [{ staff: [] }]
      parameters:
        - {
            name: merchantCode,
            in: path,
            required: true,
            schema: { $ref: '#/components/schemas/MerchantCode' },
          }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MerchantUpdate' }
      responses:
        '200':
          description: The merchant.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Merchant' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /staff/merchants/{merchantCode}/qr-codes:
    post:
      operationId: createMerchantQRCode
      security: [{ staff: [] }]
      parameters:
        - {
            name: merchantCode,
            in: path,
            required: true,
            schema: { $ref: '#/components/schemas/MerchantCode' },
          }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MerchantQRCodeRequest' }
      responses:
        '201':
          description: The text to encode as a QR code.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MerchantQRCode' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /staff/merchants/{merchantCode}/settlements:
    post:
      operationId: settleMerchant
      summary: Takes the unsettled balance out of the ledger, for staff to pay by bank transfer.
      security: [{ staff: [] }]
      parameters:
        - {
            name: merchantCode,
            in: path,
            required: true,
            schema: { $ref: '#/components/schemas/MerchantCode' },
          }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MerchantSettlementRequest' }
      responses:
        '200':
          description: The settlement.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MerchantSettlement' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
components:
  schemas:
    MerchantsErrorCode:
      type: string
      enum:
        - qr_code_malformed
        - qr_code_other_network
        - qr_code_expired
        - qr_code_already_paid
        - merchant_not_found
        - merchant_suspended
    MerchantsStaffCode:
      type: string
      enum: [nothing_to_settle, already_settled]
    MerchantCode:
      description: Seven digits and a Luhn check digit.
      type: string
      pattern: '^\d{8}$'
    Merchant:
      type: object
      required: [code, name, city, country, currency]
      properties:
        code: { $ref: '#/components/schemas/MerchantCode' }
        name: { type: string }
        city: { type: string }
        country: { $ref: './common.yaml#/components/schemas/CountryCode' }
        currency: { $ref: './common.yaml#/components/schemas/CurrencyCode' }
    MerchantLookup:
      description: Has exactly one property.
      type: object
      properties:
        payload: { type: string, maxLength: 8000, description: The text of a QR code. }
        code: { $ref: '#/components/schemas/MerchantCode' }
    Checkout:
      type: object
      required: [merchant]
      properties:
        merchant: { $ref: '#/components/schemas/Merchant' }
        amountMinor: { $ref: './common.yaml#/components/schemas/PositiveAmountMinor' }
        chargeId:
          { type: string, format: uuid, description: Identifies a code that can be paid once. }
        note: { type: string }
    PurchaseRequest:
      description: '`amountMinor` is in the merchant’s currency. `quoteId` pays it from another.'
      type: object
      required: [merchantCode, amountMinor]
      properties:
        merchantCode: { $ref: '#/components/schemas/MerchantCode' }
        amountMinor: { $ref: './common.yaml#/components/schemas/PositiveAmountMinor' }
        chargeId: { type: string, format: uuid }
        quoteId: { type: string, format: uuid }
    MerchantRegistration:
      type: object
      required: [name, city, country, currency, categoryCode]
      properties:
        name: { $ref: './common.yaml#/components/schemas/DisplayName' }
        city: { $ref: './common.yaml#/components/schemas/DisplayName' }
        country: { $ref: './common.yaml#/components/schemas/CountryCode' }
        currency: { $ref: './common.yaml#/components/schemas/CurrencyCode' }
        categoryCode: { type: string, pattern: '^\d{4}$', description: ISO 18245. }
    MerchantUpdate:
      type: object
      required: [isSuspended]
      properties:
        isSuspended: { type: boolean }
    MerchantAccount:
      type: object
      required: [merchant, isSuspended, unsettledMinor]
      properties:
        merchant: { $ref: '#/components/schemas/Merchant' }
        isSuspended: { type: boolean }
        unsettledMinor:
          {
            type: integer,
            format: int64,
            description: Negative after a settled purchase is reversed.,
          }
    MerchantAccountPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MerchantAccount' } }
        nextCursor: { type: string }
    MerchantQRCodeRequest:
      description: With `singleUse`, which requires `amountMinor`, the code is dynamic. Otherwise it is static.
      type: object
      properties:
        amountMinor: { $ref: './common.yaml#/components/schemas/PositiveAmountMinor' }
        singleUse: { $ref: '#/components/schemas/SingleUseOptions' }
    SingleUseOptions:
      type: object
      required: [ttlSeconds, note]
      properties:
        ttlSeconds: { type: integer, minimum: 1, maximum: 2592000 }
        note: { $ref: './common.yaml#/components/schemas/Note' }
    MerchantQRCode:
      type: object
      required: [payload]
      properties:
        payload: { type: string }
    MerchantSettlementRequest:
      type: object
      required: [reference]
      properties:
        reference:
          {
            type: string,
            maxLength: 60,
            description: Names the bank transfer. Unique per merchant.,
          }
    MerchantSettlement:
      type: object
      required: [merchant, amount, reference]
      properties:
        merchant: { $ref: '#/components/schemas/Merchant' }
        amount: { $ref: './common.yaml#/components/schemas/Money' }
        reference: { type: string }
