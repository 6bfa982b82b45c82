// ─── Component: share, forward and delete a fax ──────────────────────────────

import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FAX_FILE_TYPES } from '#domain/fax/limits';
import { isUnderWay } from '#domain/fax/outcome';
import type { Extension } from '#domain/model/extension';
import type { Fax } from '#domain/model/fax';
import { useAction } from '../../hooks/data/useAction';
import { deleteFax, forwardFax } from '../../services/fax/faxActions';
import { shareMedia } from '../../services/media/shareMedia';
import { DirectorySheet } from '../directory/DirectorySheet';
import { RoundButton } from '../ui/RoundButton';
import { Stack } from '../ui/Stack';
import { CancelFaxButton } from './CancelFaxButton';

export function FaxActions({ fax }: { fax: Fax }): ReactNode {
  const { id, mediaKey } = fax;
  const navigation = useNavigation();
  const [forwarding, setForwarding] = useState(false);

  const share = useAction(async () => {
    const name = `Fax ${format(fax.createdAt, 'yyyy-MM-dd HH.mm')}.pdf`;
    if (mediaKey) await shareMedia(mediaKey, { name, mime: FAX_FILE_TYPES.pdf });
  });

  const forward = useAction((colleague: Extension) => forwardFax(id, colleague));

  const remove = useAction(async () => {
    navigation.goBack();
    await deleteFax(fax);
  });

  return (
    <Stack across style={styles.actions}>
      <RoundButton
        captioned
        icon="share-outline"
        label="Share"
        disabled={!mediaKey}
        busy={share.busy}
        onPress={share.run}
      />
      <RoundButton
        captioned
        icon="arrow-redo-outline"
        label="Forward"
        disabled={!mediaKey}
        onPress={() => setForwarding(true)}
      />
      {isUnderWay(fax) ? (
        <CancelFaxButton fax={fax} />
      ) : (
        <RoundButton
          captioned
          icon="trash-outline"
          label="Delete"
          tone="danger"
          disabled={fax.deleted}
          onPress={remove.run}
        />
      )}
      <DirectorySheet
        open={forwarding}
        title="Forward to"
        isOffered={(extension) => extension.id !== fax.extensionId && extension.userId !== null}
        onPick={forward.run}
        onClose={() => setForwarding(false)}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ actions: { justifyContent: 'space-evenly' } });
