openapi: 3.0.3
info: { title: 'Chats, groups and blocks', version: 1.0.0 }
paths:
  /chats:
    get:
      operationId: listChats
      parameters:
        - $ref: './common.yaml#/components/parameters/Cursor'
        - $ref: './common.yaml#/components/parameters/Limit'
      responses:
        '200':
          description: The caller's chats that have a message, most recently active first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChatPage' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /direct-chats:
    post:
      operationId: getOrCreateDirectChat
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DirectChatRequest' }
      responses:
        '200':
          description: The one direct chat of the caller and `userId`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Chat' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /group-chats:
    post:
      operationId: createGroupChat
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GroupChatRequest' }
      responses:
        '201':
          description: The group, owned by the caller.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Chat' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /chats/{chatId}:
    get:
      operationId: getChat
      parameters:
        - $ref: '#/components/parameters/ChatId'
      responses:
        '200':
          description: The chat.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Chat' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    patch:
      operationId: updateGroupChat
      summary: Changes a group's title or photo. Any member may.
      parameters:
        - $ref: '#/components/parameters/ChatId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GroupChatUpdate' }
      responses:
        '200':
          description: The updated group.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Chat' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /chats/{chatId}/membership:
    patch:
      operationId: updateChatMembership
      summary: Changes the caller's own settings for the chat.
      parameters:
        - $ref: '#/components/parameters/ChatId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChatMembershipUpdate' }
      responses:
        '200':
          description: The updated chat.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Chat' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    delete:
      operationId: leaveGroupChat
      parameters:
        - $ref: '#/components/parameters/ChatId'
      responses:
        '204':
          description: The caller has left the group.
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /chats/{chatId}/read-sequence:
    put:
      operationId: markChatRead
      parameters:
        - $ref: '#/components/parameters/ChatId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReadSequenceUpdate' }
      responses:
        '204':
          description: The messages up to `sequence` are read. A lower value changes nothing.
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /chats/{chatId}/members:
    get:
      operationId: listChatMembers
      parameters:
        - $ref: '#/components/parameters/ChatId'
      responses:
        '200':
          description: The members, longest-standing first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChatMemberList' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    post:
      operationId: addChatMembers
      summary: Adds all of `userIds` to a group, or none. Current members are skipped.
      parameters:
        - $ref: '#/components/parameters/ChatId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChatMembersRequest' }
      responses:
        '200':
          description: The members, longest-standing first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChatMemberList' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /chats/{chatId}/members/{userId}:
    delete:
      operationId: removeChatMember
      summary: Removes another member from a group. Only the owner may.
      parameters:
        - $ref: '#/components/parameters/ChatId'
        - $ref: '#/components/parameters/UserId'
      responses:
        '204':
          description: The member is removed.
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /chats/{chatId}/sync:
    get:
      operationId: syncChat
      parameters:
        - $ref: '#/components/parameters/ChatId'
        - { name: afterRevision, in: query, schema: { type: integer, format: int64, minimum: 0 } }
      responses:
        '200':
          description: What changed after `afterRevision`, or else the latest messages.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChatSync' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /chats/{chatId}/messages:
    get:
      operationId: listChatMessages
      parameters:
        - $ref: '#/components/parameters/ChatId'
        - name: beforeSequence
          in: query
          required: true
          schema: { type: integer, format: int64, minimum: 1 }
      responses:
        '200':
          description: Up to 50 messages before `beforeSequence`, oldest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChatMessageList' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /chats/{chatId}/messages/{messageId}:
    patch:
      operationId: editChatMessage
      parameters:
        - $ref: '#/components/parameters/ChatId'
        - $ref: '#/components/parameters/MessageId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChatMessageEdit' }
      responses:
        '200':
          description: The caller's edited text message.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChatMessage' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
    delete:
      operationId: deleteChatMessage
      summary: Deletes the caller's text or file message for everyone.
      parameters:
        - $ref: '#/components/parameters/ChatId'
        - $ref: '#/components/parameters/MessageId'
      responses:
        '200':
          description: The message without its content.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChatMessage' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /chat-search:
    get:
      operationId: searchChats
      parameters:
        - name: search
          in: query
          required: true
          schema: { type: string, minLength: 1, maxLength: 100 }
      responses:
        '200':
          description: Up to 50 chats and 50 messages, newest first. Case and accents are ignored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChatSearchResults' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /blocked-users:
    get:
      operationId: listBlockedUsers
      responses:
        '200':
          description: The users that the caller has blocked, most recent first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BlockedUserList' }
        default: { $ref: './common.yaml#/components/responses/Problem' }
  /blocked-users/{userId}:
    put:
      operationId: blockUser
      parameters:
        - $ref: '#/components/parameters/UserId'
      responses:
        '204':
          description: The user is blocked.
        default: { $ref: './common.yaml#/components/responses/Problem' }
    delete:
      operationId: unblockUser
      parameters:
        - $ref: '#/components/parameters/UserId'
      responses:
        '204':
          description: The user is not blocked.
        default: { $ref: './common.yaml#/components/responses/Problem' }
