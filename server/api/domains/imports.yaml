openapi: 3.0.3
info: { title: Spreadsheet imports, version: 1.0.0 }
paths:
  /staff/imports/{importName}:
    parameters:
      - { name: importName, in: path, required: true, schema: { type: string, maxLength: 40 } }
    get:
      operationId: getImportFormat
      security: [{ staff: [] }]
      responses:
        '200':
          description: What the import does and which columns it reads.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportFormat' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    post:
      operationId: importFile
      summary: Applies every row of a CSV or XLSX file, or none.
      description: An `invalid_import_file` problem lists `ImportCellError` values in `parameters.errors`.
      security: [{ staff: [] }]
      parameters:
        - { name: dryRun, in: query, schema: { type: boolean } }
        - {
            name: decimalSeparator,
            in: query,
            schema: { $ref: '#/components/schemas/DecimalSeparator' },
          }
        - { name: sheet, in: query, schema: { type: string, maxLength: 31 } }
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: { type: string, format: binary }
      responses:
        '200':
          description: The file is valid.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportResult' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
components:
  schemas:
    ImportStaffCode:
      type: string
      enum: [invalid_import_file]
    DecimalSeparator:
      type: string
      enum: [point, comma]
    ImportColumn:
      type: object
      required: [name, description, isOptional]
      properties:
        name: { type: string }
        description: { type: string }
        isOptional: { type: boolean, description: The column may be absent and its cells empty. }
    ImportFormat:
      type: object
      required: [description, columns]
      properties:
        description: { type: string }
        columns: { type: array, items: { $ref: '#/components/schemas/ImportColumn' } }
    ImportCellError:
      type: object
      required: [row, column, message]
      properties:
        row: { type: integer }
        column: { type: string }
        message: { type: string }
    ParsedImportRow:
      type: object
      required: [row, values]
      properties:
        row: { type: integer }
        values: { type: array, items: { type: string } }
    ImportResult:
      type: object
      required: [rowCount, columns, ignoredColumns, rows]
      properties:
        rowCount: { type: integer }
        columns: { type: array, items: { type: string } }
        ignoredColumns: { type: array, items: { type: string } }
        rows:
          description: The rows as they were understood. Empty unless `dryRun` is set.
          type: array
          items: { $ref: '#/components/schemas/ParsedImportRow' }
