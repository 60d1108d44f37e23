openapi: 3.0.3
info: { title: Staff tokens and the audit log, version: 1.0.0 }
paths:
  /staff/tokens:
    get:
      operationId: listStaffTokens
      security: [{ staff: [] }]
      responses:
        '200':
          description: Every token, oldest first, without its secret.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffTokenList' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    post:
      operationId: createStaffToken
      security: [{ staff: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StaffTokenRequest' }
      responses:
        '201':
          description: The token. Its secret cannot be read again.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/IssuedStaffToken' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /staff/tokens/{tokenName}:
    delete:
      operationId: revokeStaffToken
      security: [{ staff: [] }]
      parameters:
        - {
            name: tokenName,
            in: path,
            required: true,
            schema: { $ref: '#/components/schemas/StaffTokenName' },
          }
      responses:
        '200':
          description: The revoked token.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffToken' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /staff/audit-entries:
    get:
      operationId: listAuditEntries
      security: [{ staff: [] }]
      parameters:
        - { name: token, in: query, schema: { $ref: '#/components/schemas/StaffTokenName' } }
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
      responses:
        '200':
          description: Staff writes, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuditEntryPage' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
components:
  schemas:
    TokenStaffCode:
      type: string
      enum: [token_name_taken]
    StaffTokenName:
      type: string
      pattern: '^[a-z][a-z0-9._-]{1,39}$'
    StaffTokenRequest:
      type: object
      required: [name]
      properties:
        name: { $ref: '#/components/schemas/StaffTokenName' }
    StaffToken:
      type: object
      required: [name, createdAt]
      properties:
        name: { type: string }
        createdAt: { type: string, format: date-time }
        createdBy: { type: string, description: Absent for a token created through the database. }
        revokedAt: { type: string, format: date-time }
    StaffTokenList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StaffToken' } }
    IssuedStaffToken:
      type: object
      required: [name, secret]
      properties:
        name: { type: string }
        secret: { type: string }
    AuditEntry:
      type: object
      required: [id, tokenName, method, url, requestId, clientIp, details, createdAt]
      properties:
        id: { type: string, format: uuid }
        tokenName: { type: string }
        method: { type: string }
        url: { type: string }
        requestId: { type: string }
        clientIp: { type: string }
        details: { type: string, description: The JSON body or a summary of the uploaded file. }
        status:
          { type: integer, description: The HTTP status. Absent if the request did not finish. }
        createdAt: { type: string, format: date-time }
    AuditEntryPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AuditEntry' } }
        nextCursor: { type: string }
