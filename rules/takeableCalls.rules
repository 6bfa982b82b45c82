// ─── Rules: parked and ringing calls, which only the server writes ───────────

match /companies/{companyId}/parkedCalls/{slot} {
  allow read: if isMember(companyId);
}

match /companies/{companyId}/ringingCalls/{id} {
  allow read: if isMember(companyId) && me().extensionId in resource.data.teammateIds;
}
