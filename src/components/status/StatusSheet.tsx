// ─── Status: where my calls go now, and the ways to change it ────────────────

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { NO_STATUS } from '#domain/status';
import { useAccount } from '../../context/AccountContext';
import { useAction } from '../../hooks/data/useAction';
import { useCoveredColleagues } from '../../hooks/status/useCover';
import { useMyCallRouting } from '../../hooks/status/useMyCallRouting';
import { useMyStatus } from '../../hooks/status/useMyStatus';
import { toggleRule } from '../../services/myPhone/changeRules';
import { Button } from '../ui/Button';
import { LinkRow } from '../ui/LinkRow';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { UnsentNote } from '../ui/UnsentNote';
import { useAfterSheet } from '../ui/useAfterSheet';
import { DoNotDisturbLengths } from './DoNotDisturbLengths';
import { endText, notAwayText } from './statusText';

interface StatusSheetProps extends Pick<SheetProps, 'open' | 'onClose'> {
  /** What may keep this device from ringing. */
  fault: string | undefined;
  onAway(): void;
}

interface Diversion {
  text: string;
  endLabel: string;
  end(): void;
}

/** Undefined while calls ring the app. */
function useDiversion(): Diversion | undefined {
  const routing = useMyCallRouting();
  const { away, doNotDisturb, change } = useMyStatus();
  const toggle = useAction(toggleRule);
  if (!routing || routing.to === 'app') return undefined;

  const where = `Calls go to ${routing.place}`;
  // Ending Do Not Disturb must leave an Away that is booked.
  const end = (): void => change(away ? NO_STATUS : { doNotDisturb: false });
  if (away) return { text: `${where} ${endText(away)}.`, endLabel: 'I’m back', end };
  if (doNotDisturb) {
    return { text: `${where} ${endText(doNotDisturb)}.`, endLabel: 'Turn off Do Not Disturb', end };
  }
  if (routing.cause !== 'rule') return undefined;
  return {
    text: `${where}, by your rule “${routing.rule.name}”.`,
    endLabel: 'Switch off this rule',
    end: () => toggle.run(routing.rule),
  };
}

function CurrentDiversion({ onEnded }: { onEnded(): void }): ReactNode {
  const diversion = useDiversion();
  if (!diversion) return null;
  return (
    <>
      <Notice icon="arrow-redo" text={diversion.text} />
      <Button
        label={diversion.endLabel}
        onPress={() => {
          diversion.end();
          onEnded();
        }}
      />
    </>
  );
}

function CoveredColleagues(): ReactNode {
  return useCoveredColleagues().map((colleague) => (
    <Notice
      key={colleague.id}
      icon="people"
      text={`You cover for ${colleague.name} ${endText(colleague)}.`}
    />
  ));
}

export function StatusSheet({ open, onClose, fault, onAway }: StatusSheetProps): ReactNode {
  const { navigate } = useNavigation();
  const { extension } = useAccount();
  const { away, booked, unsent } = useMyStatus();
  const { afterwards, onGone } = useAfterSheet();

  function leaveTo(go: () => void): void {
    onClose();
    go();
  }

  const ringCheck = (
    <LinkRow
      icon={fault ? 'warning-outline' : 'pulse-outline'}
      tone={fault ? 'warning' : undefined}
      title="Will my phone ring?"
      detail={fault}
      onPress={() => leaveTo(() => navigate('RingCheck'))}
    />
  );

  return (
    <Sheet open={open} title="My calls" onClose={onClose} onGone={onGone}>
      {fault && ringCheck}
      <UnsentNote unsent={unsent.away ?? unsent.doNotDisturb} />
      <CurrentDiversion onEnded={onClose} />
      <CoveredColleagues />
      {!away && (
        <Section title="Do Not Disturb" hint="Send every call to voicemail">
          <DoNotDisturbLengths onChosen={onClose} />
        </Section>
      )}
      <LinkRow
        icon="airplane-outline"
        title="Away"
        detail={away ? 'Change the day, the cover or the greeting' : notAwayText(booked)}
        onPress={() => leaveTo(() => afterwards(onAway))}
      />
      {extension && (
        <LinkRow
          icon="git-branch-outline"
          title="Answering rules"
          onPress={() => leaveTo(() => navigate('AnsweringRules', { extensionId: extension.id }))}
        />
      )}
      {!fault && ringCheck}
    </Sheet>
  );
}
