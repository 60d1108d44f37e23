openapi: 3.0.3
info: { title: Parcel forwarding, version: 1.0.0, description: Every amount is in US cents. }
paths:
  /shipping-address:
    get:
      operationId: getShippingAddress
      summary: Assigns the caller's suite code on first use.
      responses:
        '200':
          description: The caller's US address and home address.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShippingAddress' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    put:
      operationId: authorizeForwarding
      summary: Sets the home address, and authorizes forwarding fees at the current tariff.
      security:
        - { session: [], paymentPin: [] }
        - { session: [], paymentSignature: [] }
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ForwardingAuthorization' }
      responses:
        '200':
          description: The updated addresses.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShippingAddress' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /parcel-tariffs:
    get:
      operationId: listParcelTariffs
      responses:
        '200':
          description: The tariff of each destination country.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ParcelTariffList' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /parcels:
    get:
      operationId: listParcels
      parameters:
        - { name: status, in: query, schema: { $ref: '#/components/schemas/ParcelStatus' } }
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
      responses:
        '200':
          description: Held parcels first and delivered parcels last, each group newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ParcelPage' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    post:
      operationId: addParcel
      summary: Adds an expected parcel, or accepts the one that already arrived under this number.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ParcelDetails' }
      responses:
        '201':
          description: The parcel.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Parcel' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /parcels/{parcelId}:
    parameters:
      - { name: parcelId, in: path, required: true, schema: { type: string, format: uuid } }
    get:
      operationId: getParcel
      responses:
        '200':
          description: The parcel.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Parcel' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    put:
      operationId: updateParcel
      summary: Edits an expected parcel. If one arrived under the new number, that one replaces it.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ParcelDetails' }
      responses:
        '200':
          description: The edited parcel, or the one that replaced it.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Parcel' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    delete:
      operationId: removeParcel
      summary: Removes an expected parcel.
      responses:
        '204': { description: The parcel is removed. }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /parcels/{parcelId}/accept:
    post:
      operationId: acceptParcel
      summary: Accepts a parcel that the caller never added. A repeat changes nothing.
      parameters:
        - { name: parcelId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The parcel.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Parcel' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /parcels/{parcelId}/decline:
    post:
      operationId: declineParcel
      summary: Declines a parcel that the caller never added.
      parameters:
        - { name: parcelId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: Staff will return the parcel to its sender. }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /staff/warehouse:
    get:
      operationId: getWarehouse
      security: [{ staff: [] }]
      responses:
        '200':
          description: The warehouse.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Warehouse' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    put:
      operationId: setWarehouse
      security: [{ staff: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Warehouse' }
      responses:
        '204': { description: The warehouse is stored. }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /staff/parcel-tariffs:
    get:
      operationId: listStaffParcelTariffs
      security: [{ staff: [] }]
      responses:
        '200':
          description: The tariff of each destination country.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ParcelTariffList' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /staff/parcels:
    get:
      operationId: listStaffParcels
      security: [{ staff: [] }]
      parameters:
        - { name: status, in: query, schema: { $ref: '#/components/schemas/ParcelStatus' } }
        - { name: hold, in: query, schema: { $ref: '#/components/schemas/ParcelHoldReason' } }
        - { name: suite, in: query, schema: { type: string, maxLength: 40 } }
        - { name: tracking, in: query, schema: { $ref: '#/components/schemas/TrackingText' } }
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
      responses:
        '200':
          description: The parcels of all users, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ParcelPage' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    post:
      operationId: receiveParcel
      summary: Records an arrival for the suite's owner. A repeat corrects the weight.
      security: [{ staff: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ParcelIntake' }
      responses:
        '200':
          description: The parcel, with status `received_us`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Parcel' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /staff/parcels/{parcelId}:
    parameters:
      - { name: parcelId, in: path, required: true, schema: { type: string, format: uuid } }
    patch:
      operationId: updateParcelStatus
      summary: Moves a parcel forwards. `in_transit` charges the fee, or else holds the parcel.
      security: [{ staff: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ParcelStatusUpdate' }
      responses:
        '200':
          description: The parcel. With a `hold`, it must stay in the warehouse.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Parcel' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    delete:
      operationId: returnParcel
      summary: Removes a held parcel that went back to its sender.
      security: [{ staff: [] }]
      responses:
        '204': { description: The parcel is removed. }
        default: { $ref: './common.yaml#/components/responses/Problem' }
components:
  schemas:
    ParcelsErrorCode:
      type: string
      enum:
        - tracking_number_invalid
        - parcel_already_added
        - parcel_already_arrived
        - parcel_already_accepted
        - parcel_limit_reached
        - parcel_destination_unsupported
        - parcel_tariff_changed
    ParcelsStaffCode:
      type: string
      enum: [suite_not_found, parcel_status_conflict]
    Warehouse:
      type: object
      required: [street, city, state, postalCode]
      properties:
        street: { type: string, minLength: 1, maxLength: 80 }
        city: { type: string, minLength: 1, maxLength: 80 }
        state: { type: string, pattern: '^[A-Z]{2}$' }
        postalCode: { type: string, pattern: '^\d{5}(-\d{4})?$' }
        phone: { type: string, pattern: '^\+1\d{10}$', x-go-type-skip-optional-pointer: true }
    HomeAddress:
      type: object
      required: [recipientName, street, city, country]
      properties:
        recipientName: { type: string, minLength: 1, maxLength: 80 }
        street: { type: string, minLength: 1, maxLength: 80 }
        apartment: { type: string, maxLength: 80, x-go-type-skip-optional-pointer: true }
        postalCode: { type: string, maxLength: 16, x-go-type-skip-optional-pointer: true }
        city: { type: string, minLength: 1, maxLength: 80 }
        region: { type: string, maxLength: 80, x-go-type-skip-optional-pointer: true }
        country: { $ref: './common.yaml#/components/schemas/CountryCode' }
    ParcelTariff:
      description: The fee is the base fee plus the rate for the weight, rounded up to 100 g.
      type: object
      required: [country, baseFeeMinor, feePerKgMinor]
      properties:
        country: { $ref: './common.yaml#/components/schemas/CountryCode' }
        baseFeeMinor: { type: integer, format: int64 }
        feePerKgMinor: { type: integer, format: int64 }
    ParcelTariffList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ParcelTariff' } }
    ForwardingAuthorization:
      type: object
      required: [homeAddress, tariff]
      properties:
        homeAddress: { $ref: '#/components/schemas/HomeAddress' }
        tariff: { $ref: '#/components/schemas/ParcelTariff' }
    ShippingAddress:
      description: '`warehouse` is absent until staff have set it.'
      type: object
      required: [suiteCode]
      properties:
        suiteCode: { type: string }
        warehouse: { $ref: '#/components/schemas/Warehouse' }
        homeAddress: { $ref: '#/components/schemas/HomeAddress' }
        authorizedTariff: { $ref: '#/components/schemas/ParcelTariff' }
    TrackingText:
      description: A tracking number as typed, scanned, or pasted with its label or link.
      type: string
      maxLength: 500
    ParcelDetails:
      type: object
      required: [trackingNumber, store, description]
      properties:
        trackingNumber: { $ref: '#/components/schemas/TrackingText' }
        store: { type: string, minLength: 1, maxLength: 80 }
        description: { type: string, maxLength: 80 }
    ParcelStatus:
      type: string
      enum: [expected, received_us, in_transit, customs, delivered]
    ParcelHoldReason:
      description: Only staff see a `declined` parcel.
      type: string
      enum:
        - acceptance_required
        - declined
        - address_missing
        - destination_unsupported
        - tariff_increased
        - account_frozen
        - insufficient_funds
    ParcelHold:
      type: object
      required: [reason]
      properties:
        reason: { $ref: '#/components/schemas/ParcelHoldReason' }
        missingMinor:
          description: What the USD balance lacks, for `insufficient_funds`. At 0, release is due.
          type: integer
          format: int64
    ParcelEvent:
      type: object
      required: [status, occurredAt]
      properties:
        status: { $ref: '#/components/schemas/ParcelStatus' }
        occurredAt: { type: string, format: date-time }
        note: { type: string, x-go-type-skip-optional-pointer: true }
    Parcel:
      type: object
      required: [id, suiteCode, trackingNumber, store, description, status, events]
      properties:
        id: { type: string, format: uuid }
        suiteCode: { type: string }
        trackingNumber: { type: string }
        store: { type: string, description: May be empty. }
        description: { type: string, description: May be empty. }
        status: { $ref: '#/components/schemas/ParcelStatus' }
        hold: { $ref: '#/components/schemas/ParcelHold' }
        weightGrams: { type: integer }
        feeMinor:
          description: The charged fee, or at the warehouse the fee at the current tariff.
          type: integer
          format: int64
        feeTransactionId: { type: string, format: uuid }
        isFeeRefunded: { type: boolean, x-go-type-skip-optional-pointer: true }
        destination: { $ref: '#/components/schemas/HomeAddress' }
        events: { type: array, items: { $ref: '#/components/schemas/ParcelEvent' } }
    ParcelPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Parcel' } }
        nextCursor: { type: string }
    ParcelIntake:
      type: object
      required: [suiteCode, trackingNumber, weightGrams]
      properties:
        suiteCode: { type: string, maxLength: 40 }
        trackingNumber: { $ref: '#/components/schemas/TrackingText' }
        weightGrams: { type: integer, minimum: 1, maximum: 70000 }
        store:
          description: The sender on the label, shown for a parcel that the user never added.
          type: string
          maxLength: 80
          x-go-type-skip-optional-pointer: true
    ParcelStatusUpdate:
      type: object
      required: [status]
      properties:
        status: { $ref: '#/components/schemas/ParcelStatus' }
        note:
          description: Shown in the user's timeline.
          type: string
          maxLength: 140
          x-go-type-skip-optional-pointer: true
