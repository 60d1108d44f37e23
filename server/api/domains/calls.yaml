openapi: 3.0.3
info: { title: Calls and their signalling, version: 1.0.0 }
paths:
  /calls:
    get:
      operationId: listCalls
      summary: Lists the caller's finished calls of both kinds, newest first.
      parameters:
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
      responses:
        '200':
          description: One page of calls.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CallPage' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
components:
  schemas:
    CallsErrorCode:
      type: string
      enum: [call_not_ringing]
    CallsClientEvents:
      type: object
      properties:
        'call:invite': { $ref: '#/components/schemas/CallInvitation' }
        'call:ring': { $ref: '#/components/schemas/CallReference' }
        'call:accept': { $ref: '#/components/schemas/CallReference' }
        'call:signal': { $ref: '#/components/schemas/CallSignal' }
        'call:dtmf': { $ref: '#/components/schemas/CallDigit' }
        'call:end': { $ref: '#/components/schemas/CallTermination' }
        'call:sync': { $ref: '#/components/schemas/CallSyncRequest' }
    CallsEventResults:
      type: object
      properties:
        'call:invite': { $ref: '#/components/schemas/CallAdmission' }
        'call:accept': { $ref: '#/components/schemas/CallAdmission' }
        'call:end': { $ref: '#/components/schemas/Call' }
        'call:sync': { $ref: '#/components/schemas/CallSyncResult' }
    CallsServerEvents:
      description: A device answers `call:probe` with `call:sync`.
      type: object
      properties:
        'call:invite': { $ref: '#/components/schemas/Call' }
        'call:update': { $ref: '#/components/schemas/Call' }
        'call:accept': { $ref: '#/components/schemas/Call' }
        'call:end': { $ref: '#/components/schemas/Call' }
        'call:signal': { $ref: '#/components/schemas/CallSignal' }
        'call:probe': { $ref: '#/components/schemas/CallReference' }
    CallKind:
      type: string
      enum: [app, pstn]
    CallDirection:
      type: string
      enum: [outgoing, incoming]
    CallStatus:
      description: A call moves forwards through the first three values. The others are final.
      type: string
      enum:
        - calling
        - ringing
        - connected
        - completed
        - declined
        - busy
        - missed
        - cancelled
        - failed
        - credit_exhausted
        - connection_lost
    Call:
      description: One party's view of a call. An app call has `peer` and `chatId`.
      type: object
      required: [id, kind, direction, status, startedAt, durationSeconds, costMinor]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/CallKind' }
        direction: { $ref: '#/components/schemas/CallDirection' }
        status: { $ref: '#/components/schemas/CallStatus' }
        startedAt: { type: string, format: date-time }
        durationSeconds: { type: integer, format: int64, description: Counted from the answer. }
        costMinor: { type: integer, format: int64 }
        peer: { $ref: './common.yaml#/components/schemas/UserSummary' }
        chatId: { type: string, format: uuid, description: The direct chat of the two parties. }
        phoneNumber: { type: string }
        destination: { type: string }
        minutePrice: { $ref: './common.yaml#/components/schemas/Money' }
        maxDurationSeconds:
          description: Present while the credit cannot pay for the next minute.
          type: integer
          format: int64
    CallPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Call' } }
        nextCursor: { type: string }
    CallReference:
      type: object
      required: [callId]
      properties:
        callId: { type: string, format: uuid }
    CallInvitation:
      description: >-
        Has either `phoneNumber`, or `calleeId` and a `chatId` that both users are members of. The
        device chooses `callId`, so that it can end a call whose acknowledgement it never received.
      type: object
      required: [callId]
      properties:
        callId: { type: string, format: uuid }
        chatId: { type: string, format: uuid }
        calleeId: { type: string, format: uuid }
        phoneNumber: { $ref: './callbilling.yaml#/components/schemas/InternationalNumber' }
    CallTermination:
      type: object
      required: [callId]
      properties:
        callId: { type: string, format: uuid }
        isConnectionLost: { type: boolean, x-go-type-skip-optional-pointer: true }
    CallSignal:
      description: The caller's offer or the other side's answer, with all ICE candidates.
      type: object
      required: [callId, negotiationIndex, sdp]
      properties:
        callId: { type: string, format: uuid }
        negotiationIndex:
          description: Counts the caller's offers. An answer repeats the index of its offer.
          type: integer
          minimum: 0
          maximum: 1000000
        sdp: { type: string, minLength: 1, maxLength: 16000 }
    CallDigit:
      type: object
      required: [callId, digit]
      properties:
        callId: { type: string, format: uuid }
        digit: { type: string, pattern: '^[0-9*#]$' }
    CallAdmission:
      type: object
      required: [call, iceConfiguration]
      properties:
        call: { $ref: '#/components/schemas/Call' }
        iceConfiguration: { $ref: '#/components/schemas/IceConfiguration' }
    CallSyncRequest:
      description: Names the device's current call, if any. The server ends its other calls.
      type: object
      properties:
        callId: { type: string, format: uuid }
    CallSyncResult:
      type: object
      properties:
        call: { $ref: '#/components/schemas/Call' }
        iceConfiguration: { $ref: '#/components/schemas/IceConfiguration' }
        incomingCall: { $ref: '#/components/schemas/Call' }
    IceConfiguration:
      description: A subset of WebRTC's RTCConfiguration.
      type: object
      required: [iceServers, iceTransportPolicy]
      properties:
        iceServers: { type: array, items: { $ref: '#/components/schemas/IceServer' } }
        iceTransportPolicy: { $ref: '#/components/schemas/IceTransportPolicy' }
    IceTransportPolicy:
      type: string
      enum: [all, relay]
    IceServer:
      type: object
      required: [urls, username, credential]
      properties:
        urls: { type: array, items: { type: string }, x-go-name: URLs }
        username: { type: string }
        credential: { type: string }
    CallLog:
      description: The payload of a `call_log` message, whose sender is the caller.
      type: object
      required: [status, durationSeconds]
      properties:
        status: { $ref: '#/components/schemas/CallStatus' }
        durationSeconds: { type: integer, format: int64 }
