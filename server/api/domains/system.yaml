openapi: 3.0.3
info: { title: Health and configuration, version: 1.0.0 }
paths:
  /health/live:
    get:
      operationId: getLiveness
      summary: Succeeds while the process serves requests. Also answers HEAD.
      security: []
      responses:
        '204': { description: The process is alive. }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /health/ready:
    get:
      operationId: getReadiness
      summary: Succeeds while the database is reachable.
      security: []
      responses:
        '204': { description: The instance can take traffic. }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /config:
    get:
      operationId: getConfig
      summary: Reports which features have a configured gateway.
      security: []
      responses:
        '200':
          description: The public configuration.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PublicConfig' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
components:
  schemas:
    PublicConfig:
      type: object
      required: [features]
      properties:
        features: { $ref: '#/components/schemas/FeatureAvailability' }
    FeatureAvailability:
      type: object
      required: [email, sms, push, paymentProvider, appCalls, phoneCalls]
      properties:
        email: { type: boolean }
        sms: { type: boolean }
        push: { type: boolean }
        paymentProvider: { type: boolean }
        appCalls: { type: boolean }
        phoneCalls: { type: boolean }
