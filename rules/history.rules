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
