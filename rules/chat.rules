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
