// ─── Meeting room: the encryption banner and its security code ───────────────

import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Visit } from '../../../stores/meetingStore';
import { Notice } from '../../ui/Notice';
import { Pane } from '../../ui/Pane';
import { Sheet } from '../../ui/Sheet';
import { Words } from '../../ui/Words';

function SecurityCode({ code }: { code: string | null }): ReactNode {
  if (!code)
    return <Notice text="The code appears once others have joined and everybody is connected." />;
  return (
    <Pane role="group" aria-label="Digits" style={styles.code}>
      {code.split(' ').map((group, position) => (
        <Words key={position} kind="bar" centred style={styles.group}>
          {group}
        </Words>
      ))}
    </Pane>
  );
}

export function EncryptionBanner({ visit }: { visit: Visit }): ReactNode {
  const [open, setOpen] = useState(false);
  if (visit.route !== 'direct') {
    return (
      <Notice tone="warning" icon="lock-open" text="Securing your connection… Dial-in is off." />
    );
  }

  return (
    <>
      <Notice
        tone="success"
        icon="lock-closed"
        text="End-to-end encrypted. Dial-in is off."
        action={{ label: 'Verify', run: () => setOpen(true) }}
      />
      <Sheet open={open} title="Security code" onClose={() => setOpen(false)}>
        <SecurityCode code={visit.securityCode} />
        <Words tone="quiet">
          Read it aloud. If everybody sees the same code, nobody else can be listening. It changes
          whenever somebody joins or leaves.
        </Words>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  code: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around', columnGap: 0 },
  group: { minWidth: '25%', fontVariant: ['tabular-nums'] },
});
