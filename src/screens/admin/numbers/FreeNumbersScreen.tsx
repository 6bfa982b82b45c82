// ─── Screen: choosing a number from the operator's stock ─────────────────────

import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import type { NumberType } from '#domain/model/phoneNumber';
import { displayNumber } from '#domain/phoneDisplay';
import {
  NUMBER_TYPE_HINTS,
  NUMBER_TYPE_CHOICES,
} from '../../../components/admin/numbers/numberTypes';
import { SUBJECT_ICONS } from '../../../components/admin/subjectIcons';
import { LiveList } from '../../../components/list/LiveList';
import { Page } from '../../../components/page/Page';
import type { BlankProps } from '../../../components/ui/Blank';
import { Button } from '../../../components/ui/Button';
import { LinkRow } from '../../../components/ui/LinkRow';
import { Segments } from '../../../components/ui/Segments';
import { Words } from '../../../components/ui/Words';
import { useAccount } from '../../../context/AccountContext';
import { useFreeNumbers } from '../../../hooks/admin/useFreeNumbers';

const NONE_LEFT: BlankProps = {
  icon: SUBJECT_ICONS.number,
  title: 'None of these left',
  hint: 'Try another type, or ask your phone service for one.',
};

export function FreeNumbersScreen(): ReactNode {
  const { country } = useAccount().company;
  const { navigate, dispatch } = useNavigation();
  const [type, setType] = useState<NumberType>('local');
  const numbers = useFreeNumbers(type);

  return (
    <Page
      title="Choose a number"
      controls={
        <>
          <Segments<NumberType>
            label="Type of number"
            segments={NUMBER_TYPE_CHOICES}
            value={type}
            onChange={setType}
          />
          <Words kind="hint" tone="quiet">
            {NUMBER_TYPE_HINTS[type]}
          </Words>
        </>
      }
      footer={
        <Button
          look="glass"
          icon="mail-outline"
          label="Ask for a number"
          onPress={() => navigate('AdminNumberRequest', { type })}
        />
      }
    >
      <LiveList
        list={numbers}
        empty={NONE_LEFT}
        renderRow={({ id }) => (
          <LinkRow
            icon={SUBJECT_ICONS.number}
            title={displayNumber(id, country)}
            onPress={() => dispatch(StackActions.replace('AdminNewNumber', { id }))}
          />
        )}
      />
    </Page>
  );
}