components:
  parameters:
    ChatId: { name: chatId, in: path, required: true, schema: { type: string, format: uuid } }
    MessageId: { name: messageId, in: path, required: true, schema: { type: string, format: uuid } }
    UserId: { name: userId, in: path, required: true, schema: { type: string, format: uuid } }
  schemas:
    ChatErrorCode:
      type: string
      enum:
        - message_too_long
        - message_not_editable
        - self_chat
        - group_full
        - group_owner_required
        - user_blocked
        - recipient_unavailable
    ChatKind:
      type: string
      enum: [direct, group]
    ChatRole:
      type: string
      enum: [owner, member]
    Chat:
      description: One member's view of a chat.
      type: object
      required:
        - id
        - kind
        - title
        - role
        - memberCount
        - revision
        - readSequence
        - peerReadSequence
        - unreadCount
        - isMuted
        - isPeerBlocked
        - isPeerUnknown
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/ChatKind' }
        title: { type: string, description: The group's title or the peer's name. }
        photoFileId: { type: string, format: uuid, description: The group's or the peer's photo. }
        peer: { $ref: './common.yaml#/components/schemas/UserSummary' }
        role: { $ref: '#/components/schemas/ChatRole' }
        memberCount: { type: integer }
        revision: { $ref: '#/components/schemas/ChatRevision' }
        readSequence: { type: integer, format: int64 }
        peerReadSequence:
          description: The highest sequence that any other member has read.
          type: integer
          format: int64
        unreadCount: { type: integer, description: Counted among the latest 100 messages. }
        isMuted: { type: boolean }
        isPeerBlocked: { type: boolean, description: The caller has blocked the peer. }
        isPeerUnknown:
          description: The peer has written, and the caller has neither replied nor accepted.
          type: boolean
        lastMessage: { $ref: '#/components/schemas/ChatMessage' }
    ChatRevision:
      description: Counts the new and changed messages of one chat, without gaps.
      type: integer
      format: int64
    ChatPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Chat' } }
        nextCursor: { type: string }
    DirectChatRequest:
      type: object
      required: [userId]
      properties:
        userId: { type: string, format: uuid }
    GroupTitle:
      type: string
      minLength: 1
      maxLength: 60
    ChatUserIds:
      type: array
      minItems: 1
      maxItems: 1000
      items: { type: string, format: uuid }
    GroupChatRequest:
      type: object
      required: [id, title, userIds]
      properties:
        id:
          description: Chosen by the client, so that a repeated request creates one group.
          type: string
          format: uuid
        title: { $ref: '#/components/schemas/GroupTitle' }
        userIds: { $ref: '#/components/schemas/ChatUserIds' }
        photoFileId: { type: string, format: uuid }
    GroupChatUpdate:
      type: object
      properties:
        title: { $ref: '#/components/schemas/GroupTitle' }
        photoFileId: { type: string, format: uuid }
        shouldRemovePhoto: { type: boolean, x-go-type-skip-optional-pointer: true }
    ChatMembershipUpdate:
      type: object
      properties:
        isMuted: { type: boolean }
        isAccepted: { type: boolean, description: True clears `isPeerUnknown`. }
    ReadSequenceUpdate:
      type: object
      required: [sequence]
      properties:
        sequence: { type: integer, format: int64, minimum: 1 }
    ChatMembersRequest:
      type: object
      required: [userIds]
      properties:
        userIds: { $ref: '#/components/schemas/ChatUserIds' }
    ChatMember:
      type: object
      required: [user, role, isUnknown]
      properties:
        user: { $ref: './common.yaml#/components/schemas/UserSummary' }
        role: { $ref: '#/components/schemas/ChatRole' }
        isUnknown:
          description: >-
            The caller has no accepted direct chat with this member, and has sent none of this chat's latest 2,000
            messages since the member joined.
          type: boolean
    ChatMemberList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ChatMember' } }
    MessageKind:
      type: string
      enum: [text, file, system, money_request, transfer, call_log]
    ChatMessage:
      type: object
      required: [id, chatId, sequence, revision, kind, sender, sentAt]
      properties:
        id: { type: string, format: uuid }
        chatId: { type: string, format: uuid }
        sequence:
          description: The position in the chat, from 1 and without gaps.
          type: integer
          format: int64
        revision: { $ref: '#/components/schemas/ChatRevision' }
        kind: { $ref: '#/components/schemas/MessageKind' }
        sender: { $ref: './common.yaml#/components/schemas/UserSummary' }
        body: { type: string, x-go-type-skip-optional-pointer: true }
        file: { $ref: './files.yaml#/components/schemas/StoredFile' }
        groupEvent: { $ref: '#/components/schemas/GroupEvent' }
        payload:
          description: The content of a card, in the schema of the domain that owns `kind`.
          x-go-type: json.RawMessage
          x-go-type-skip-optional-pointer: true
        replyToSequence: { type: integer, format: int64 }
        sentAt: { type: string, format: date-time }
        editedAt: { type: string, format: date-time }
        deletedAt: { type: string, format: date-time }
    GroupEventType:
      type: string
      enum:
        - created
        - renamed
        - photo_changed
        - photo_removed
        - members_added
        - member_removed
        - member_left
        - owner_changed
    GroupEvent:
      description: The content of a system message. The message's sender is the actor.
      type: object
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/GroupEventType' }
        title: { type: string, x-go-type-skip-optional-pointer: true }
        targetCount: { type: integer, x-go-type-skip-optional-pointer: true }
        targets:
          description: The first three of the `targetCount` users that the event concerns.
          type: array
          items: { $ref: './common.yaml#/components/schemas/UserSummary' }
          x-go-type-skip-optional-pointer: true
    ChatMessageList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ChatMessage' } }
    ChatSync:
      type: object
      required: [items, revision, firstSequence, isSnapshot]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ChatMessage' } }
        revision: { $ref: '#/components/schemas/ChatRevision' }
        firstSequence:
          description: The lowest sequence that the caller may read.
          type: integer
          format: int64
        isSnapshot:
          description: >-
            `items` are the latest messages and replace the client's copy, because `afterRevision`
            was absent or more than 500 revisions old.
          type: boolean
    ChatMessageEdit:
      type: object
      required: [body]
      properties:
        body: { type: string, description: 'At most 4,000 characters.' }
    MessageSearchResult:
      type: object
      required: [message, chatKind, chatTitle]
      properties:
        message: { $ref: '#/components/schemas/ChatMessage' }
        chatKind: { $ref: '#/components/schemas/ChatKind' }
        chatTitle: { type: string }
        chatPhotoFileId: { type: string, format: uuid }
        peer: { $ref: './common.yaml#/components/schemas/UserSummary' }
    ChatSearchResults:
      type: object
      required: [chats, messages]
      properties:
        chats: { type: array, items: { $ref: '#/components/schemas/Chat' } }
        messages: { type: array, items: { $ref: '#/components/schemas/MessageSearchResult' } }
    BlockedUserList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: './common.yaml#/components/schemas/UserSummary' } }
    ChatClientEvents:
      type: object
      properties:
        'message:send': { $ref: '#/components/schemas/MessageSendEvent' }
        'presence:get': { $ref: '#/components/schemas/ChatEvent' }
        typing: { $ref: '#/components/schemas/ChatEvent' }
    ChatEventResults:
      type: object
      properties:
        'message:send': { $ref: '#/components/schemas/ChatMessage' }
        'presence:get': { $ref: '#/components/schemas/PresenceEvent' }
    ChatServerEvents:
      description: "`chat:update` says that the chat, its members or the user's access changed."
      type: object
      properties:
        'message:new': { $ref: '#/components/schemas/ChatMessage' }
        'message:update': { $ref: '#/components/schemas/ChatMessage' }
        'message:status': { $ref: '#/components/schemas/MessageStatusEvent' }
        'chat:update': { $ref: '#/components/schemas/ChatEvent' }
        presence: { $ref: '#/components/schemas/PresenceEvent' }
        typing: { $ref: '#/components/schemas/TypingEvent' }
    MessageSendEvent:
      description: Has either `body` or `fileId`.
      type: object
      required: [id, chatId]
      properties:
        id:
          description: Chosen by the client. A repeat returns the stored message.
          type: string
          format: uuid
        chatId: { type: string, format: uuid }
        body:
          description: At most 4,000 characters.
          type: string
          x-go-type-skip-optional-pointer: true
        fileId: { type: string, format: uuid }
        replyToSequence: { type: integer, format: int64 }
    MessageStatusEvent:
      description: '`userId` has read the chat up to `readSequence`.'
      type: object
      required: [chatId, userId, readSequence]
      properties:
        chatId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        readSequence: { type: integer, format: int64 }
    ChatEvent:
      type: object
      required: [chatId]
      properties:
        chatId: { type: string, format: uuid }
    TypingEvent:
      type: object
      required: [chatId, userId]
      properties:
        chatId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
    PresenceEvent:
      type: object
      required: [userId, isOnline]
      properties:
        userId: { type: string, format: uuid }
        isOnline: { type: boolean }
