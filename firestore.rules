// Made from rules/ by `npm run build:server`. Whatever no rule allows is denied.
rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    // ─── Rules: who the caller is ────────────────────────────────────────────────

    // The User document decides, not a claim, so a removal, a new role or a sign-out holds at once.
    function me() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    // As hasEnded in domain/signIns.ts. A sign-in that was made before 0.2.0 has no claim of ours.
    function isAmong(ended) {
      let signedInAt = request.auth.token.get('signedInAt', request.auth.token.auth_time * 1000);
      return signedInAt >= ended.from && signedInAt <= ended.until && !(signedInAt in ended.except);
    }

    function isSignedOut(user) {
      return 'endedSignIns' in user && isAmong(user.endedSignIns);
    }

    function signedInFor(companyId) {
      return request.auth != null
        && request.auth.token.firebase.sign_in_provider in
          ['password', 'oidc.company-' + companyId, 'oidc.ios-' + companyId, 'oidc.android-' + companyId]
        && !isSignedOut(me());
    }

    function isMember(companyId) {
      return signedInFor(companyId) && me().companyId == companyId;
    }

    function isAdmin(companyId) {
      return isMember(companyId) && me().role == 'admin';
    }

    function isSelf(userId) {
      return request.auth != null && request.auth.uid == userId && signedInFor(me().companyId);
    }

    function holdsExtension(companyId, extensionId) {
      return isMember(companyId) && extensionId != null && me().extensionId == extensionId;
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function hasExactly(map, fields) {
      return map.keys().hasAll(fields) && map.keys().hasOnly(fields);
    }

    function isText(value, shortest, longest) {
      return value is string && value.size() >= shortest && value.size() <= longest;
    }

    // A name or a title has no control character or line break. One that is left as stored may stay.
    function isLine(field, longest) {
      let value = request.resource.data[field];
      return (resource != null && resource.data[field] == value)
        || (isText(value, 1, longest) && value.matches('[^\\p{Cc}\\p{Zl}\\p{Zp}]*'));
    }

    function isE164(value) {
      return value is string && value.matches('[+][1-9][0-9]{5,14}');
    }

    // ─── Rules: what only admins read, and only the server writes ────────────────

    match /companies/{companyId}/changes/{id} {
      allow read: if isAdmin(companyId);
    }

    match /companies/{companyId}/unsentInvitations/{userId} {
      allow read: if isAdmin(companyId);
    }

    // ─── Rules: the list that bounds an extension's answering rules ──────────────

    // Rules cannot count documents, so a new answering rule must be named in a list of at most 20.
    function isListedRule(companyId, rule) {
      return rule.id in
        getAfter(/databases/$(database)/documents/companies/$(companyId)/answeringRuleLists/$(rule.extensionId)).data.ruleIds;
    }

    match /companies/{companyId}/answeringRuleLists/{extensionId} {
      // One at a time, since each takes a read.
      function dropsOnlyADeletedRule() {
        let dropped = resource.data.ruleIds.removeAll(request.resource.data.ruleIds);
        return dropped.size() == 0 || (dropped.size() == 1
          && !existsAfter(/databases/$(database)/documents/companies/$(companyId)/answeringRules/$(dropped[0])));
      }

      allow get: if holdsExtension(companyId, extensionId);
      allow create, update: if holdsExtension(companyId, extensionId)
        && hasExactly(request.resource.data, ['ruleIds'])
        && listFits(request.resource.data.ruleIds, 20, 2560)
        && (resource == null || dropsOnlyADeletedRule());
    }

    // ─── Rules: AnsweringRule, which the extension's holder writes ───────────────

    function isClockTime(value) {
      return value is string && value.matches('([01][0-9]|2[0-3]):[0-5][0-9]');
    }

    function isSchedule(schedule) {
      return hasExactly(schedule, ['days', 'start', 'end'])
        && schedule.days.size() in [1, 2, 3, 4, 5, 6, 7]
        && schedule.days.hasOnly([1, 2, 3, 4, 5, 6, 7])
        && isClockTime(schedule.start)
        && isClockTime(schedule.end);
    }

    function isAnsweringRule(rule) {
      return rule.keys().hasOnly(['id', 'extensionId', 'name', 'schedule', 'action', 'targetE164',
          'targetId', 'ringSeconds', 'priority', 'switchedOff'])
        && rule.get('switchedOff', false) is bool
        && isLine('name', 80)
        && isSchedule(rule.schedule)
        && rule.action in ['ring_app', 'ring_desk', 'ring_all', 'forward', 'voicemail', 'queue']
        && (rule.targetE164 == null || isE164(rule.targetE164))
        && (rule.targetId == null || rule.targetId.matches('[A-Za-z0-9][-A-Za-z0-9]{0,127}'))
        && rule.ringSeconds is int && rule.ringSeconds >= 5 && rule.ringSeconds <= 60
        && rule.priority is int;
    }

    match /companies/{companyId}/answeringRules/{ruleId} {
      function ownsStoredRule() {
        return resource == null
          ? isMember(companyId)
          : holdsExtension(companyId, resource.data.extensionId);
      }

      allow read: if ownsStoredRule() || isAdmin(companyId);
      allow delete: if ownsStoredRule();
      allow create, update: if ownsStoredRule()
        && holdsExtension(companyId, request.resource.data.extensionId)
        && request.resource.data.id == ruleId
        && isAnsweringRule(request.resource.data)
        && (resource != null || isListedRule(companyId, request.resource.data));
    }

    // ─── Rules: CallRecording, which only the server writes ──────────────────────

    // A missing one can be watched, so that a call's detail shows it once it is stored.
    match /companies/{companyId}/callRecordings/{id} {
      allow read: if isAdmin(companyId);
      allow get: if isMember(companyId)
        && (resource == null || request.auth.uid in resource.data.listenerIds);
    }

    // ─── Rules: CallRecord, CallLog and ActiveCall, which only the server writes ─

    function isQueueMember(companyId, queueId) {
      let queue = /databases/$(database)/documents/companies/$(companyId)/queues/$(queueId);
      return isMember(companyId) && me().extensionId in get(queue).data.memberExtensionIds;
    }

    // A queue's or a box's members of today decide, so somebody who leaves it stops seeing its calls.
    match /companies/{companyId}/callRecords/{id} {
      allow read: if isAdmin(companyId);
      allow read: if isMember(companyId) && me().extensionId in resource.data.participantIds;
      allow read: if isQueueMember(companyId, resource.data.queueId);
      allow read: if isBoxMember(companyId, resource.data.boxId);
    }

    match /companies/{companyId}/callLogs/{id} {
      allow read: if holdsExtension(companyId, resource.data.extensionId);
    }

    match /companies/{companyId}/activeCalls/{id} {
      allow read: if holdsExtension(companyId, resource.data.extensionId);
    }

    // ─── Rules: conversations, messages, tasks and marks ─────────────────────────

    function isOwnOrGone(field) {
      // Deleting twice, as after a lost acknowledgement, is no error.
      return resource == null || resource.data[field] == request.auth.uid;
    }

    function hasFewFiles(data) {
      return listFits(data.attachmentKeys, 10, 5120)
        && data.files.size() == data.attachmentKeys.size()
        && tenMapsFit(padded(data.files), 15000);
    }

    function areFewMentions(mentions) {
      let count = mentions.size();
      let all = padded(mentions);
      return count <= 50
        && tenMapsFit(all, 4000)
        && (count <= 10 || tenMapsFit(all[10:20], 4000))
        && (count <= 20 || tenMapsFit(all[20:30], 4000))
        && (count <= 30 || tenMapsFit(all[30:40], 4000))
        && (count <= 40 || tenMapsFit(all[40:50], 4000));
    }

    function isMessageContent(message) {
      return isText(message.text, message.files.size() > 0 ? 0 : 1, 4000)
        && areFewMentions(message.mentions)
        && hasFewFiles(message);
    }

    // The last two fields are optional. Each of the others is read, which fails if it is missing.
    function isNewMessage(message) {
      return message.keys().hasOnly(['id', 'conversationId', 'senderId', 'text', 'mentions',
          'attachmentKeys', 'files', 'sentAt', 'editedAt', 'replyToId', 'forwarded'])
        && message.get('replyToId', 'none').matches('[A-Za-z0-9][A-Za-z0-9_.-]{0,127}')
        && message.get('forwarded', true) == true
        && message.senderId == request.auth.uid
        && message.sentAt == request.time
        && message.editedAt == null
        && isMessageContent(message);
    }

    function isTaskContent(task) {
      return isLine('title', 200)
        && (task.due == null || task.due.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])'))
        && hasFewFiles(task);
    }

    function isNewTask(task) {
      return hasExactly(task, ['id', 'conversationId', 'authorId', 'title', 'assigneeId', 'due', 'done',
          'attachmentKeys', 'files', 'createdAt'])
        && task.authorId == request.auth.uid
        && task.createdAt == request.time
        && task.done == false
        && isTaskContent(task);
    }

    match /companies/{companyId}/teamNames/{id} {
      allow read: if isMember(companyId);
    }

    match /companies/{companyId}/inbox/{id} {
      allow read: if isMember(companyId) && resource.data.userId == request.auth.uid;
    }

    match /companies/{companyId}/conversations/{conversationId} {
      function conversation() {
        return get(/databases/$(database)/documents/companies/$(companyId)/conversations/$(conversationId)).data;
      }

      function takesPart() {
        return isMember(companyId) && request.auth.uid in conversation().memberIds;
      }

      // A direct chat's id names its pair, who may listen before its first message creates it.
      function mayRead() {
        let pair = conversationId.split('_');
        return pair.size() == 2 ? isMember(companyId) && request.auth.uid in pair : takesPart();
      }

      function belongsHere(id) {
        return request.resource.data.id == id && request.resource.data.conversationId == conversationId;
      }

      // Someone who has since left still counts, so that a task written offline is not refused.
      function hasKnownAssignee(task) {
        return task.assigneeId == null || task.assigneeId in conversation().memberNames;
      }

      function writesOwnMark(userId, fields) {
        return takesPart()
          && userId == request.auth.uid
          && hasExactly(request.resource.data, fields)
          && request.resource.data.id == userId;
      }

      allow get: if mayRead();
      allow list: if isMember(companyId) && request.auth.uid in resource.data.memberIds;

      match /messages/{id} {
        allow read: if mayRead();
        allow create: if takesPart() && belongsHere(id) && isNewMessage(request.resource.data);
        allow update: if takesPart()
          && resource.data.senderId == request.auth.uid
          && !('taskId' in resource.data)
          && changesOnly(['text', 'mentions', 'editedAt'])
          && request.resource.data.editedAt == request.time
          && isMessageContent(request.resource.data);
        allow delete: if takesPart() && isOwnOrGone('senderId');
      }

      // Its id is the message's and then its author's. The server copies it on to the message.
      match /reactions/{id} {
        function isOwnReaction(reaction) {
          return hasExactly(reaction, ['id', 'messageId', 'userId', 'emoji'])
            && reaction.id == id
            && reaction.userId == request.auth.uid
            && reaction.messageId.matches('[A-Za-z0-9][A-Za-z0-9_.-]{0,127}')
            && id == reaction.messageId + '.' + request.auth.uid
            && reaction.emoji in ['👍', '❤️', '😂', '😮', '🙏', '✅'];
        }

        allow read: if mayRead();
        allow create, update: if takesPart() && isOwnReaction(request.resource.data);
        allow delete: if takesPart() && id.replace('^.*[.]', '') == request.auth.uid;
      }

      match /tasks/{id} {
        allow read: if mayRead();
        allow create: if takesPart()
          && belongsHere(id)
          && isNewTask(request.resource.data)
          && hasKnownAssignee(request.resource.data);
        allow update: if takesPart()
          && resource.data.authorId == request.auth.uid
          && changesOnly(['title', 'assigneeId', 'due', 'attachmentKeys', 'files'])
          && isTaskContent(request.resource.data)
          && hasKnownAssignee(request.resource.data);
        allow delete: if takesPart() && isOwnOrGone('authorId');
      }

      match /readMarks/{userId} {
        allow read: if mayRead();
        allow create, update: if writesOwnMark(userId, ['id', 'readAt'])
          && request.resource.data.readAt is int
          && request.resource.data.readAt <= request.time.toMillis()
          && (resource == null || request.resource.data.readAt >= resource.data.readAt);
      }

      match /typingMarks/{userId} {
        allow read: if mayRead();
        allow create, update: if writesOwnMark(userId, ['id', 'typedAt', 'messageId'])
          && isText(request.resource.data.messageId, 1, 128)
          && request.resource.data.typedAt == request.time;
        allow delete: if takesPart() && userId == request.auth.uid;
      }
    }

    // ─── Rules: company set-up, which only the server writes ─────────────────────

    match /companies/{companyId} {
      allow get: if isMember(companyId);

      match /{collection}/{id} {
        allow read: if isMember(companyId)
          && collection in ['extensions', 'voicemailBoxes', 'receptionists', 'queues', 'rotas', 'musicOnHold'];
      }
    }

    match /phoneNumbers/{e164} {
      allow read: if resource.data.companyId != null && isMember(resource.data.companyId);
    }

    // ─── Rules: customers, which everybody shares and only the server writes ─────

    match /companies/{companyId}/customers/{customerId} {
      allow read: if isMember(companyId);
    }

    match /companies/{companyId}/customerNumbers/{e164} {
      allow read: if isMember(companyId);
    }

    // ─── Rules: Fax, which only the server writes ────────────────────────────────

    match /companies/{companyId}/faxes/{id} {
      // The app listens for a fax that it has queued before the server has made it.
      allow get: if isMember(companyId) && resource == null;
      allow read: if holdsExtension(companyId, resource.data.extensionId);
    }

    // ─── Rules: Greeting; the company's own are written by the server ────────────

    match /companies/{companyId}/greetings/{id} {
      function isOwn(greeting) {
        return isMember(companyId) && greeting.ownerId == request.auth.uid;
      }

      function isClipOfOwnExtension(mediaKey) {
        let parts = mediaKey.split('/');
        return parts.size() == 5
          && parts[0:4] == [companyId, 'extension', me().extensionId, 'server']
          && parts[4].matches('clip-[0-9a-f-]{36}[.]wav');
      }

      function isPersonalGreeting(data) {
        return data.keys().hasOnly(['id', 'ownerId', 'kind', 'name', 'mediaKey', 'durationSec', 'waveform'])
          && data.get('id', id) == id
          && data.kind == 'voicemail'
          && isLine('name', 80)
          && isClipOfOwnExtension(data.mediaKey)
          && data.durationSec is int
          && listFits(data.waveform, 64, 2000);
      }

      function ownBoxId() {
        return get(/databases/$(database)/documents/companies/$(companyId)/extensions/$(me().extensionId))
          .data.voicemailBoxId;
      }

      function isHeardByCallers() {
        return me().extensionId != null && voicemailBox(companyId, ownBoxId()).greetingId == id;
      }

      allow read: if isOwn(resource.data) || (isAdmin(companyId) && resource.data.ownerId == companyId);
      allow create: if isOwn(request.resource.data) && isPersonalGreeting(request.resource.data);
      allow update: if isOwn(resource.data)
        && changesOnly(['name'])
        && isLine('name', 80);
      allow delete: if isOwn(resource.data) && !isHeardByCallers();
    }

    // ─── Rules: Note, which is its author’s, and LastContact ─────────────────────

    match /companies/{companyId}/notes/{id} {
      function isOwn(note) {
        return isMember(companyId) && note.authorId == request.auth.uid;
      }

      // A note that was written offline keeps its own time, but none is dated ahead.
      function isNewNote(note) {
        return hasExactly(note, ['id', 'number', 'authorId', 'authorName', 'text', 'writtenAt', 'edited'])
          && note.id == id
          && isE164(note.number)
          && note.authorName == me().displayName
          && isText(note.text, 1, 2000)
          && note.writtenAt is timestamp
          && note.writtenAt <= request.time
          && note.edited == false;
      }

      allow read: if isMember(companyId);
      allow create: if isOwn(request.resource.data) && isNewNote(request.resource.data);
      allow update: if isOwn(resource.data)
        && changesOnly(['text', 'edited'])
        && isText(request.resource.data.text, 1, 2000)
        && request.resource.data.edited == true;
      allow delete: if isOwn(resource.data);
    }

    // A query has to name its numbers, so nobody can list whom a colleague speaks to.
    match /companies/{companyId}/lastContacts/{e164} {
      allow read: if isMember(companyId) && isE164(resource.data.number);
    }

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

    // ─── Rules: push registrations ───────────────────────────────────────────────

    function isRegistration(data, userId, deviceId) {
      return hasExactly(data, ['id', 'userId', 'platform', 'token', 'voipToken', 'refreshedAt'])
        && data.id == deviceId
        && data.userId == userId
        && data.platform in ['ios', 'android']
        && isText(data.token, 1, 1024)
        && (data.voipToken == null || isText(data.voipToken, 1, 1024))
        && data.refreshedAt is int;
    }

    match /users/{userId}/pushRegistrations/{deviceId} {
      allow read, delete: if isSelf(userId);
      allow create, update: if isSelf(userId)
        && isRegistration(request.resource.data, userId, deviceId);
    }

    // ─── Rules: a queue’s waiting callers, whom only the server writes ───────────

    match /companies/{companyId}/queueTickets/{id} {
      allow read: if isAdmin(companyId);
      allow read: if isQueueMember(companyId, resource.data.queueId);
    }

    // ─── Rules: reports, which only admins read and only the server writes ───────

    match /companies/{companyId}/monthTotals/{id} {
      allow read: if isAdmin(companyId);
    }

    match /companies/{companyId}/subjectTotals/{id} {
      allow read: if isAdmin(companyId);
    }

    match /companies/{companyId}/talliedCalls/{id} {
      allow read: if isAdmin(companyId);
    }

    // ─── Rules: callers to ring back, which only the server writes ───────────────

    match /companies/{companyId}/ringBacks/{e164} {
      // An old push may name an entry that has expired.
      allow get: if isMember(companyId) && resource == null;
      allow read: if isAdmin(companyId);
      allow read: if isMember(companyId) && me().extensionId in resource.data.readerIds;
    }

    // ─── Rules: how much a list may hold ─────────────────────────────────────────

    // Joining fails on an item that is a map, so nothing can hide inside one.
    function listFits(items, mostItems, mostCharacters) {
      return items.size() <= mostItems && items.join('').size() <= mostCharacters;
    }

    // Rules have no loops, so maps are measured ten at a time. They also stop after 1,000 expressions,
    // of which a message with every mention and file that it may have takes most.
    function tenMapsFit(maps, mostCharacters) {
      return maps[0].keys().concat(maps[0].values())
        .concat(maps[1].keys()).concat(maps[1].values())
        .concat(maps[2].keys()).concat(maps[2].values())
        .concat(maps[3].keys()).concat(maps[3].values())
        .concat(maps[4].keys()).concat(maps[4].values())
        .concat(maps[5].keys()).concat(maps[5].values())
        .concat(maps[6].keys()).concat(maps[6].values())
        .concat(maps[7].keys()).concat(maps[7].values())
        .concat(maps[8].keys()).concat(maps[8].values())
        .concat(maps[9].keys()).concat(maps[9].values())
        .join('').size() <= mostCharacters;
    }

    // Fills up a list's last ten.
    function padded(maps) {
      return maps.concat([{}, {}, {}, {}, {}, {}, {}, {}, {}, {}]);
    }

    // ─── Rules: parked and ringing calls, which only the server writes ───────────

    match /companies/{companyId}/parkedCalls/{slot} {
      allow read: if isMember(companyId);
    }

    match /companies/{companyId}/ringingCalls/{id} {
      allow read: if isMember(companyId) && me().extensionId in resource.data.teammateIds;
    }

    // ─── Rules: texts, which only the server writes ──────────────────────────────

    // A company has no text lines unless texting is on its plan.
    function answersTextLine(companyId, e164) {
      let line = /databases/$(database)/documents/companies/$(companyId)/textLines/$(e164);
      return isMember(companyId) && me().extensionId in get(line).data.memberExtensionIds;
    }

    match /companies/{companyId}/textLines/{e164} {
      allow read: if isMember(companyId) && me().extensionId in resource.data.memberExtensionIds;
    }

    match /companies/{companyId}/textThreads/{id} {
      allow read: if answersTextLine(companyId, resource.data.businessE164);
    }

    match /companies/{companyId}/texts/{id} {
      allow read: if answersTextLine(companyId, resource.data.businessE164);
    }

    match /companies/{companyId}/textRecipients/{e164} {
      allow get: if isMember(companyId);
    }

    // ─── Rules: User ─────────────────────────────────────────────────────────────

    function isQuietHours(quietHours) {
      return hasExactly(quietHours, ['on', 'except', 'timeZone'])
        && quietHours.on is bool
        && isSchedule(quietHours.except)
        && isText(quietHours.timeZone, 1, 64);
    }

    function isPreferences(preferences) {
      return preferences.keys().hasOnly(
          ['callerId', 'callMode', 'confirmCallBack', 'blockedNumbers', 'mutedNotifications', 'quietHours'])
        && (!('quietHours' in preferences) || isQuietHours(preferences.quietHours))
        && (preferences.callerId == null || isE164(preferences.callerId))
        && preferences.callMode in ['voip', 'carrier']
        && preferences.confirmCallBack is bool
        && listFits(preferences.blockedNumbers, 500, 10000)
        && preferences.mutedNotifications.size() <= 20
        && preferences.mutedNotifications.hasOnly(['missedCall', 'voicemail', 'fax', 'text', 'chat', 'mention', 'meeting']);
    }

    match /users/{userId} {
      // Someone who was never invited, or was removed, may learn just that.
      allow get: if request.auth != null && request.auth.uid == userId && resource == null;
      allow read: if isSelf(userId) || isAdmin(resource.data.companyId);
      allow update: if isSelf(userId)
        && changesOnly(['displayName', 'preferences'])
        && isLine('displayName', 80)
        && isPreferences(request.resource.data.preferences);
    }

    match /users/{userId}/signIns/{signInId} {
      allow read: if isSelf(userId);
    }

    // ─── Rules: Voicemail and a box's settings, which only the server writes ─────

    function voicemailBox(companyId, boxId) {
      return get(/databases/$(database)/documents/companies/$(companyId)/voicemailBoxes/$(boxId)).data;
    }

    function isBoxMember(companyId, boxId) {
      return isMember(companyId)
        && me().extensionId in voicemailBox(companyId, boxId).memberExtensionIds;
    }

    match /companies/{companyId}/voicemails/{id} {
      // An old push may name a message that has been purged.
      allow get: if isMember(companyId) && resource == null;
      allow read: if isBoxMember(companyId, resource.data.boxId);
    }

    match /companies/{companyId}/voicemailSettings/{boxId} {
      allow get: if isBoxMember(companyId, boxId);
    }
  }
}
