rules_version = '2';

// Everything that is not allowed below is denied. Roles, verification, ratings, hours, statuses
// and money have no write rule: only Cloud Functions write them.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    // For retained records and a user's own writes: an ID token outlives its deleted account by up to an hour.
    function isExistingUser(uid) {
      return isUser(uid) && exists(/databases/$(database)/documents/users/$(uid));
    }

    function hasRole(role) {
      return request.auth != null && request.auth.token.get('role', null) == role;
    }

    // The users document is checked too, because a claim outlives its removal by up to an hour.
    function isStaff() {
      return hasRole('recruiter')
        && get(/databases/$(database)/documents/users/$(request.auth.uid)).data.role == 'recruiter';
    }

    function isChefOrClientOfDocument() {
      return isUser(resource.data.chefId) || isUser(resource.data.clientId);
    }

    function hasExactlyFields(fields) {
      return request.resource.data.keys().hasAll(fields) && request.resource.data.keys().hasOnly(fields);
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isText(value, maxLength) {
      return value is string && value.size() > 0 && value.size() <= maxLength;
    }

    match /users/{uid} {
      allow read: if isUser(uid) || isStaff();
      allow update: if isUser(uid)
        && changesOnly(['notificationsEnabled'])
        && request.resource.data.notificationsEnabled is bool;

      match /pushTokens/{tokenId} {
        allow read, delete: if isUser(uid);
        allow create, update: if isExistingUser(uid)
          && hasExactlyFields(['id', 'token', 'updatedAt'])
          && request.resource.data.id == tokenId
          && isText(request.resource.data.token, 4096)
          && request.resource.data.updatedAt is int;
      }

      match /threadReadReceipts/{threadId} {
        allow read: if isUser(uid);
        allow create, update: if isExistingUser(uid)
          && hasExactlyFields(['id', 'unreadCount', 'lastReceivedAt', 'readUntil'])
          && request.resource.data.id == threadId
          && request.resource.data.unreadCount == 0
          && request.resource.data.lastReceivedAt is int
          && request.resource.data.readUntil is int;
      }
    }

    match /people/{uid} {
      allow read: if isStaff();
    }

    match /chefProfiles/{uid} {
      allow read: if isUser(uid) || isStaff();
    }

    match /publicChefProfiles/{uid} {
      allow get: if isUser(uid) || hasRole('client') || isStaff();
      allow list: if isStaff();
    }

    match /documents/{documentId} {
      allow read: if isExistingUser(resource.data.chefId) || isStaff();

      match /files/{fileId} {
        allow get: if isExistingUser(resource.data.chefId) || isStaff();
      }
    }

    match /clients/{uid} {
      allow read: if isUser(uid) || isStaff();
    }

    match /venues/{venueId} {
      allow read: if isUser(resource.data.clientId) || isStaff();
    }

    match /bookings/{bookingId} {
      allow read: if isUser(resource.data.clientId) || isStaff();
      allow get: if hasRole('chef') && resource.data.status != 'draft';
      allow list: if hasRole('chef') && resource.data.acceptsApplications == true;
    }

    match /alertRuns/{bookingId} {
      allow get: if isStaff();
    }

    match /applications/{applicationId} {
      allow read: if isChefOrClientOfDocument() || isStaff();
    }

    match /interviews/{applicationId} {
      allow read: if isUser(resource.data.clientId) || isStaff();
    }

    match /invitations/{invitationId} {
      allow read: if isUser(resource.data.chefId)
        || (isUser(resource.data.clientId) && resource.data.isFromClient == true)
        || isStaff();
    }

    match /shifts/{shiftId} {
      allow read: if isChefOrClientOfDocument() || isStaff();
    }

    match /ratings/{shiftId} {
      allow read: if isChefOrClientOfDocument() || isStaff();
    }

    match /payStatements/{statementId} {
      allow read: if isExistingUser(resource.data.chefId) || isStaff();
    }

    match /invoices/{invoiceId} {
      allow read: if isExistingUser(resource.data.clientId) || isStaff();
    }

    match /bookingFees/{bookingId} {
      allow get: if isUser(resource.data.clientId) || isStaff();
    }

    match /adjustments/{adjustmentId} {
      allow read: if isUser(resource.data.partyId) || isStaff();
    }

    match /payRuns/{payRunId} {
      allow read: if isStaff();
    }

    match /auditLog/{entryId} {
      allow read: if isStaff();
    }

    match /threads/{threadId} {
      function canAccess(thread) {
        return (request.auth != null && request.auth.uid in thread.participantIds)
          || (thread.kind == 'support' && isStaff());
      }

      function getThread() {
        return get(/databases/$(database)/documents/threads/$(threadId)).data;
      }

      // Deleting an account removes its uid from participantIds, which closes the thread.
      function isOpen(thread) {
        return thread.participantIds.size() == (thread.kind == 'booking' ? 2 : 1)
          && !thread.get('isBlocked', false);
      }

      function isSenderSuspended() {
        return get(/databases/$(database)/documents/users/$(request.auth.uid)).data.get('suspension', null) != null;
      }

      function isWithinSendLimit(thread) {
        return thread.get(['sendCounter', 'senderId'], null) != request.auth.uid
          || thread.sendCounter.messageCount < 30
          || request.time.toMillis() >= thread.sendCounter.resetsAt;
      }

      // A control character other than tab and line feed, or a direction embedding, override or isolate.
      function hasForbiddenCharacter(text) {
        return text.matches('(?s).*[\\x00-\\x08\\x0B-\\x1F\\x{202A}-\\x{202E}\\x{2066}-\\x{2069}].*');
      }

      function canAttachShift(shiftId) {
        let shift = get(/databases/$(database)/documents/shifts/$(shiftId)).data;
        return isUser(shift.chefId) || isUser(shift.clientId) || isStaff();
      }

      allow read: if canAccess(resource.data);

      match /messages/{messageId} {
        allow read: if canAccess(getThread());
        allow create: if canAccess(getThread())
          && isOpen(getThread())
          && (getThread().kind == 'support' || !isSenderSuspended())
          && isWithinSendLimit(getThread())
          && hasExactlyFields(['senderId', 'text', 'shiftId', 'outboxId', 'authTime', 'sentAt'])
          && isUser(request.resource.data.senderId)
          && isText(request.resource.data.text, 2000)
          && request.resource.data.text.trim() != ''
          && !hasForbiddenCharacter(request.resource.data.text)
          && (request.resource.data.shiftId == null || canAttachShift(request.resource.data.shiftId))
          && isText(request.resource.data.outboxId, 36)
          // The SDK keeps a pending write across sign-out, and sends it after the user's next sign-in.
          && request.resource.data.authTime == request.auth.token.auth_time
          && request.resource.data.sentAt == request.time;
      }
    }

    match /blocks/{blockId} {
      allow read: if isUser(resource.data.blockerId);
    }

    match /reports/{reportId} {
      allow read: if isStaff();
    }

    // No such document exists. The app reads it to find out whether the server answers.
    match /probes/connectivity {
      allow get: if request.auth != null;
    }

    match /modules/{moduleId} {
      allow read: if (request.auth != null && resource.data.isPublished == true) || isStaff();
    }

    match /completions/{completionId} {
      allow read: if isUser(resource.data.chefId) || isStaff();
      allow create: if hasRole('chef')
        && hasExactlyFields(['id', 'chefId', 'moduleId', 'completedAt'])
        && isExistingUser(request.resource.data.chefId)
        && request.resource.data.id == completionId
        && completionId == request.auth.uid + '_' + request.resource.data.moduleId
        && request.resource.data.completedAt is int
        && get(/databases/$(database)/documents/modules/$(request.resource.data.moduleId)).data.isPublished;
    }

    match /notifications/{notificationId} {
      allow read: if isUser(resource.data.userId);
      allow update: if isUser(resource.data.userId)
        && changesOnly(['readAt'])
        && request.resource.data.readAt is int;
    }
  }
}
