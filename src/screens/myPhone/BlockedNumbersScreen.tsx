// ─── Screen: numbers that may not ring this user ─────────────────────────────

import type { ReactNode } from 'react';
import { z } from 'zod';

import { MAX_BLOCKED_NUMBERS } from '#domain/model/user';
import { displayNumber } from '#domain/phoneDisplay';
import { typedNumber } from '#domain/typedNumber';
import { SubmitButton } from '../../components/form/SubmitButton';
import { PhoneField } from '../../components/form/TextField';
import { Page } from '../../components/page/Page';
import { Scroller } from '../../components/page/Scroller';
import { Blank } from '../../components/ui/Blank';
import { Button } from '../../components/ui/Button';
import { Pane } from '../../components/ui/Pane';
import { Row } from '../../components/ui/Row';
import { Section } from '../../components/ui/Section';
import { useAccount } from '../../context/AccountContext';
import { useAction } from '../../hooks/data/useAction';
import { useSubmission } from '../../hooks/form/useSubmission';
import { listEntry, unsentOf } from '../../services/data/unsent';
import { blockingReceipt, setBlocked } from '../../services/session/preferences';

function BlockForm({ blocked, country }: { blocked: string[]; country: string }): ReactNode {
  const number = typedNumber(country)
    .refine((e164) => !blocked.includes(e164), 'That number is already blocked.')
    .refine(
      () => blocked.length < MAX_BLOCKED_NUMBERS,
      `You can block at most ${MAX_BLOCKED_NUMBERS} numbers.`,
    );

  const submission = useSubmission({
    schema: z.object({ number }),
    initial: { number: '' },
    save: (typed) => setBlocked(typed.number, true),
    clearAfterSave: true,
  });

  return (
    <Pane>
      <PhoneField
        control={submission.form.control}
        name="number"
        label="Number to block"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label="Block" submission={submission} />
    </Pane>
  );
}

export function BlockedNumbersScreen(): ReactNode {
  const { user, company } = useAccount();
  const blocked = [...user.preferences.blockedNumbers].reverse();
  const unblock = useAction((e164: string) => setBlocked(e164, false, blockingReceipt(false)));

  return (
    <Page title="Blocked numbers">
      <Scroller>
        <BlockForm blocked={blocked} country={company.country} />
        {blocked.length === 0 ? (
          <Blank
            icon="ban-outline"
            title="Nobody is blocked"
            hint="Add a number above, and its calls will never ring you."
          />
        ) : (
          <Section title="Blocked">
            {blocked.map((e164) => {
              const shown = displayNumber(e164, company.country);
              return (
                <Row
                  key={e164}
                  title={shown}
                  unsent={unsentOf(user, listEntry('preferences.blockedNumbers', e164))}
                  actions={
                    <Button
                      look="link"
                      label="Unblock"
                      aria-label={`Unblock ${shown}`}
                      onPress={() => unblock.run(e164)}
                    />
                  }
                />
              );
            })}
          </Section>
        )}
      </Scroller>
    </Page>
  );
}
