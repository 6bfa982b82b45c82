// ─── Rules: who the caller is ────────────────────────────────────────────────

// The User document decides, not a claim, so a removal, a new role or a sign-out holds at once.
function me() {
  return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
}

// As hasEnded in domain/signIns.ts. A sign-in that was made before 0.2.0 has no claim of ours.
function isAmong(ended) {
  let signedInAt = request.auth.token.get('signedInAt', request.auth.token.auth_time * 1000);
  return signedInAt >= ended.from && signedInAt <= ended.until && !(signedInAt in ended.except);
}

function isSignedOut(user) {
  return 'endedSignIns' in user && isAmong(user.endedSignIns);
}

function signedInFor(companyId) {
  return request.auth != null
    && request.auth.token.firebase.sign_in_provider in
      ['password', 'oidc.company-' + companyId, 'oidc.ios-' + companyId, 'oidc.android-' + companyId]
    && !isSignedOut(me());
}

function isMember(companyId) {
  return signedInFor(companyId) && me().companyId == companyId;
}

function isAdmin(companyId) {
  return isMember(companyId) && me().role == 'admin';
}

function isSelf(userId) {
  return request.auth != null && request.auth.uid == userId && signedInFor(me().companyId);
}

function holdsExtension(companyId, extensionId) {
  return isMember(companyId) && extensionId != null && me().extensionId == extensionId;
}

function changesOnly(fields) {
  return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
}

function hasExactly(map, fields) {
  return map.keys().hasAll(fields) && map.keys().hasOnly(fields);
}

function isText(value, shortest, longest) {
  return value is string && value.size() >= shortest && value.size() <= longest;
}

// A name or a title has no control character or line break. One that is left as stored may stay.
function isLine(field, longest) {
  let value = request.resource.data[field];
  return (resource != null && resource.data[field] == value)
    || (isText(value, 1, longest) && value.matches('[^\\p{Cc}\\p{Zl}\\p{Zp}]*'));
}

function isE164(value) {
  return value is string && value.matches('[+][1-9][0-9]{5,14}');
}
