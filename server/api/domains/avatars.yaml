openapi: 3.0.3
info: { title: Profile photos, version: 1.0.0 }
paths:
  /me/avatar:
    put:
      operationId: setAvatar
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AvatarSelection' }
      responses:
        '200':
          description: The profile with the photo.
          content:
            application/json:
              schema: { $ref: './users.yaml#/components/schemas/Profile' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    delete:
      operationId: removeAvatar
      responses:
        '200':
          description: The profile without a photo.
          content:
            application/json:
              schema: { $ref: './users.yaml#/components/schemas/Profile' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
components:
  schemas:
    AvatarSelection:
      type: object
      required: [fileId]
      properties:
        fileId: { type: string, format: uuid, description: A photo that the caller has uploaded. }
