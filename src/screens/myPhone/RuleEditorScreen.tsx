// ─── Screen: adding or changing an answering rule ────────────────────────────

import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';

import type { AnsweringRule } from '#domain/model/answeringRule';
import { FormPage } from '../../components/form/FormPage';
import { draftOf, ruleDraftSchema } from '../../components/myPhone/ruleDraft';
import { RuleFields } from '../../components/myPhone/RuleFields';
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
  priority: number;
}

function RuleForm({ extensionId, rule, priority }: RuleFormProps): ReactNode {
  const navigation = useNavigation();
  const { country } = useAccount().company;
  const [id] = useState(() => rule?.id ?? randomUUID());

  const submission = useSubmission({
    schema: ruleDraftSchema(country),
    initial: draftOf(rule, country),
    async save(details) {
      await changeRules({
        extensionId,
        put: [{ ...details, id, extensionId, priority }],
        remove: [],
      });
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
      <RuleFields control={submission.form.control} extensionId={extensionId} />
      {rule && (
        <Button look="caution" icon="trash-outline" label="Delete rule" onPress={removal.run} />
      )}
    </FormPage>
  );
}

export function RuleEditorScreen(): ReactNode {
  const { extensionId, ruleId } = useParams<'RuleEditor'>();
  const list = useAnsweringRules(extensionId);
  const rule = list.rows.find(({ id }) => id === ruleId);

  if (list.loading || (ruleId && !rule)) {
    return <MissingPage title="Edit rule" status={list} empty={wasDeleted('rule')} />;
  }
  const priority = rule?.priority ?? (list.rows.at(-1)?.priority ?? 0) + 1;
  return <RuleForm extensionId={extensionId} rule={rule} priority={priority} />;
}
