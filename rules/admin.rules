// ─── Rules: the change log, which only the server writes ─────────────────────

match /companies/{companyId}/changes/{id} {
  allow read: if isAdmin(companyId);
}
