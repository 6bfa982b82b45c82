// ─── Hook: whether the user’s own settings let a call through now ────────────

import { useNavigation } from '@react-navigation/native';

import { pickAnsweringRule } from '#domain/answeringRules';
import type { RuleAction } from '#domain/model/answeringRule';
import { useAccount } from '../../context/AccountContext';
import { failed, passed, type Check, type Finding } from '../../services/ringCheck/checks';
import { untilText } from '../../utils/timeText';
import { useRoughNow } from '../data/useRoughNow';
import { useAnsweringRules } from '../myPhone/useAnsweringRules';
import { useMyStatus } from '../status/useMyStatus';

const DIVERSIONS: Record<RuleAction, string | null> = {
  ring_all: null,
  ring_app: null,
  ring_desk: 'rings only your desk phone',
  forward: 'forwards your calls',
  queue: 'sends your calls to a queue',
  voicemail: 'sends your calls to voicemail',
};

const UNSENT: Finding = { verdict: 'checking', detail: 'Your change hasn’t been sent yet.' };

/** None for somebody who is not away. */
function useAwayFindings(): Finding[] {
  const { away, unsent, change } = useMyStatus();
  if (unsent.away) return [UNSENT];
  if (!away) return [];
  const remedy = { label: 'I’m back', run: () => change({ away: null }) };
  return [failed(`Real calls don’t ring you ${untilText(away.until)}.`, remedy)];
}

function useDoNotDisturbFinding(): Finding {
  const { doNotDisturb, unsent, change } = useMyStatus();
  if (unsent.doNotDisturb) return UNSENT;
  if (!doNotDisturb) return passed('Off.');
  return failed('On, so real calls go to voicemail.', {
    label: 'Turn off Do Not Disturb',
    run: () => change({ doNotDisturb: false }),
  });
}

function useRulesFinding(extensionId: string): Finding {
  const { navigate } = useNavigation();
  const { timeZone } = useAccount().company;
  const { rows, loading, failure, retry } = useAnsweringRules(extensionId);
  const now = useRoughNow();

  if (failure) {
    const remedy = { label: 'Try again', run: retry };
    return { verdict: 'note', detail: 'They couldn’t be loaded.', remedy };
  }
  if (loading) return { verdict: 'checking', detail: 'Checking…' };

  const rule = pickAnsweringRule(rows, now, timeZone);
  const diversion = rule && DIVERSIONS[rule.action];
  if (!diversion) return passed('They let calls ring the app right now.');
  return failed(`Right now, “${rule.name}” ${diversion}.`, {
    label: 'Open answering rules',
    run: () => navigate('AnsweringRules', { extensionId }),
  });
}

export function useHandlingChecks(extensionId: string): Check[] {
  return [
    ...useAwayFindings().map((finding) => ({ title: 'Away', ...finding })),
    { title: 'Do Not Disturb', ...useDoNotDisturbFinding() },
    { title: 'Answering rules', ...useRulesFinding(extensionId) },
  ];
}
