openapi: 3.0.3
info: { title: Uploaded photos and documents, version: 1.0.0 }
paths:
  /files:
    post:
      operationId: uploadFile
      summary: Stores a file of up to 52,428,800 bytes. It is deleted unless attached within 7 days.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
                name: { type: string, description: Replaces the file name of the `file` part. }
      responses:
        '201':
          description: The stored file.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StoredFile' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /files/{fileId}:
    get:
      operationId: getFile
      parameters:
        - { name: fileId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The file's metadata.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StoredFile' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /files/{fileId}/{variant}:
    get:
      operationId: downloadFile
      parameters:
        - { name: fileId, in: path, required: true, schema: { type: string, format: uuid } }
        - name: variant
          in: path
          required: true
          schema: { $ref: '#/components/schemas/FileVariant' }
        - name: Range
          in: header
          description: One byte range. A header with several ranges is ignored.
          schema: { type: string }
      responses:
        '200':
          description: The whole content, as an attachment.
          content:
            application/octet-stream:
              schema: { type: string, format: binary }
        '206':
          description: The requested range.
          content:
            application/octet-stream:
              schema: { type: string, format: binary }
        default: { $ref: './common.yaml#/components/responses/Problem' }
components:
  schemas:
    FilesErrorCode:
      type: string
      enum: [file_too_large, file_empty, file_not_found, file_not_photo, file_quota_exceeded]
    FileVariant:
      type: string
      enum: [original, thumbnail]
    ImageSize:
      description: In pixels, after the EXIF orientation is applied.
      type: object
      required: [width, height]
      properties:
        width: { type: integer }
        height: { type: integer }
    StoredFile:
      description: '`image` is present only for a photo that has a thumbnail.'
      type: object
      required: [id, name, contentType, sizeBytes]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        contentType: { type: string, description: Detected from the content. }
        sizeBytes: { type: integer, format: int64 }
        image: { $ref: '#/components/schemas/ImageSize' }
