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
