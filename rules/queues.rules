// ─── Rules: a queue’s waiting callers, whom only the server writes ───────────

match /companies/{companyId}/queueTickets/{id} {
  allow read: if isAdmin(companyId);
  allow read: if isQueueMember(companyId, resource.data.queueId);
}
