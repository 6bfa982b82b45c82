// ─── Rules: User ─────────────────────────────────────────────────────────────

function isQuietHours(quietHours) {
  return hasExactly(quietHours, ['on', 'except', 'timeZone'])
    && quietHours.on is bool
    && isSchedule(quietHours.except)
    && isText(quietHours.timeZone, 1, 64);
}

function isPreferences(preferences) {
  return preferences.keys().hasOnly(
      ['callerId', 'callMode', 'confirmCallBack', 'blockedNumbers', 'mutedNotifications', 'quietHours'])
    && (!('quietHours' in preferences) || isQuietHours(preferences.quietHours))
    && (preferences.callerId == null || isE164(preferences.callerId))
    && preferences.callMode in ['voip', 'carrier']
    && preferences.confirmCallBack is bool
    && listFits(preferences.blockedNumbers, 500, 10000)
    && preferences.mutedNotifications.size() <= 20
    && preferences.mutedNotifications.hasOnly(['missedCall', 'voicemail', 'fax', 'text', 'chat', 'mention', 'meeting']);
}

match /users/{userId} {
  // Someone who was never invited, or was removed, may learn just that.
  allow get: if request.auth != null && request.auth.uid == userId && resource == null;
  allow read: if isSelf(userId) || isAdmin(resource.data.companyId);
  allow update: if isSelf(userId)
    && changesOnly(['displayName', 'preferences'])
    && isLine('displayName', 80)
    && isPreferences(request.resource.data.preferences);
}

match /users/{userId}/signIns/{signInId} {
  allow read: if isSelf(userId);
}
