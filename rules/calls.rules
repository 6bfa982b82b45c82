// ─── Rules: CallLog and ActiveCall, which only the server writes ─────────────

match /companies/{companyId}/callLogs/{id} {
  allow read: if holdsExtension(companyId, resource.data.extensionId);
}

match /companies/{companyId}/activeCalls/{id} {
  allow read: if holdsExtension(companyId, resource.data.extensionId);
}
