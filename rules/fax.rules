// ─── Rules: Fax, which only the server writes ────────────────────────────────

match /companies/{companyId}/faxes/{id} {
  // The app listens for a fax that it has queued before the server has made it.
  allow get: if isMember(companyId) && resource == null;
  allow read: if holdsExtension(companyId, resource.data.extensionId);
}
