// ─── My phone: moving a rule up, and switching it off or on ──────────────────

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { AnsweringRule } from '#domain/model/answeringRule';
import { movesOf, reprioritised } from '#domain/ruleEditing';
import { useAction } from '../../hooks/data/useAction';
import { changeRules, toggleRule } from '../../services/myPhone/changeRules';
import { SPACE } from '../../theme/metrics';
import { useIsCramped } from '../../theme/useIsCramped';
import { RoundButton } from '../ui/RoundButton';
import { Stack } from '../ui/Stack';

interface RuleButtonsProps {
  rule: AnsweringRule;
  /** All of the extension's rules, in order. */
  rules: AnsweringRule[];
}

export function RuleButtons({ rule, rules }: RuleButtonsProps): ReactNode {
  const index = rules.indexOf(rule);
  const toggle = useAction(() => toggleRule(rule));
  const moveUp = useAction(() => {
    const patch = movesOf(rules, reprioritised(rules, index, index - 1));
    return changeRules({ extensionId: rule.extensionId, put: [], patch, remove: [] });
  });

  return (
    <Stack across={!useIsCramped()} gap="xs" style={styles.buttons}>
      {index > 0 && (
        <RoundButton
          icon="arrow-up"
          label={`Move ${rule.name} up`}
          disabled={moveUp.busy}
          onPress={moveUp.run}
        />
      )}
      <RoundButton
        icon="power"
        fill={rule.switchedOff ? undefined : 'brand'}
        label={`Switch ${rule.name} ${rule.switchedOff ? 'on' : 'off'}`}
        disabled={toggle.busy}
        onPress={toggle.run}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ buttons: { paddingVertical: SPACE.sm } });
