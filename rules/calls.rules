// ─── Rules: CallRecord, CallLog and ActiveCall, which only the server writes ─

function isQueueMember(companyId, queueId) {
  let queue = /databases/$(database)/documents/companies/$(companyId)/queues/$(queueId);
  return isMember(companyId) && me().extensionId in get(queue).data.memberExtensionIds;
}

// A queue's or a box's members of today decide, so somebody who leaves it stops seeing its calls.
match /companies/{companyId}/callRecords/{id} {
  allow read: if isAdmin(companyId);
  allow read: if isMember(companyId) && me().extensionId in resource.data.participantIds;
  allow read: if isQueueMember(companyId, resource.data.queueId);
  allow read: if isBoxMember(companyId, resource.data.boxId);
}

match /companies/{companyId}/callLogs/{id} {
  allow read: if holdsExtension(companyId, resource.data.extensionId);
}

match /companies/{companyId}/activeCalls/{id} {
  allow read: if holdsExtension(companyId, resource.data.extensionId);
}
