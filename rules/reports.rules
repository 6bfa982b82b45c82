// ─── Rules: reports, which only admins read and only the server writes ───────

match /companies/{companyId}/monthTotals/{id} {
  allow read: if isAdmin(companyId);
}

match /companies/{companyId}/subjectTotals/{id} {
  allow read: if isAdmin(companyId);
}

match /companies/{companyId}/talliedCalls/{id} {
  allow read: if isAdmin(companyId);
}
