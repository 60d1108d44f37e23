openapi: 3.0.3
info:
  title: The socket
  version: 1.0.0
  description: >-
    A domain declares its events in three schemas whose properties are event names:
    `<Domain>ServerEvents` and `<Domain>ClientEvents` hold the payloads, and
    `<Domain>EventResults` holds the `data` of the acknowledgements.
paths:
  /socket.io:
    get:
      operationId: openSocket
      summary: Upgrades to a WebSocket that speaks Socket.IO v5. The CONNECT packet carries the token.
      security: []
      parameters:
        - { name: EIO, in: query, required: true, schema: { type: string, enum: ['4'] } }
        - {
            name: transport,
            in: query,
            required: true,
            schema: { type: string, enum: [websocket] },
          }
      responses:
        '101': { description: The connection is a WebSocket. }
        default: { $ref: './common.yaml#/components/responses/Problem' }
components:
  schemas:
    RealtimeServerEvents:
      type: object
      properties:
        'queries:invalidate': { $ref: '#/components/schemas/QueryInvalidation' }
    QueryInvalidation:
      type: object
      required: [roots]
      properties:
        roots:
          description: The first elements of the query keys whose data has changed.
          type: array
          items: { type: string }
    EventAcknowledgement:
      description: Holds `problem` if the event was rejected or failed, and `data` otherwise.
      type: object
      properties:
        data: { x-go-type-skip-optional-pointer: true }
        problem: { $ref: './common.yaml#/components/schemas/Problem' }
