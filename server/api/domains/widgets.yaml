openapi: 3.0.3
info: { title: Home widgets, version: 1.0.0 }
paths:
  /widgets:
    get:
      operationId: getWidgetLayout
      responses:
        '200':
          description: The caller's widgets.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WidgetLayout' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    put:
      operationId: saveWidgetLayout
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WidgetLayout' }
      responses:
        '200':
          description: The stored layout.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WidgetLayout' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /widgets/balance-history:
    get:
      operationId: getBalanceHistory
      responses:
        '200':
          description: The last 30 days.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BalanceHistory' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
components:
  schemas:
    WidgetType:
      type: string
      enum: [balances, events, parcels, transfers, call_credit]
    WidgetColor:
      type: string
      enum: [red, amber, green, blue, grey]
    Widget:
      type: object
      required: [type, color]
      properties:
        type: { $ref: '#/components/schemas/WidgetType' }
        color: { $ref: '#/components/schemas/WidgetColor' }
    WidgetLayout:
      type: object
      required: [widgets]
      properties:
        widgets:
          description: In display order. Each type occurs at most once.
          type: array
          maxItems: 5
          items: { $ref: '#/components/schemas/Widget' }
    BalanceHistory:
      type: object
      required: [currency, totalsMinor]
      properties:
        currency: { $ref: './common.yaml#/components/schemas/CurrencyCode' }
        totalsMinor:
          description: The closing total of each day at current rates, oldest first. Empty if a rate is missing.
          type: array
          items: { type: integer, format: int64 }
