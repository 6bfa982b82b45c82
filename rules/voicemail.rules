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
