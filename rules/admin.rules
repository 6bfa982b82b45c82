// ─── Rules: what only admins read, and only the server writes ────────────────

match /companies/{companyId}/changes/{id} {
  allow read: if isAdmin(companyId);
}

match /companies/{companyId}/unsentInvitations/{userId} {
  allow read: if isAdmin(companyId);
}
