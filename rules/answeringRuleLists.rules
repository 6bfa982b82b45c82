// ─── Rules: the list that bounds an extension's answering rules ──────────────

// Rules cannot count documents, so a new answering rule must be named in a list of at most 20.
function isListedRule(companyId, rule) {
  return rule.id in
    getAfter(/databases/$(database)/documents/companies/$(companyId)/answeringRuleLists/$(rule.extensionId)).data.ruleIds;
}

match /companies/{companyId}/answeringRuleLists/{extensionId} {
  // One at a time, since each takes a read.
  function dropsOnlyADeletedRule() {
    let dropped = resource.data.ruleIds.removeAll(request.resource.data.ruleIds);
    return dropped.size() == 0 || (dropped.size() == 1
      && !existsAfter(/databases/$(database)/documents/companies/$(companyId)/answeringRules/$(dropped[0])));
  }

  allow get: if holdsExtension(companyId, extensionId);
  allow create, update: if holdsExtension(companyId, extensionId)
    && hasExactly(request.resource.data, ['ruleIds'])
    && listFits(request.resource.data.ruleIds, 20, 2560)
    && (resource == null || dropsOnlyADeletedRule());
}
