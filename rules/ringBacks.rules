// ─── Rules: callers to ring back, which only the server writes ───────────────

match /companies/{companyId}/ringBacks/{e164} {
  // An old push may name an entry that has expired.
  allow get: if isMember(companyId) && resource == null;
  allow read: if isAdmin(companyId);
  allow read: if isMember(companyId) && me().extensionId in resource.data.readerIds;
}
