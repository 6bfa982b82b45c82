// ─── Rules: customers, which everybody shares and only the server writes ─────

match /companies/{companyId}/customers/{customerId} {
  allow read: if isMember(companyId);
}

match /companies/{companyId}/customerNumbers/{e164} {
  allow read: if isMember(companyId);
}
