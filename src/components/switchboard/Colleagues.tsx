// ─── Switchboard: colleagues, to call, transfer to or pick up for ────────────

import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FEATURE_CODES } from '#domain/featureCodes';
import type { Extension } from '#domain/model/extension';
import { useCallsElsewhere } from '../../hooks/calls/useCallsElsewhere';
import { usePresence } from '../../hooks/contacts/usePresence';
import { useAction } from '../../hooks/data/useAction';
import { useSwitchboardColleagues } from '../../hooks/switchboard/useSwitchboardColleagues';
import { commandCall } from '../../services/calling/callCommands';
import {
  canTransfer,
  currentCall,
  isBeingScreened,
  type Call,
  type PhoneState,
} from '../../services/calling/machine/call';
import { takeCall } from '../../services/calling/placeCall';
import { useCallStore } from '../../stores/callStore';
import { SPACE } from '../../theme/metrics';
import { ColleagueRow } from '../contacts/ColleagueRow';
import { NO_MATCH } from '../contacts/DeviceContactList';
import { LiveList } from '../list/LiveList';
import { SearchBox } from '../list/SearchBox';
import type { BlankProps } from '../ui/Blank';
import { Button } from '../ui/Button';
import { Section } from '../ui/Section';
import type { TapProps } from '../ui/Tap';

const NO_COLLEAGUES: BlankProps = {
  icon: 'people-outline',
  title: 'No colleagues yet',
  hint: 'They appear here once an admin gives them an extension.',
};

function callToTransfer(state: PhoneState): Call | undefined {
  const call = currentCall(state);
  return call && canTransfer(call) && !isBeingScreened(call) ? call : undefined;
}

/** Anybody can be sent a call, but only for those who are free does the button stand out. */
function TransferButton({ to, ...tap }: { to: Extension } & TapProps): ReactNode {
  const look = usePresence(to) === 'free' ? 'primary' : 'glass';
  return (
    <Button
      {...tap}
      look={look}
      label="Transfer"
      aria-label={`Transfer to ${to.name}`}
      style={styles.transfer}
    />
  );
}

export function Colleagues(): ReactNode {
  const [search, setSearch] = useState('');
  const colleagues = useSwitchboardColleagues(search);
  const { ringing } = useCallsElsewhere();
  const call = useCallStore(callToTransfer);
  // One action for all the rows, so that a call cannot be sent to two people.
  const { run, busy } = useAction((command: () => Promise<void>) => command());

  function actionsFor(extension: Extension): ReactNode {
    const { name, number } = extension;
    const theirs = ringing.find(({ code }) => code === FEATURE_CODES.pickUp.code + number);
    if (theirs) {
      return (
        <Button
          look="glass"
          icon="call"
          label="Pick up"
          aria-label={`Pick up for ${name}`}
          disabled={busy}
          onPress={() => run(() => takeCall(theirs, 'teammate'))}
        />
      );
    }
    if (!call || call.number === number) return undefined;
    return (
      <>
        <Button
          look="link"
          label="Ask first"
          style={styles.askFirst}
          aria-label={`Ask ${name} first`}
          disabled={busy}
          onPress={() => run(() => commandCall(call, { kind: 'attendedTransfer', to: number }))}
        />
        <TransferButton
          to={extension}
          disabled={busy}
          onPress={() => run(() => commandCall(call, { kind: 'transfer', to: number }))}
        />
      </>
    );
  }

  function renderRow(extension: Extension, index: number): ReactElement {
    const row = <ColleagueRow extension={extension} actions={actionsFor(extension)} />;
    const startsDirectory = index > 0 && index === colleagues.closestCount;
    return startsDirectory ? <Section title="Everybody else">{row}</Section> : row;
  }

  return (
    <View role="region" aria-label="Colleagues" style={styles.fill}>
      <View style={styles.top}>
        <Section title="Colleagues">
          <SearchBox label="Search colleagues" value={search} onChange={setSearch} />
        </Section>
      </View>
      <LiveList list={colleagues} renderRow={renderRow} empty={search ? NO_MATCH : NO_COLLEAGUES} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  transfer: { minWidth: 96 },
  askFirst: { paddingHorizontal: SPACE.xs },
  top: { paddingHorizontal: SPACE.gutter },
});
