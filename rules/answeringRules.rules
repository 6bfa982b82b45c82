// ─── Rules: AnsweringRule, which the extension's holder writes ───────────────

function isClockTime(value) {
  return value is string && value.matches('([01][0-9]|2[0-3]):[0-5][0-9]');
}

function isSchedule(schedule) {
  return hasExactly(schedule, ['days', 'start', 'end'])
    && schedule.days.size() in [1, 2, 3, 4, 5, 6, 7]
    && schedule.days.hasOnly([1, 2, 3, 4, 5, 6, 7])
    && isClockTime(schedule.start)
    && isClockTime(schedule.end);
}

function isAnsweringRule(rule) {
  return rule.keys().hasOnly(['id', 'extensionId', 'name', 'schedule', 'action', 'targetE164',
      'targetId', 'ringSeconds', 'priority', 'switchedOff'])
    && rule.get('switchedOff', false) is bool
    && isLine('name', 80)
    && isSchedule(rule.schedule)
    && rule.action in ['ring_app', 'ring_desk', 'ring_all', 'forward', 'voicemail', 'queue']
    && (rule.targetE164 == null || isE164(rule.targetE164))
    && (rule.targetId == null || rule.targetId.matches('[A-Za-z0-9][-A-Za-z0-9]{0,127}'))
    && rule.ringSeconds is int && rule.ringSeconds >= 5 && rule.ringSeconds <= 60
    && rule.priority is int;
}

match /companies/{companyId}/answeringRules/{ruleId} {
  function ownsStoredRule() {
    return resource == null
      ? isMember(companyId)
      : holdsExtension(companyId, resource.data.extensionId);
  }

  allow read: if ownsStoredRule() || isAdmin(companyId);
  allow delete: if ownsStoredRule();
  allow create, update: if ownsStoredRule()
    && holdsExtension(companyId, request.resource.data.extensionId)
    && request.resource.data.id == ruleId
    && isAnsweringRule(request.resource.data)
    && (resource != null || isListedRule(companyId, request.resource.data));
}
