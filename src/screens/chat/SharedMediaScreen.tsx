// ─── Screen: shared photos and videos, at full size ──────────────────────────

import { useState, type ReactNode } from 'react';

import { kindOfFile } from '#domain/chat/sharedFiles';
import { Pager } from '../../components/chat/files/Pager';
import { StoredPhoto } from '../../components/chat/files/StoredPhoto';
import { VideoPlayer } from '../../components/chat/files/VideoPlayer';
import { Pending } from '../../components/list/Pending';
import { Page } from '../../components/page/Page';
import { Blank } from '../../components/ui/Blank';
import { RoundButton } from '../../components/ui/RoundButton';
import { Stack } from '../../components/ui/Stack';
import { useAction } from '../../hooks/data/useAction';
import { useMediaUrl } from '../../hooks/media/useMediaUrl';
import { useParams } from '../../navigation/useParams';
import { shareMedia } from '../../services/media/shareMedia';
import { albumStore, type AlbumFile } from '../../stores/albumStore';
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

/** A video plays as soon as it is drawn, so only the current one is. */
function pageFor(file: AlbumFile, isCurrent: boolean): ReactNode {
  if (kindOfFile(file) === 'video') return isCurrent && <StoredVideo mediaKey={file.key} />;
  return <StoredPhoto mediaKey={file.key} name={file.name} />;
}

/** A file that was opened by its link is shown alone. */
function albumAround(opened: AlbumFile): AlbumFile[] {
  const { files } = albumStore.getState();
  return files.some(({ key }) => key === opened.key) ? files : [opened];
}

function Viewer({ opened }: { opened: AlbumFile }): ReactNode {
  const [album] = useState(() => albumAround(opened));
  const [current, setCurrent] = useState(album.findIndex(({ key }) => key === opened.key));
  const { key, name, mime } = album[current] ?? opened;
  const share = useAction(() => shareMedia(key, { name, mime }));
  return (
    <Page
      title={name}
      subtitle={album.length > 1 ? `${current + 1} of ${album.length}` : undefined}
      actions={
        <RoundButton
          icon="share-outline"
          label="Save or share"
          busy={share.busy}
          onPress={share.run}
        />
      }
    >
      {album.length > 1 ? (
        <Pager items={album} current={current} onTurn={setCurrent} renderPage={pageFor} />
      ) : (
        <Stack grow>{pageFor(opened, true)}</Stack>
      )}
    </Page>
  );
}

export function SharedMediaScreen(): ReactNode {
  const { mediaKey, name, mime } = useParams<'SharedMedia'>();
  if (!mediaKey || !name || !mime) {
    return (
      <Page title="Attachment">
        <Blank
          icon="link-outline"
          title="This link is incomplete"
          hint="Open the photo or video from its conversation."
        />
      </Page>
    );
  }
  return <Viewer key={mediaKey} opened={{ key: mediaKey, name, mime }} />;
}
