openapi: 3.0.3
info: { title: Linked cards and external wallets, version: 1.0.0 }
paths:
  /linked-methods:
    get:
      operationId: listLinkedMethods
      responses:
        '200':
          description: The caller's methods, oldest first. A card appears once it is confirmed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LinkedMethodList' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /linked-methods/cards:
    post:
      operationId: createCardSetup
      summary: Starts the provider's hosted card form.
      responses:
        '201':
          description: The form to open.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CardSetup' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /linked-methods/wallets:
    post:
      operationId: linkExternalWallet
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ExternalWalletRequest' }
      responses:
        '201':
          description: The method, which is pending until the wallet's owner confirms it.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LinkedMethod' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /linked-methods/{methodId}:
    delete:
      operationId: removeLinkedMethod
      parameters:
        - { name: methodId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: The method is removed. }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /linked-methods/{methodId}/refresh:
    post:
      operationId: refreshLinkedMethod
      summary: Looks a pending method up at the provider.
      parameters:
        - { name: methodId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The current state.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LinkedMethod' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /linked-methods/{methodId}/default:
    put:
      operationId: setDefaultLinkedMethod
      parameters:
        - { name: methodId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: The method is the default. }
        default: { $ref: './common.yaml#/components/responses/Problem' }
components:
  schemas:
    LinkedMethodsErrorCode:
      type: string
      enum: [method_declined, method_not_active, method_limit_reached]
    LinkedMethodKind:
      type: string
      enum: [card, ewallet]
    LinkedMethodStatus:
      type: string
      enum: [pending, active, declined, expired, removed]
    LinkedMethod:
      type: object
      required: [id, kind, status, label, isDefault]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/LinkedMethodKind' }
        status: { $ref: '#/components/schemas/LinkedMethodStatus' }
        label: { type: string, example: Visa ••4242 }
        isDefault: { type: boolean }
        expiry: { type: string, description: As printed on the card., example: 08/29 }
        failureReason: { type: string, x-go-type-skip-optional-pointer: true }
    LinkedMethodList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/LinkedMethod' } }
    CardSetup:
      type: object
      required: [methodId, formUrl, returnUrl]
      properties:
        methodId: { type: string, format: uuid }
        formUrl: { type: string }
        returnUrl: { type: string, description: The form redirects here when it ends. }
    ExternalWalletRequest:
      type: object
      required: [walletId]
      properties:
        walletId: { type: string, pattern: '^[A-Za-z0-9@._+-]{4,80}$' }
