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
