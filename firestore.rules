rules_version = '2';

// A client writes only under its own users/{userId}. Cloud Functions write
// everything shared. Paths without a rule (codes, personalLinks, jobs) are closed.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function getMember(eventId) {
      return get(/databases/$(database)/documents/events/$(eventId)/members/$(request.auth.uid)).data;
    }

    function isMember(eventId) {
      return request.auth != null && getMember(eventId).removed == false;
    }

    function isAdministrator(eventId) {
      return isMember(eventId) && getMember(eventId).role in ['organizer', 'admin'];
    }

    function isPartyGuest(eventId, partyId) {
      return isMember(eventId) && getMember(eventId).partyId == partyId;
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isNullOrText(value, maxLength) {
      return value == null || (value is string && value.size() <= maxLength);
    }

    match /users/{userId} {
      allow get: if isUser(userId);
      // Names change through updateProfile, together with their copies.
      allow update: if isUser(userId)
        && changesOnly(['language', 'pushToken', 'isAnonymous'])
        && request.resource.data.language in ['en', 'es']
        && isNullOrText(request.resource.data.pushToken, 4096)
        && request.resource.data.isAnonymous is bool;

      match /state/viewing {
        allow get, delete: if isUser(userId);
        allow create, update: if isUser(userId)
          && request.resource.data.keys().hasOnly(['eventId'])
          && request.resource.data.eventId.matches('[A-Za-z0-9-]{1,40}');
      }

      match /contact/{kind} {
        allow read: if isUser(userId);
        allow update: if isUser(userId)
          && changesOnly(['value', 'isShared'])
          && isNullOrText(request.resource.data.value, 254)
          && request.resource.data.isShared is bool;
      }
    }

    // Rules cannot query, so an administrator first names the event in state/viewing.
    match /{userPath=**}/contact/{kind} {
      function isSharedWithViewedEvent() {
        let eventId = get(/databases/$(database)/documents/users/$(request.auth.uid)/state/viewing).data.eventId;
        return resource.data.isShared == true
          && eventId in resource.data.eventIds
          && isAdministrator(eventId);
      }

      allow read: if request.auth != null && isSharedWithViewedEvent();
    }

    // Home lists a user's memberships across events.
    match /{eventPath=**}/members/{userId} {
      allow read: if isUser(resource.data.userId);
    }

    match /events/{eventId} {
      allow get: if isMember(eventId);

      match /live/places {
        allow get: if isMember(eventId);
      }

      match /members/{userId} {
        function isOnVisibleGuestList() {
          return resource.data.isGoing == true
            && get(/databases/$(database)/documents/events/$(eventId)).data.isGuestListHidden == false;
        }

        allow read: if isAdministrator(eventId)
          || (isMember(eventId) && (resource.data.role in ['organizer', 'admin'] || isOnVisibleGuestList()));
      }

      match /parties/{partyId} {
        allow get: if isPartyGuest(eventId, partyId);
        allow read: if isAdministrator(eventId);
      }

      match /notices/{noticeId} {
        allow read: if (resource.data.audience == 'members' && isMember(eventId))
          || (resource.data.audience == 'administrators' && isAdministrator(eventId))
          || isPartyGuest(eventId, resource.data.audience);
      }

      match /history/{entryId} {
        allow read: if isAdministrator(eventId) || isPartyGuest(eventId, resource.data.partyId);
      }
    }
  }
}
