// ─── Reports: one call in the company’s log ──────────────────────────────────

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { TalliedCall } from '#domain/model/report';
import { displayNumber } from '#domain/phoneDisplay';
import { handlingText, kindText } from '#domain/reports/callText';
import { dateText } from '#domain/reports/periods';
import { useAccount } from '../../context/AccountContext';
import { lengthInUnits } from '../../utils/timeText';
import { DIRECTIONS } from '../calls/callLogLooks';
import { Glyph } from '../ui/Glyph';
import { LinkRow } from '../ui/LinkRow';
import { Words } from '../ui/Words';

const INTERNAL = { icon: 'swap-horizontal', tone: 'quiet' } as const;

function titleOf(call: TalliedCall, country: string): string {
  const { outsideE164, outsideName, placedBy, lineName } = call;
  if (outsideE164 !== null) return outsideName ?? displayNumber(outsideE164, country);
  return [placedBy?.name, lineName].filter(Boolean).join(' to ') || kindText(call);
}

export function TalliedCallRow({ call }: { call: TalliedCall }): ReactNode {
  const { country } = useAccount().company;
  const navigation = useNavigation();
  const { id, direction, counts, date, time, talkSec, returned } = call;
  const { icon, tone } =
    direction === 'internal' ? INTERNAL : DIRECTIONS[counts.missed ? 'missed' : direction];
  const facts = [
    `${dateText(date, 'EEE d MMM')}, ${time}`,
    direction === 'in' && (call.queueName ?? call.lineName),
    talkSec > 0 && lengthInUnits(talkSec),
  ];

  return (
    <LinkRow
      leading={<Glyph name={icon} tone={tone} size={20} />}
      title={titleOf(call, country)}
      detail={
        <>
          <Words kind="hint" tone={counts.notRungBack ? 'danger' : 'ink'}>
            {handlingText(call)}
            {returned && ` · Rung back by ${returned.by.name}`}
          </Words>
          <Words kind="caption" tone="quiet">
            {facts.filter(Boolean).join(' · ')}
          </Words>
        </>
      }
      onPress={() => navigation.navigate('AdminCall', { callId: id })}
    />
  );
}
