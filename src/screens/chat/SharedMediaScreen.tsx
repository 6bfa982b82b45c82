// ─── Screen: a shared photo or video, at full size ───────────────────────────

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { kindOfFile } from '#domain/chat/sharedFiles';
import { StoredPhoto } from '../../components/chat/files/StoredPhoto';
import { VideoPlayer } from '../../components/chat/files/VideoPlayer';
import { Pending } from '../../components/list/Pending';
import { Page } from '../../components/page/Page';
import { RoundButton } from '../../components/ui/RoundButton';
import { useAction } from '../../hooks/data/useAction';
import { useMediaUrl } from '../../hooks/media/useMediaUrl';
import { useParams } from '../../navigation/useParams';
import { shareMedia } from '../../services/media/shareMedia';
import { failureMessage } from '../../utils/failure';

function StoredVideo({ mediaKey }: { mediaKey: string }): ReactNode {
  const { url, failure, retry, renewIfOld } = useMediaUrl(mediaKey);

  if (!url || failure) {
    return (
      <Pending
        status={{ loading: !failure, failure: undefined, retry }}
        empty={{
          icon: 'alert-circle-outline',
          title: 'Couldn’t open this',
          hint: failureMessage(failure),
          action: { label: 'Try again', run: retry },
        }}
      />
    );
  }
  return <VideoPlayer url={url} renewIfOld={renewIfOld} />;
}

export function SharedMediaScreen(): ReactNode {
  const { mediaKey, name, mime } = useParams<'SharedMedia'>();
  const share = useAction(() => shareMedia(mediaKey, { name, mime }));
  return (
    <Page
      title={name}
      actions={
        <RoundButton
          icon="share-outline"
          label="Save or share"
          busy={share.busy}
          onPress={share.run}
        />
      }
    >
      <View style={styles.fill}>
        {kindOfFile({ mime }) === 'video' ? (
          <StoredVideo mediaKey={mediaKey} />
        ) : (
          <StoredPhoto mediaKey={mediaKey} name={name} />
        )}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
