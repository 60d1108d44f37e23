openapi: 3.0.3
info: { title: Bills, version: 1.0.0 }
paths:
  /billers:
    get:
      operationId: listBillers
      parameters:
        - name: search
          in: query
          description: Words of the name, in any order, case and accents.
          schema: { type: string, maxLength: 100 }
        - { name: category, in: query, schema: { $ref: '#/components/schemas/BillerCategory' } }
        - name: country
          in: query
          schema: { $ref: './common.yaml#/components/schemas/CountryCode' }
      responses:
        '200':
          description: The matching active billers by country and name. There are at most 700.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BillerCatalogue' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /billers/{billerId}:
    get:
      operationId: getBiller
      parameters:
        - { name: billerId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The biller, also if it is inactive.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Biller' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /bill-payments:
    post:
      operationId: payBill
      security:
        - { session: [], paymentPin: [] }
        - { session: [], paymentSignature: [] }
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BillPaymentRequest' }
      responses:
        '201':
          description: The transaction, which is pending, completed, or failed with the reason.
          content:
            application/json:
              schema: { $ref: './wallet.yaml#/components/schemas/Transaction' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /saved-billers:
    get:
      operationId: listSavedBillers
      responses:
        '200':
          description: The caller's saved billers by nickname.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedBillerList' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /saved-billers/{savedBillerId}:
    patch:
      operationId: renameSavedBiller
      parameters:
        - { name: savedBillerId, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SavedBillerUpdate' }
      responses:
        '204': { description: The nickname is changed. }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    delete:
      operationId: deleteSavedBiller
      parameters:
        - { name: savedBillerId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: The saved biller is deleted. }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /staff/billers:
    get:
      operationId: listBillersForStaff
      security: [{ staff: [] }]
      parameters:
        - name: country
          in: query
          schema: { $ref: './common.yaml#/components/schemas/CountryCode' }
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
      responses:
        '200':
          description: Active and inactive billers in code order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BillerPage' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
components:
  schemas:
    BillsErrorCode:
      type: string
      enum:
        [biller_inactive, bill_field_invalid, bill_amount_out_of_range, saved_biller_limit_reached]
    BillerCategory:
      type: string
      enum: [electricity, water, mobile, internet, gas, television, education, insurance]
    BillerField:
      description: >-
        One input of a biller's form. Before validation, `digits` and `code` lose their spaces and
        hyphens, and `code` (letters and digits) becomes upper case.
      type: object
      required: [key, labels, format, minLength, maxLength]
      properties:
        key: { type: string }
        labels:
          type: object
          required: [en, de]
          properties:
            en: { type: string }
            de: { type: string }
        format: { type: string, enum: [digits, code, text] }
        minLength: { type: integer, description: 0 makes the field optional. }
        maxLength: { type: integer }
    BillerSummary:
      type: object
      required: [id, name, category, country]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        category: { $ref: '#/components/schemas/BillerCategory' }
        country: { $ref: './common.yaml#/components/schemas/CountryCode' }
    Biller:
      type: object
      required: [id, code, name, category, country, currency, minMinor, maxMinor, fields, isActive]
      properties:
        id: { type: string, format: uuid }
        code: { type: string, description: The provider's identifier. }
        name: { type: string }
        category: { $ref: '#/components/schemas/BillerCategory' }
        country: { $ref: './common.yaml#/components/schemas/CountryCode' }
        currency: { $ref: './common.yaml#/components/schemas/CurrencyCode' }
        minMinor: { type: integer, format: int64 }
        maxMinor: { type: integer, format: int64 }
        fields: { type: array, items: { $ref: '#/components/schemas/BillerField' } }
        isActive: { type: boolean }
    BillerCatalogue:
      type: object
      required: [items, countries]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/BillerSummary' } }
        countries:
          description: Every country with an active biller, whatever the filter.
          type: array
          items: { $ref: './common.yaml#/components/schemas/CountryCode' }
    BillFieldValues:
      type: object
      maxProperties: 6
      additionalProperties: { type: string, maxLength: 100 }
    BillerNickname:
      type: string
      minLength: 1
      maxLength: 40
    BillPaymentRequest:
      description: A `nickname` also saves the biller with these field values.
      type: object
      required: [billerId, fieldValues, currency, amountMinor]
      properties:
        billerId: { type: string, format: uuid }
        fieldValues: { $ref: '#/components/schemas/BillFieldValues' }
        currency: { $ref: './common.yaml#/components/schemas/CurrencyCode' }
        amountMinor: { $ref: './common.yaml#/components/schemas/PositiveAmountMinor' }
        quoteId: { type: string, format: uuid }
        nickname: { $ref: '#/components/schemas/BillerNickname' }
        savedBillerId:
          description: This saved biller takes `fieldValues`, if no payment to it has completed.
          type: string
          format: uuid
    SavedBiller:
      type: object
      required: [id, nickname, biller, fieldValues]
      properties:
        id: { type: string, format: uuid }
        nickname: { type: string }
        biller: { $ref: '#/components/schemas/Biller' }
        fieldValues: { $ref: '#/components/schemas/BillFieldValues' }
        lastAmountMinor: { type: integer, format: int64 }
        lastPaidAt: { type: string, format: date-time }
    SavedBillerList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SavedBiller' } }
    SavedBillerUpdate:
      type: object
      required: [nickname]
      properties:
        nickname: { $ref: '#/components/schemas/BillerNickname' }
    BillerPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Biller' } }
        nextCursor: { type: string }
