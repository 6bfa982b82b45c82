// ─── My phone: one answering rule ────────────────────────────────────────────

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { AnsweringRule } from '#domain/model/answeringRule';
import { queuesOf } from '#domain/model/callHandling';
import { displayNumber } from '#domain/phoneDisplay';
import { useAccount } from '../../context/AccountContext';
import { useLiveDocument } from '../../hooks/data/useLiveDocument';
import { useExtension } from '../../hooks/directory/useExtension';
import { unsentOf } from '../../services/data/unsent';
import { CORNER } from '../../theme/metrics';
import { scheduleText } from '../../utils/scheduleText';
import { Row, type RowProps } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Words } from '../ui/Words';
import { ACTION_CHOICES, ringsSomewhere, ruleFill } from './ruleLook';

interface RuleRowProps extends Pick<RowProps, 'actions' | 'onPress'> {
  rule: AnsweringRule;
  index: number;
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

export function RuleRow({ rule, index, ...row }: RuleRowProps): ReactNode {
  const length = ringsSomewhere(rule.action) ? ` for ${rule.ringSeconds}\u00a0s` : '';
  return (
    <Row
      {...row}
      title={rule.name}
      unsent={unsentOf(rule)}
      detail={`${scheduleText(rule.schedule)}\n${useActionText(rule)}${length}`}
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
