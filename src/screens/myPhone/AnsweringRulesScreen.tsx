// ─── Screen: answering rules, in order, over the week ────────────────────────

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { DEFAULT_RING_SECONDS } from '#domain/answeringRules';
import { MAX_RULES_PER_EXTENSION } from '#domain/model/answeringRule';
import { otherwiseRuleOf } from '#domain/ruleEditing';
import { Pending } from '../../components/list/Pending';
import { RuleButtons } from '../../components/myPhone/RuleButtons';
import { OTHER_TIMES } from '../../components/myPhone/ruleLook';
import { RuleRow } from '../../components/myPhone/RuleRow';
import { WeekChart } from '../../components/myPhone/WeekChart';
import { Page } from '../../components/page/Page';
import { Scroller } from '../../components/page/Scroller';
import { Button } from '../../components/ui/Button';
import { LinkRow } from '../../components/ui/LinkRow';
import { Notice } from '../../components/ui/Notice';
import { Section } from '../../components/ui/Section';
import { useAccount } from '../../context/AccountContext';
import { useExtension } from '../../hooks/directory/useExtension';
import { useAnsweringRules } from '../../hooks/myPhone/useAnsweringRules';
import { useParams } from '../../navigation/useParams';

const BY_DEFAULT = `calls ring every device for ${DEFAULT_RING_SECONDS} seconds, then go to voicemail.`;

export function AnsweringRulesScreen(): ReactNode {
  const { extensionId } = useParams<'AnsweringRules'>();
  const navigation = useNavigation();
  const { company } = useAccount();
  const holder = useExtension(extensionId).row;
  const list = useAnsweringRules(extensionId);
  const rules = list.rows;

  const edit = (ruleId?: string): void =>
    navigation.navigate('RuleEditor', { extensionId, ruleId });

  const hasRoom = rules.length < MAX_RULES_PER_EXTENSION;
  const footer = hasRoom ? (
    <Button icon="add" label="Add a rule" onPress={edit} />
  ) : (
    <Notice
      text={`An extension has at most ${MAX_RULES_PER_EXTENSION} rules. Delete one to add another.`}
    />
  );

  return (
    <Page
      title="Answering rules"
      subtitle={holder ? `Ext. ${holder.number} · ${holder.name}` : undefined}
      footer={footer}
    >
      <Scroller>
        {rules.length === 0 ? (
          <Pending
            status={list}
            empty={{
              icon: 'git-branch-outline',
              title: 'No rules yet',
              hint: `For now, ${BY_DEFAULT} Add a rule for evenings, weekends or lunch.`,
            }}
          />
        ) : (
          <>
            <WeekChart rules={rules} />
            <Section
              title="In order"
              hint={`The first rule that matches wins. Times are in ${company.timeZone.replaceAll('_', ' ')}.`}
            >
              {rules.map((rule) => (
                <RuleRow
                  key={rule.id}
                  rule={rule}
                  rules={rules}
                  onPress={() => edit(rule.id)}
                  actions={<RuleButtons rule={rule} rules={rules} />}
                />
              ))}
              {!otherwiseRuleOf(rules) && (
                <LinkRow
                  icon="return-down-forward"
                  title="Otherwise"
                  detail={`${OTHER_TIMES}, ${BY_DEFAULT}`}
                  disabled={!hasRoom}
                  onPress={() =>
                    navigation.navigate('RuleEditor', { extensionId, applies: 'otherwise' })
                  }
                />
              )}
            </Section>
          </>
        )}
      </Scroller>
    </Page>
  );
}
