openapi: 3.0.3
info:
  title: Memoniwa API
  version: 1.0.0
  description: Relays end-to-end encrypted shared gardens and share cards. Bytes are
    standard base64, instants are ISO 8601 and ids are lowercase UUIDs.
paths:
  /cards:
    post:
      operationId: createCard
      description: Create a share card that expires in 45 days.
      tags:
      - cards
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ShareCardRequest'
        required: true
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShareCardReceipt'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_request`: The request is malformed or a field is
            invalid.'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`payload_too_large`: The request body must be at most 1.5
            MiB.'
        '429':
          headers:
            Retry-After:
              schema:
                type: integer
              description: Seconds until the next request is allowed.
              required: true
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`throttled`: The client address has exceeded its request rate.'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`: The server failed to process the request.'
  /cards/{cardId}:
    get:
      operationId: getCard
      description: Read a share card.
      parameters:
      - in: path
        name: cardId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cards
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShareCard'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_request`: The request is malformed or a field is
            invalid.'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_found`: No resource exists at this path.'
        '410':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`gone`: The garden or card has expired or was deleted.'
        '429':
          headers:
            Retry-After:
              schema:
                type: integer
              description: Seconds until the next request is allowed.
              required: true
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`throttled`: The client address has exceeded its request rate.'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`: The server failed to process the request.'
  /gardens:
    post:
      operationId: createGarden
      description: Create a garden for 10 (small), 40 (medium) or 100 (large) responses.
      tags:
      - gardens
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GardenRequest'
        required: true
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Garden'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_request`: The request is malformed or a field is
            invalid.'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`payload_too_large`: The request body must be at most 1.5
            MiB.'
        '429':
          headers:
            Retry-After:
              schema:
                type: integer
              description: Seconds until the next request is allowed.
              required: true
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`throttled`: The client address has exceeded its request rate.'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`: The server failed to process the request.'
  /gardens/{gardenId}:
    get:
      operationId: getGarden
      description: Read a garden. Only its creator can learn the number of responses.
      parameters:
      - in: path
        name: gardenId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - gardens
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Garden'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_request`: The request is malformed or a field is
            invalid.'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_found`: No resource exists at this path.'
        '410':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`gone`: The garden or card has expired or was deleted.'
        '429':
          headers:
            Retry-After:
              schema:
                type: integer
              description: Seconds until the next request is allowed.
              required: true
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`throttled`: The client address has exceeded its request rate.'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`: The server failed to process the request.'
    patch:
      operationId: enlargeGarden
      description: Set a garden's capacity. A smaller capacity than the current one
        is a 400.
      parameters:
      - in: header
        name: X-Signature
        schema:
          type: string
          format: byte
        description: The creator's Ed25519 signature of `METHOD + "\n" + path + "\n"
          + timestamp + "\n" + raw body`.
        required: true
      - in: header
        name: X-Timestamp
        schema:
          type: integer
        description: Unix seconds, within 300 of the server's clock.
        required: true
      - in: path
        name: gardenId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - gardens
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GardenCapacityRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Garden'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_request`: The request is malformed or a field is
            invalid.'
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_signature`: X-Timestamp and X-Signature must sign
            this request with the creator''s key. `timestamp_out_of_range`: X-Timestamp
            must be within 300 seconds of the Date response header.'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_found`: No resource exists at this path.'
        '410':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`gone`: The garden or card has expired or was deleted.'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`payload_too_large`: The request body must be at most 1.5
            MiB.'
        '429':
          headers:
            Retry-After:
              schema:
                type: integer
              description: Seconds until the next request is allowed.
              required: true
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`throttled`: The client address has exceeded its request rate.'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`: The server failed to process the request.'
    delete:
      operationId: deleteGarden
      description: Delete a garden and its responses.
      parameters:
      - in: header
        name: X-Signature
        schema:
          type: string
          format: byte
        description: The creator's Ed25519 signature of `METHOD + "\n" + path + "\n"
          + timestamp + "\n" + raw body`.
        required: true
      - in: header
        name: X-Timestamp
        schema:
          type: integer
        description: Unix seconds, within 300 of the server's clock.
        required: true
      - in: path
        name: gardenId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - gardens
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_request`: The request is malformed or a field is
            invalid.'
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_signature`: X-Timestamp and X-Signature must sign
            this request with the creator''s key. `timestamp_out_of_range`: X-Timestamp
            must be within 300 seconds of the Date response header.'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_found`: No resource exists at this path.'
        '410':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`gone`: The garden or card has expired or was deleted.'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`payload_too_large`: The request body must be at most 1.5
            MiB.'
        '429':
          headers:
            Retry-After:
              schema:
                type: integer
              description: Seconds until the next request is allowed.
              required: true
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`throttled`: The client address has exceeded its request rate.'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`: The server failed to process the request.'
  /gardens/{gardenId}/responses:
    get:
      operationId: listResponses
      description: List a garden's responses, oldest first.
      parameters:
      - in: header
        name: X-Signature
        schema:
          type: string
          format: byte
        description: The creator's Ed25519 signature of `METHOD + "\n" + path + "\n"
          + timestamp + "\n" + raw body`.
        required: true
      - in: header
        name: X-Timestamp
        schema:
          type: integer
        description: Unix seconds, within 300 of the server's clock.
        required: true
      - in: path
        name: gardenId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - gardens
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/GardenResponse'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_request`: The request is malformed or a field is
            invalid.'
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_signature`: X-Timestamp and X-Signature must sign
            this request with the creator''s key. `timestamp_out_of_range`: X-Timestamp
            must be within 300 seconds of the Date response header.'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_found`: No resource exists at this path.'
        '410':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`gone`: The garden or card has expired or was deleted.'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`payload_too_large`: The request body must be at most 1.5
            MiB.'
        '429':
          headers:
            Retry-After:
              schema:
                type: integer
              description: Seconds until the next request is allowed.
              required: true
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`throttled`: The client address has exceeded its request rate.'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`: The server failed to process the request.'
    post:
      operationId: saveResponse
      description: |-
        Create a response, or replace the one with the same `id`, even in a full garden.

        An `id` that belongs to another garden is a 400.
      parameters:
      - in: path
        name: gardenId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - gardens
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GardenResponseRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GardenResponse'
          description: Replaced; `createdAt` is unchanged.
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GardenResponse'
          description: Created.
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_request`: The request is malformed or a field is
            invalid.'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_found`: No resource exists at this path.'
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`garden_full`: The garden holds as many responses as its capacity
            allows.'
        '410':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`gone`: The garden or card has expired or was deleted.'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`payload_too_large`: The request body must be at most 1.5
            MiB.'
        '429':
          headers:
            Retry-After:
              schema:
                type: integer
              description: Seconds until the next request is allowed.
              required: true
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`throttled`: The client address has exceeded its request rate.'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`: The server failed to process the request.'
  /gardens/{gardenId}/responses/{responseId}:
    delete:
      operationId: deleteResponse
      description: |-
        Delete a response, which frees one unit of capacity.

        A response that is already deleted is a 404: a 410 always refers to the garden.
      parameters:
      - in: header
        name: X-Signature
        schema:
          type: string
          format: byte
        description: The creator's Ed25519 signature of `METHOD + "\n" + path + "\n"
          + timestamp + "\n" + raw body`.
        required: true
      - in: header
        name: X-Timestamp
        schema:
          type: integer
        description: Unix seconds, within 300 of the server's clock.
        required: true
      - in: path
        name: gardenId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: responseId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - gardens
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_request`: The request is malformed or a field is
            invalid.'
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_signature`: X-Timestamp and X-Signature must sign
            this request with the creator''s key. `timestamp_out_of_range`: X-Timestamp
            must be within 300 seconds of the Date response header.'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_found`: No resource exists at this path.'
        '410':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`gone`: The garden or card has expired or was deleted.'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`payload_too_large`: The request body must be at most 1.5
            MiB.'
        '429':
          headers:
            Retry-After:
              schema:
                type: integer
              description: Seconds until the next request is allowed.
              required: true
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`throttled`: The client address has exceeded its request rate.'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`: The server failed to process the request.'
  /health:
    get:
      operationId: getHealth
      description: Check that the database answers a query.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`invalid_request`: The request is malformed or a field is
            invalid.'
        '429':
          headers:
            Retry-After:
              schema:
                type: integer
              description: Seconds until the next request is allowed.
              required: true
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`throttled`: The client address has exceeded its request rate.'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`: The server failed to process the request.'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`database_unavailable`: The database does not respond.'
components:
  schemas:
    Error:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        detail:
          type: string
          description: For developers; not for display in the app.
      required:
      - code
      - detail
    ErrorCode:
      enum:
      - invalid_request
      - invalid_signature
      - timestamp_out_of_range
      - not_found
      - method_not_allowed
      - garden_full
      - gone
      - payload_too_large
      - throttled
      - server_error
      - database_unavailable
      type: string
    Garden:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        type:
          $ref: '#/components/schemas/GardenType'
        capacity:
          $ref: '#/components/schemas/GardenCapacity'
        expiresAt:
          type: string
          format: date-time
          description: At creation, in the future and at most 45 days ahead.
        creatorPublicKey:
          type: string
          format: byte
          minLength: 44
          maxLength: 44
          description: Standard base64 of exactly 32 bytes.
        ciphertext:
          type: string
          format: byte
          minLength: 4
          maxLength: 1398104
          description: Standard base64 of 1 to 1048576 bytes.
        nonce:
          type: string
          format: byte
          minLength: 32
          maxLength: 32
          description: Standard base64 of exactly 24 bytes.
        isFull:
          type: boolean
          readOnly: true
      required:
      - capacity
      - ciphertext
      - creatorPublicKey
      - expiresAt
      - id
      - isFull
      - nonce
      - type
    GardenCapacity:
      enum:
      - small
      - medium
      - large
      type: string
    GardenCapacityRequest:
      type: object
      properties:
        capacity:
          $ref: '#/components/schemas/GardenCapacity'
      required:
      - capacity
    GardenRequest:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/GardenType'
        capacity:
          $ref: '#/components/schemas/GardenCapacity'
        expiresAt:
          type: string
          format: date-time
          description: At creation, in the future and at most 45 days ahead.
        creatorPublicKey:
          type: string
          format: byte
          minLength: 44
          maxLength: 44
          description: Standard base64 of exactly 32 bytes.
        ciphertext:
          type: string
          format: byte
          minLength: 4
          maxLength: 1398104
          description: Standard base64 of 1 to 1048576 bytes.
        nonce:
          type: string
          format: byte
          minLength: 32
          maxLength: 32
          description: Standard base64 of exactly 24 bytes.
      required:
      - capacity
      - ciphertext
      - creatorPublicKey
      - expiresAt
      - nonce
      - type
    GardenResponse:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the invitee's phone, and reused to replace.
        ciphertext:
          type: string
          format: byte
          minLength: 4
          maxLength: 21848
          description: Standard base64 of 1 to 16384 bytes.
        nonce:
          type: string
          format: byte
          minLength: 32
          maxLength: 32
          description: Standard base64 of exactly 24 bytes.
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - ciphertext
      - createdAt
      - id
      - nonce
    GardenResponseRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the invitee's phone, and reused to replace.
        ciphertext:
          type: string
          format: byte
          minLength: 4
          maxLength: 21848
          description: Standard base64 of 1 to 16384 bytes.
        nonce:
          type: string
          format: byte
          minLength: 32
          maxLength: 32
          description: Standard base64 of exactly 24 bytes.
      required:
      - ciphertext
      - id
      - nonce
    GardenType:
      enum:
      - note
      - list
      - datepick
      - vote
      type: string
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    ShareCard:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        expiresAt:
          type: string
          format: date-time
          readOnly: true
        ciphertext:
          type: string
          format: byte
          minLength: 4
          maxLength: 1398104
          description: Standard base64 of 1 to 1048576 bytes.
        nonce:
          type: string
          format: byte
          minLength: 32
          maxLength: 32
          description: Standard base64 of exactly 24 bytes.
      required:
      - ciphertext
      - expiresAt
      - id
      - nonce
    ShareCardReceipt:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        expiresAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - expiresAt
      - id
    ShareCardRequest:
      type: object
      properties:
        ciphertext:
          type: string
          format: byte
          minLength: 4
          maxLength: 1398104
          description: Standard base64 of 1 to 1048576 bytes.
        nonce:
          type: string
          format: byte
          minLength: 32
          maxLength: 32
          description: Standard base64 of exactly 24 bytes.
      required:
      - ciphertext
      - nonce
