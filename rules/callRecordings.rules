// ─── Rules: CallRecording, which only the server writes ──────────────────────

// A missing one can be watched, so that a call's detail shows it once it is stored.
match /companies/{companyId}/callRecordings/{id} {
  allow read: if isAdmin(companyId);
  allow get: if isMember(companyId)
    && (resource == null || request.auth.uid in resource.data.listenerIds);
}
