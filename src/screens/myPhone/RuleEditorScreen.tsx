// ─── Screen: adding or changing an answering rule ────────────────────────────

import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';

import type { AnsweringRule } from '#domain/model/answeringRule';
import { Refusal } from '#domain/refusal';
import {
  applyRuleChange,
  movesOf,
  otherwiseRuleOf,
  placed,
  rulesHiding,
  usualPlaceOf,
} from '#domain/ruleEditing';
import { FormPage } from '../../components/form/FormPage';
import { draftOf, ruleDraftSchema } from '../../components/myPhone/ruleDraft';
import { RuleFields } from '../../components/myPhone/RuleFields';
import { hiddenText } from '../../components/myPhone/ruleLook';
import { MissingPage, wasDeleted } from '../../components/page/MissingPage';
import { Button } from '../../components/ui/Button';
import { useAccount } from '../../context/AccountContext';
import { useAction } from '../../hooks/data/useAction';
import { useSubmission } from '../../hooks/form/useSubmission';
import { useAnsweringRules } from '../../hooks/myPhone/useAnsweringRules';
import { useParams } from '../../navigation/useParams';
import { changeRules } from '../../services/myPhone/changeRules';
import { askUser } from '../../stores/questionStore';

interface RuleFormProps {
  extensionId: string;
  rule: AnsweringRule | undefined;
  rules: AnsweringRule[];
  startsAsOtherwise: boolean;
}

/** The rules to write so that this one is at `place`, or above the rules that would hide it there. */
async function placeInForce(
  rules: AnsweringRule[],
  rule: Omit<AnsweringRule, 'priority'>,
  place: number,
): Promise<AnsweringRule[]> {
  const put = placed(rules, rule, place);
  const after = applyRuleChange(rules, { extensionId: rule.extensionId, put, remove: [] });
  const hiders = rulesHiding(after, rule);
  if (!hiders[0]) return put;

  const agreed = await askUser({
    title: 'This rule would never apply',
    detail: hiddenText(hiders),
    confirmLabel: 'Put this one first',
    cancelLabel: 'Keep editing',
  });
  if (agreed) return placed(rules, rule, after.indexOf(hiders[0]));
  throw new Refusal('failed-precondition', `This rule isn’t saved. ${hiddenText(hiders)}`);
}

function RuleForm({ extensionId, rule, rules, startsAsOtherwise }: RuleFormProps): ReactNode {
  const navigation = useNavigation();
  const { company } = useAccount();
  const [id] = useState(() => rule?.id ?? randomUUID());
  const [asOpened] = useState(rule);

  const submission = useSubmission({
    schema: ruleDraftSchema(company),
    initial: draftOf(rule, company.country, startsAsOtherwise),
    async save({ applies, ...details }) {
      const edited = { ...details, id, extensionId };
      const place = applies === 'otherwise' ? rules.length : usualPlaceOf(rules, id);
      const moved =
        applies === 'otherwise' || rule?.switchedOff
          ? placed(rules, edited, place)
          : await placeInForce(rules, edited, place);
      const put = moved.filter((each) => each.id === id);
      await changeRules({ extensionId, put, patch: movesOf(rules, moved), remove: [] }, asOpened);
      navigation.goBack();
    },
  });

  const removal = useAction(async () => {
    const agreed = await askUser({
      title: `Delete “${rule?.name}”?`,
      detail: 'Calls at those times will follow the next rule that matches.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!agreed) return;
    submission.form.reset();
    await changeRules({ extensionId, put: [], remove: [id] });
    navigation.goBack();
  });

  return (
    <FormPage title={rule ? 'Edit rule' : 'New rule'} submission={submission}>
      <RuleFields
        control={submission.form.control}
        extensionId={extensionId}
        offersOtherwise={(otherwiseRuleOf(rules)?.id ?? id) === id}
      />
      {rule && (
        <Button look="caution" icon="trash-outline" label="Delete rule" onPress={removal.run} />
      )}
    </FormPage>
  );
}

export function RuleEditorScreen(): ReactNode {
  const { extensionId, ruleId, applies } = useParams<'RuleEditor'>();
  const list = useAnsweringRules(extensionId);
  const rule = list.rows.find(({ id }) => id === ruleId);

  if (list.loading || (ruleId && !rule)) {
    return <MissingPage title="Edit rule" status={list} empty={wasDeleted('rule')} />;
  }
  const startsAsOtherwise = rule ? rule === otherwiseRuleOf(list.rows) : applies === 'otherwise';
  return (
    <RuleForm
      extensionId={extensionId}
      rule={rule}
      rules={list.rows}
      startsAsOtherwise={startsAsOtherwise}
    />
  );
}
