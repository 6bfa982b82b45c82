// ─── Component: edit or discard a fax that has not gone ──────────────────────

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Fax } from '#domain/model/fax';
import { useAction } from '../../hooks/data/useAction';
import { discardUnsentFax, mayHaveReachedServer } from '../../services/fax/faxActions';
import type { UnsentFax } from '../../services/fax/uploadFax';
import { askUser } from '../../stores/questionStore';
import { Button } from '../ui/Button';
import { Stack } from '../ui/Stack';

export function UnsentFaxActions({ fax, draft }: { fax: Fax; draft: UnsentFax }): ReactNode {
  const navigation = useNavigation();

  const discard = useAction(async () => {
    const agreed = await askUser({
      title: 'Discard this fax?',
      detail: mayHaveReachedServer(fax.id)
        ? 'Dialfinch may already have it. It will be stopped unless it’s delivered before this device gets through.'
        : 'It won’t be sent, and its cover note will be lost.',
      confirmLabel: 'Discard fax',
      destructive: true,
    });
    if (!agreed) return;
    navigation.goBack();
    await discardUnsentFax(fax.id, draft);
  });

  return (
    <Stack across gap="row">
      <Button look="caution" label="Discard" onPress={discard.run} style={styles.button} />
      {fax.error !== null && (
        <Button
          icon="create-outline"
          label="Edit fax"
          onPress={() => navigation.navigate('NewFax', { draftId: fax.id })}
          style={styles.button}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
