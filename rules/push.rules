// ─── Rules: push registrations ───────────────────────────────────────────────

function isRegistration(data, userId, deviceId) {
  return hasExactly(data, ['id', 'userId', 'platform', 'token', 'voipToken', 'refreshedAt'])
    && data.id == deviceId
    && data.userId == userId
    && data.platform in ['ios', 'android']
    && isText(data.token, 1, 1024)
    && (data.voipToken == null || isText(data.voipToken, 1, 1024))
    && data.refreshedAt is int;
}

match /users/{userId}/pushRegistrations/{deviceId} {
  allow read, delete: if isSelf(userId);
  allow create, update: if isSelf(userId)
    && isRegistration(request.resource.data, userId, deviceId);
}
