// ─── Rules: meetings, who is in them, and their signals ──────────────────────

function hasConferencing(companyId) {
  return get(/databases/$(database)/documents/companies/$(companyId)).data.conferencing;
}

function mayMeet(companyId) {
  return isMember(companyId) && hasConferencing(companyId);
}

// Only the server makes custom tokens, and only for guests. No other rule accepts one.
function hasGuestSignIn() {
  return request.auth != null && request.auth.token.firebase.sign_in_provider == 'custom';
}

function isTurn(turn) {
  return turn == null || turn is int;
}

function isPresence(presence) {
  return presence.keys().hasOnly(['id', 'micOn', 'cameraTurn', 'speakingTurn', 'screenTurn', 'handTurn', 'hasPoorLink', 'seenAt'])
    && presence.id == request.auth.uid
    && presence.micOn is bool
    && isTurn(presence.cameraTurn)
    && isTurn(presence.get('screenTurn', null))
    && isTurn(presence.get('handTurn', null))
    && presence.speakingTurn is int
    && presence.get('hasPoorLink', false) is bool
    && presence.seenAt == request.time;
}

function isSignal(signal) {
  return hasExactly(signal, ['id', 'fromId', 'toId', 'toVisitId', 'attemptId', 'sdp', 'candidates'])
    && signal.fromId == request.auth.uid
    && signal.id == signal.fromId + '_' + signal.toId
    && isText(signal.toVisitId, 1, 128)
    && isText(signal.attemptId, 1, 128)
    && isText(signal.sdp, 1, 40000)
    && listFits(signal.candidates, 100, 50000);
}

match /companies/{companyId}/meetings/{meetingId} {
  function storedMeeting() {
    return get(/databases/$(database)/documents/companies/$(companyId)/meetings/$(meetingId)).data;
  }

  // As requireAdmitted in functions/src/core/guestCaller.ts.
  function isAdmittedGuest() {
    let guest = get(/databases/$(database)/documents/companies/$(companyId)/meetings/$(meetingId)/guests/$(request.auth.uid)).data;
    return guest.state == 'admitted' && guest.askedAt > storedMeeting().get('sittingEndedAt', 0);
  }

  function isWelcome() {
    return (hasGuestSignIn() ? isAdmittedGuest() : isMember(companyId))
      && hasConferencing(companyId)
      && !(request.auth.uid in storedMeeting().removedIds);
  }

  function seat() {
    return get(/databases/$(database)/documents/companies/$(companyId)/meetings/$(meetingId)/attendees/$(request.auth.uid)).data;
  }

  function isInVideoRoom() {
    return isWelcome() && seat().way == 'video';
  }

  // Any colleague who has the link may open it. Only those invited can find it without.
  allow get: if mayMeet(companyId);
  allow list: if mayMeet(companyId) && request.auth.uid in resource.data.memberIds;

  match /guests/{id} {
    allow get: if hasGuestSignIn() && id == request.auth.uid;
    allow read: if !hasGuestSignIn() && isWelcome();
  }

  match /attendees/{id} {
    allow read: if isWelcome();
  }

  match /presences/{id} {
    allow read: if isWelcome();
    allow create, update: if isInVideoRoom() && id == request.auth.uid && isPresence(request.resource.data);
  }

  match /roomMessages/{id} {
    function isOwnMessage(message) {
      return hasExactly(message, ['id', 'authorId', 'authorName', 'isGuest', 'text', 'sentAt'])
        && message.id == id
        && message.authorId == request.auth.uid
        && message.authorName == seat().name
        && message.isGuest == seat().get('isGuest', false)
        && isText(message.text, 1, 1000)
        && message.sentAt == request.time;
    }

    // A guest reads nothing that was written before they came in.
    allow read: if isWelcome()
      && (!seat().get('isGuest', false) || resource.data.sentAt >= timestamp.value(seat().joinedAt));
    allow create: if isWelcome()
      && isOwnMessage(request.resource.data)
      && !storedMeeting().e2eeOn
      && seat().joinedAt > storedMeeting().get('sittingEndedAt', 0);
  }

  match /signals/{id} {
    allow read: if isWelcome() && resource.data.toId == request.auth.uid;
    allow create, update: if isInVideoRoom() && id == request.resource.data.id && isSignal(request.resource.data);
  }
}
