// ─── Component: the buttons in a text thread’s bar ───────────────────────────

import { useState, type ReactNode } from 'react';

import type { ThreadEnds } from '#domain/model/text';
import { displayNumber } from '#domain/phoneDisplay';
import { takesReplies } from '#domain/texts/thread';
import { useAccount } from '../../context/AccountContext';
import { useCustomerNumber } from '../../hooks/customers/useCustomer';
import { lineLabel, useTextLines } from '../../hooks/texts/useTextLines';
import { placeCall } from '../../services/calling/placeCall';
import { SaveCustomerButton } from '../customers/SaveCustomerButton';
import { HistoryButton } from '../history/HistoryButton';
import { ChoiceSheet } from '../ui/ChoiceSheet';
import { RoundButton } from '../ui/RoundButton';

interface ThreadActionsProps extends ThreadEnds {
  onChangeLine(businessE164: string): void;
}

export function ThreadActions({
  businessE164,
  outsideNumber,
  onChangeLine,
}: ThreadActionsProps): ReactNode {
  const { country } = useAccount().company;
  const lines = useTextLines().rows;
  const isCustomer = useCustomerNumber(outsideNumber).row !== null;
  const [choosing, setChoosing] = useState(false);
  if (!takesReplies(outsideNumber)) return null;

  return (
    <>
      <RoundButton icon="call-outline" label="Call" onPress={() => placeCall(outsideNumber)} />
      {isCustomer ? (
        <HistoryButton round number={outsideNumber} />
      ) : (
        <SaveCustomerButton round number={outsideNumber} />
      )}
      {lines.length > 1 && (
        <RoundButton
          icon="swap-horizontal"
          label="Text from another number"
          onPress={() => setChoosing(true)}
        />
      )}
      <ChoiceSheet
        open={choosing}
        title="Text from"
        choices={lines.map((line) => ({
          value: line.id,
          label: displayNumber(line.id, country),
          detail: lineLabel(line),
          icon: line.isShared ? 'business-outline' : 'person-outline',
        }))}
        value={businessE164}
        onChange={onChangeLine}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
