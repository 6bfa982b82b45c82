// ─── Component: edit or discard a fax that has not gone ──────────────────────

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Refusal } from '#domain/refusal';
import { useAction } from '../../hooks/data/useAction';
import { discardUnsentFax } from '../../services/fax/faxActions';
import type { QueuedItem } from '../../services/sendQueue/queuedItem';
import { askUser } from '../../stores/questionStore';
import { useSendQueueStore } from '../../stores/sendQueueStore';
import { Button } from '../ui/Button';
import { Stack } from '../ui/Stack';

type SendQueue = ReturnType<typeof useSendQueueStore.getState>;

/** Once the server is making its pages, a fax will go whatever this device does. */
function canBeStopped(faxId: string, { items, progress }: SendQueue): boolean {
  return items.some(({ id, failure }) => id === faxId && (failure || progress[id] !== 1));
}

export function UnsentFaxActions({ unsent }: { unsent: QueuedItem<'fax'> }): ReactNode {
  const navigation = useNavigation();
  const isStoppable = useSendQueueStore((queue) => canBeStopped(unsent.id, queue));

  const discard = useAction(async () => {
    const agreed = await askUser({
      title: 'Discard this fax?',
      detail: 'It won’t be sent, and its cover note will be lost.',
      confirmLabel: 'Discard fax',
      destructive: true,
    });
    if (!agreed) return;
    if (!canBeStopped(unsent.id, useSendQueueStore.getState())) {
      throw new Refusal('failed-precondition', 'The fax is already on its way.');
    }
    navigation.goBack();
    await discardUnsentFax(unsent);
  });

  return (
    <Stack across gap="row">
      <Button
        look="caution"
        label="Discard"
        disabled={!isStoppable}
        onPress={discard.run}
        style={styles.button}
      />
      {unsent.failure !== null && (
        <Button
          icon="create-outline"
          label="Edit fax"
          onPress={() => navigation.navigate('NewFax', { draftId: unsent.id })}
          style={styles.button}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
