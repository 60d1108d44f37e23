openapi: 3.0.3
info: { title: 'Caller ID, call rates and call credit', version: 1.0.0 }
paths:
  /call-account:
    get:
      operationId: getCallAccount
      responses:
        '200':
          description: What the caller needs for calls to phone numbers.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CallAccount' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /call-credit/purchases:
    post:
      operationId: buyCallCredit
      summary: Moves money from the wallet to the call credit.
      security:
        - { session: [], paymentPin: [] }
        - { session: [], paymentSignature: [] }
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CallCreditPurchase' }
      responses:
        '201':
          description: The wallet's transaction.
          content:
            application/json:
              schema: { $ref: './wallet.yaml#/components/schemas/Transaction' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /phone/link:
    post:
      operationId: requestPhoneLink
      summary: Sends a code by SMS to the number that is to become the caller ID.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PhoneLinkRequest' }
      responses:
        '201':
          description: The code was sent.
          content:
            application/json:
              schema: { $ref: './auth.yaml#/components/schemas/CodeChallenge' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    delete:
      operationId: unlinkPhone
      responses:
        '204': { description: The caller has no linked number. }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /phone/verify:
    post:
      operationId: verifyPhoneLink
      summary: Links the number. It replaces the caller's link, and another user's link to it.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PhoneLinkVerification' }
      responses:
        '200':
          description: The verified link.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PhoneLink' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /call-rates:
    get:
      operationId: searchCallRates
      summary: Lists one rate per destination and price, by destination.
      parameters:
        - name: query
          in: query
          description: Part of a destination's name, or the start of an international number.
          schema: { type: string, maxLength: 100 }
        - name: cursor
          in: query
          description: The `nextCursor` of the previous page.
          schema: { type: string, maxLength: 2000 }
        - $ref: './common.yaml#/components/parameters/Limit'
      responses:
        '200':
          description: One page of rates.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CallRatePage' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /call-rates/lookup:
    post:
      operationId: lookUpCallRate
      summary: Finds the rate with the longest prefix of a complete or partial number.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CallRateLookup' }
      responses:
        '200':
          description: The rate that applies.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CallRate' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
components:
  schemas:
    CallBillingErrorCode:
      type: string
      enum:
        - call_rate_not_found
        - call_credit_insufficient
        - call_currency_mismatch
        - phone_link_required
    InternationalNumber:
      type: string
      pattern: '^\+[1-9]\d{0,14}$'
    CallAccount:
      type: object
      required: [credit]
      properties:
        credit: { $ref: './common.yaml#/components/schemas/Money' }
        phoneLink: { $ref: '#/components/schemas/PhoneLink' }
        recentRate: { $ref: '#/components/schemas/CallRate' }
      description: '`recentRate` is the current rate of the number that the caller dialled last.'
    CallCreditPurchase:
      description: >-
        `currency` is that of the call credit. To pay from another currency, add the `quoteId` of a
        quote with that target.
      type: object
      required: [currency, amountMinor]
      properties:
        currency: { $ref: './common.yaml#/components/schemas/CurrencyCode' }
        amountMinor: { $ref: './common.yaml#/components/schemas/PositiveAmountMinor' }
        quoteId: { type: string, format: uuid }
    PhoneLinkRequest:
      type: object
      required: [phoneNumber]
      properties:
        phoneNumber: { $ref: '#/components/schemas/InternationalNumber' }
    PhoneLinkVerification:
      type: object
      required: [challengeId, code]
      properties:
        challengeId: { type: string, format: uuid }
        code: { $ref: './auth.yaml#/components/schemas/OneTimeCode' }
    PhoneLink:
      type: object
      required: [phoneNumber, verifiedAt]
      properties:
        phoneNumber: { $ref: '#/components/schemas/InternationalNumber' }
        verifiedAt: { type: string, format: date-time }
    CallRateLookup:
      type: object
      required: [phoneNumber]
      properties:
        phoneNumber: { $ref: '#/components/schemas/InternationalNumber' }
    CallRate:
      type: object
      required: [prefix, destination, perMinuteMinor, currency]
      properties:
        prefix: { type: string, description: Digits that start with the country calling code. }
        destination: { type: string }
        country: { $ref: './common.yaml#/components/schemas/CountryCode' }
        perMinuteMinor: { type: integer, format: int64 }
        currency: { $ref: './common.yaml#/components/schemas/CurrencyCode' }
    CallRatePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CallRate' } }
        nextCursor: { type: string }
