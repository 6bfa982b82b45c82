// ─── My phone: one answering rule ────────────────────────────────────────────

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { settingThatBars } from '#domain/destinationPolicy';
import type { AnsweringRule } from '#domain/model/answeringRule';
import { queuesOf } from '#domain/model/callHandling';
import { displayNumber } from '#domain/phoneDisplay';
import { otherwiseRuleOf, rulesHiding } from '#domain/ruleEditing';
import { useAccount } from '../../context/AccountContext';
import { useLiveDocument } from '../../hooks/data/useLiveDocument';
import { useExtension } from '../../hooks/directory/useExtension';
import { unsentOf } from '../../services/data/unsent';
import { CORNER } from '../../theme/metrics';
import { scheduleText } from '../../utils/scheduleText';
import { Row, type RowProps } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Words } from '../ui/Words';
import { ACTION_CHOICES, hiddenText, OTHER_TIMES, ringsSomewhere, ruleFill } from './ruleLook';

interface RuleRowProps extends Pick<RowProps, 'actions' | 'onPress'> {
  rule: AnsweringRule;
  /** All of the extension's rules, in order. */
  rules: AnsweringRule[];
}

function useActionText({ action, targetId, targetE164 }: AnsweringRule): string | undefined {
  const { company } = useAccount();
  const colleague = useExtension(action === 'forward' ? targetId : null).row;
  const queue = useLiveDocument(queuesOf(company.id), action === 'queue' ? targetId : null).row;

  if (queue) return `Send to the ${queue.name} queue`;
  if (colleague) return `Forward to ${colleague.name}`;
  if (targetE164) return `Forward to ${displayNumber(targetE164, company.country)}`;
  return ACTION_CHOICES.find(({ value }) => value === action)?.label;
}

/** A later change to the other rules, or to the company's settings, can defeat a rule. */
function useWarning(rule: AnsweringRule, rules: AnsweringRule[]): string | undefined {
  const { company } = useAccount();
  if (rule.switchedOff) return 'Switched off, so calls skip it.';
  const hiders = rulesHiding(rules, rule);
  if (hiders.length > 0) return `Never applies. ${hiddenText(hiders)}`;
  const isBarred = rule.targetE164 && settingThatBars(company, rule.targetE164);
  return isBarred
    ? 'Your company doesn’t allow this number, so callers reach voicemail.'
    : undefined;
}

export function RuleRow({ rule, rules, ...row }: RuleRowProps): ReactNode {
  const index = rules.indexOf(rule);
  const times =
    rule === otherwiseRuleOf(rules) && index > 0 ? OTHER_TIMES : scheduleText(rule.schedule);
  const action = useActionText(rule);
  const warning = useWarning(rule, rules);
  const length = ringsSomewhere(rule.action) ? ` for ${rule.ringSeconds}\u00a0s` : '';
  return (
    <Row
      {...row}
      title={rule.name}
      unsent={unsentOf(rule)}
      detail={
        <>
          <Words kind="hint" tone="quiet">{`${times}\n${action}${length}`}</Words>
          {warning && (
            <Words kind="hint" tone="warning">
              {warning}
            </Words>
          )}
        </>
      }
      leading={
        <Stack centred style={[styles.number, { backgroundColor: ruleFill(index) }]}>
          <Words kind="label" tone="onFill" allowFontScaling={false}>
            {index + 1}
          </Words>
        </Stack>
      }
    />
  );
}

const styles = StyleSheet.create({ number: { width: 30, height: 30, borderRadius: CORNER.small } });
