openapi: 3.0.3
info:
  title: Wayflare API
  version: 1.0.0
  description: Sign-in, mail relay and IP location for the Wayflare app.
paths:
  /account:
    delete:
      operationId: deleteAccount
      description: Erases the account with its tokens, mail and photos. Unsent mail
        is dropped.
      tags:
      - account
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The token is missing, invalid, expired or revoked.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`database_unavailable`.'
  /auth/code:
    post:
      operationId: requestCode
      description: Mails a sign-in code, which replaces the address's earlier one.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeRequest'
        required: true
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Malformed body, or an invalid value in `field`.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`too_large`.'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`.'
        '429':
          headers:
            Retry-After:
              schema:
                type: integer
              description: Seconds until the limit resets.
              required: true
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`rate_limited`.'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`mail_unavailable` or `database_unavailable`.'
  /auth/logout:
    post:
      operationId: logOut
      description: Revokes every token of this sign-in.
      tags:
      - auth
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The token is missing, invalid, expired or revoked.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`database_unavailable`.'
  /auth/refresh:
    post:
      operationId: refreshToken
      description: Returns a token valid for 2 more years. The current token stays
        valid.
      tags:
      - auth
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The token is missing, invalid, expired or revoked.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`database_unavailable`.'
  /auth/verify:
    post:
      operationId: verifyCode
      description: Exchanges a code for a token. The first sign-in creates the account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_code`, `expired_code`, or invalid input.'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`too_large`.'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`.'
        '429':
          headers:
            Retry-After:
              schema:
                type: integer
              description: Seconds until the limit resets.
              required: true
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`rate_limited`.'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`database_unavailable`.'
  /geo/ip:
    get:
      operationId: getIpLocation
      description: Returns the approximate location of the caller's IP address.
      tags:
      - geo
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IpLocation'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_client_ip`.'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unknown_address` or `incomplete_location`.'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`geo_unavailable`.'
  /health:
    get:
      operationId: getHealth
      description: Answers 200 without the broker too, since mail is still accepted.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`database_unavailable`.'
  /mail:
    post:
      operationId: sendMail
      description: Accepts a text for delivery to each recipient, now or at `sendAt`.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: Becomes the mail's id. A request with a known key sends nothing.
      tags:
      - mail
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MailRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AcceptedMail'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Malformed body, or an invalid value in `field`.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The token is missing, invalid, expired or revoked.
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`mail_cancelled`: the key was cancelled before any message
            left.'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`too_large`.'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`.'
        '429':
          headers:
            Retry-After:
              schema:
                type: integer
              description: Seconds until the limit resets.
              required: true
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`quota_exceeded`.'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`database_unavailable`.'
  /mail/{id}:
    get:
      operationId: getMail
      description: Returns each recipient's state.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - mail
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MailStatus'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The token is missing, invalid, expired or revoked.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: This user has no mail with this id.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`database_unavailable`.'
    delete:
      operationId: cancelMail
      description: |-
        Cancels every queued recipient. For `sending` and `sent` it comes too late.

        For an id that has not arrived, `recipients` is empty and a later POST gets a 409.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - mail
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MailStatus'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The token is missing, invalid, expired or revoked.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The id is not a UUID.
        '429':
          headers:
            Retry-After:
              schema:
                type: integer
              description: Seconds until the limit resets.
              required: true
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`rate_limited`.'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`database_unavailable`.'
  /mail/photo:
    post:
      operationId: sendPhotoMail
      description: Accepts a photo for delivery to each recipient.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
        description: Becomes the mail's id. A request with a known key sends nothing.
      tags:
      - mail
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PhotoMailRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AcceptedMail'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: Malformed body, or an invalid value in `field`.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: The token is missing, invalid, expired or revoked.
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`mail_cancelled`: the key was cancelled before any message
            left.'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`too_large`.'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`.'
        '429':
          headers:
            Retry-After:
              schema:
                type: integer
              description: Seconds until the limit resets.
              required: true
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`quota_exceeded`.'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`database_unavailable`.'
components:
  schemas:
    AcceptedMail:
      type: object
      properties:
        id:
          type: string
          format: uuid
      required:
      - id
    BrokerEnum:
      enum:
      - ok
      - unavailable
      type: string
    CodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        language:
          allOf:
          - $ref: '#/components/schemas/LanguageEnum'
          default: en
          description: Language of the server's own words.
      required:
      - email
    DatabaseEnum:
      enum:
      - ok
      type: string
    Error:
      type: object
      properties:
        error:
          $ref: '#/components/schemas/ErrorDetail'
      required:
      - error
    ErrorCodeEnum:
      enum:
      - blocked
      - rejected
      - undeliverable
      type: string
    ErrorDetail:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        field:
          type: string
          nullable: true
      required:
      - code
      - field
      - message
    Health:
      type: object
      properties:
        database:
          $ref: '#/components/schemas/DatabaseEnum'
        broker:
          $ref: '#/components/schemas/BrokerEnum'
      required:
      - broker
      - database
    IpLocation:
      type: object
      properties:
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        countryCode:
          type: string
        accuracyM:
          type: integer
          nullable: true
        utcOffsetMinutes:
          type: integer
          nullable: true
          description: Positive east of Greenwich.
      required:
      - accuracyM
      - countryCode
      - lat
      - lon
      - utcOffsetMinutes
    LanguageEnum:
      enum:
      - en
      - fr
      type: string
    MailRequest:
      type: object
      properties:
        to:
          type: array
          items:
            type: string
            format: email
            minLength: 1
            maxLength: 254
          maxItems: 50
          minItems: 1
        language:
          allOf:
          - $ref: '#/components/schemas/LanguageEnum'
          default: en
          description: Language of the server's own words.
        alertId:
          type: string
          minLength: 1
          maxLength: 100
        subject:
          type: string
          minLength: 1
          description: One line.
          maxLength: 500
        body:
          type: string
          minLength: 1
          description: Plain text, at most 1 MiB.
        sendAt:
          type: string
          format: date-time
          nullable: true
          description: At most 26 hours ahead. A past time sends now.
      required:
      - alertId
      - body
      - subject
      - to
    MailStatus:
      type: object
      properties:
        id:
          type: string
          format: uuid
        sendAt:
          type: string
          format: date-time
          description: The scheduled time, or else the time of arrival.
        recipients:
          type: array
          items:
            $ref: '#/components/schemas/RecipientStatus'
      required:
      - id
      - recipients
      - sendAt
    NullEnum:
      enum:
      - null
    PhotoMailRequest:
      type: object
      properties:
        to:
          type: array
          items:
            type: string
            format: email
            minLength: 1
            maxLength: 254
          maxItems: 50
          minItems: 1
        language:
          allOf:
          - $ref: '#/components/schemas/LanguageEnum'
          default: en
          description: Language of the server's own words.
        image:
          type: string
          format: binary
          description: JPEG, PNG or WebP, at most 10 MiB and 50 megapixels.
        subject:
          type: string
          maxLength: 500
        body:
          type: string
      required:
      - image
      - to
    RecipientStatus:
      type: object
      properties:
        email:
          type: string
          format: email
        state:
          $ref: '#/components/schemas/StateEnum'
        errorCode:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/ErrorCodeEnum'
          - $ref: '#/components/schemas/NullEnum'
      required:
      - email
      - errorCode
      - state
    Session:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - token
      - user
    StateEnum:
      enum:
      - queued
      - sending
      - sent
      - failed
      - cancelled
      type: string
    User:
      type: object
      properties:
        uid:
          type: string
          format: uuid
        email:
          type: string
          format: email
      required:
      - email
      - uid
    VerifyRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          description: 6 digits of any script. Spaces and hyphens are ignored.
          maxLength: 32
      required:
      - code
      - email
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
