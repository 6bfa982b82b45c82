// ─── Rota: who is on call in each of the coming weeks ────────────────────────

import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';

import { weekAt, WEEKS_AHEAD, type RotaWeek, type Turns } from '#domain/rotaWeeks';
import { useAccount } from '../../context/AccountContext';
import { useRoughNow } from '../../hooks/data/useRoughNow';
import { dateText } from '../../utils/timeText';
import { ExtensionRow } from '../directory/ExtensionRow';
import { Button } from '../ui/Button';

interface RotaWeeksProps {
  rota: Turns;
  actionsFor?(week: RotaWeek): ReactNode;
}

const WEEKS_AT_A_TIME = 6;

export function weekText({ startsOn, endsOn }: RotaWeek): string {
  return [startsOn, endsOn].map((date) => dateText(parseISO(date).getTime())).join(' to ');
}

export function RotaWeeks({ rota, actionsFor }: RotaWeeksProps): ReactNode {
  const { timeZone } = useAccount().company;
  const now = useRoughNow();
  const [count, setCount] = useState(WEEKS_AT_A_TIME);
  const weeks = Array.from({ length: count }, (_, later) => weekAt(rota, now, timeZone, later));

  return (
    <>
      {weeks.map((week, later) => {
        const facts = [
          weekText(week),
          later === 0 && 'on call now',
          week.extensionId !== week.usualId && 'swapped',
        ];
        return (
          <ExtensionRow
            key={week.startsOn}
            extensionId={week.extensionId}
            detail={facts.filter(Boolean).join(' · ')}
            highlighted={later === 0}
            actions={actionsFor?.(week)}
          />
        );
      })}
      {count < WEEKS_AHEAD && (
        <Button
          look="link"
          label="Show later weeks"
          onPress={() => setCount(count + WEEKS_AT_A_TIME)}
        />
      )}
    </>
  );
}
