// ─── Component: a greeting to choose, hear or delete ─────────────────────────

import type { ReactNode } from 'react';

import type { Greeting } from '#domain/model/audio';
import { useAction } from '../../hooks/data/useAction';
import { STANDARD_GREETING } from '../../hooks/greetings/useMyGreetings';
import { chooseGreeting, deleteGreeting } from '../../services/greetings/myGreetings';
import { askUser } from '../../stores/questionStore';
import { showFailure } from '../../stores/toastStore';
import { SPACE, TOUCH_TARGET } from '../../theme/metrics';
import { themedStyles } from '../../theme/usePalette';
import { ClipPlayer } from '../audio/ClipPlayer';
import { Glyph } from '../ui/Glyph';
import { Pane } from '../ui/Pane';
import { RoundButton } from '../ui/RoundButton';
import { Stack } from '../ui/Stack';
import { Tap } from '../ui/Tap';
import { Words } from '../ui/Words';

interface GreetingCardProps {
  /** Null for the standard greeting. */
  greeting: Greeting | null;
  chosen: boolean;
}

async function deleteIfConfirmed(greeting: Greeting, inUse: boolean): Promise<void> {
  const confirmed = await askUser({
    title: `Delete “${greeting.name}”?`,
    detail: inUse ? 'Callers will hear the standard greeting instead.' : 'This can’t be undone.',
    confirmLabel: 'Delete',
    destructive: true,
  });
  if (confirmed) await deleteGreeting(greeting, inUse);
}

export function GreetingCard({ greeting, chosen }: GreetingCardProps): ReactNode {
  const styles = useStyles();
  const deletion = useAction((own: Greeting) => deleteIfConfirmed(own, chosen));
  const name = greeting?.name ?? STANDARD_GREETING;

  return (
    <Pane style={[styles.card, chosen && styles.chosen]}>
      <Stack across gap="sm">
        <Tap
          role="radio"
          aria-checked={chosen}
          aria-label={name}
          onPress={() => chooseGreeting(greeting?.id ?? null).catch(showFailure)}
          style={styles.choice}
        >
          <Stack centred style={styles.mark}>
            <Glyph
              name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
              tone={chosen ? 'accent' : 'quiet'}
              size={26}
            />
          </Stack>
          <Stack grow gap="hair">
            <Words kind="strong" numberOfLines={2}>
              {name}
            </Words>
            {chosen && (
              <Words kind="hint" tone="quiet">
                Callers hear this
              </Words>
            )}
          </Stack>
        </Tap>
        {greeting && (
          <RoundButton
            icon="trash-outline"
            tone="danger"
            label={`Delete ${name}`}
            busy={deletion.busy}
            onPress={() => deletion.run(greeting)}
          />
        )}
      </Stack>
      {greeting && <ClipPlayer clip={greeting} name={name} />}
    </Pane>
  );
}

const useStyles = themedStyles(({ selected }) => ({
  card: { padding: SPACE.md, gap: SPACE.sm },
  chosen: { backgroundColor: selected },
  choice: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  mark: { width: TOUCH_TARGET },
}));
