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
