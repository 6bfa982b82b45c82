// ─── Component: one file of a fax that is being written ──────────────────────

import { useState, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import { problemWithFiles } from '#domain/fax/limits';
import { useLocalFileUri } from '../../hooks/media/useLocalFileUri';
import type { FaxFile } from '../../services/fax/draft';
import { CORNER } from '../../theme/metrics';
import { useIsCramped } from '../../theme/useIsCramped';
import { countText } from '../../utils/countText';
import { sizeText } from '../../utils/sizeText';
import { GlyphTile } from '../ui/GlyphTile';
import { RoundButton } from '../ui/RoundButton';
import { Row } from '../ui/Row';

interface AttachmentRowProps {
  file: FaxFile;
  onReorder?(): void;
  onRemove?(): void;
}

export const TILE_SIZE = 44;

function Thumbnail({ file }: { file: FaxFile }): ReactNode {
  const isPhoto = file.mime.startsWith('image/');
  const uri = useLocalFileUri(isPhoto ? file : null);
  const [canShow, setCanShow] = useState(true);

  return uri && canShow ? (
    <Image
      source={{ uri }}
      alt=""
      resizeMethod="resize"
      onError={() => setCanShow(false)}
      style={styles.photo}
    />
  ) : (
    <GlyphTile name={isPhoto ? 'image-outline' : 'document-text-outline'} size={TILE_SIZE} />
  );
}

export function AttachmentRow({ file, onReorder, onRemove }: AttachmentRowProps): ReactNode {
  const { name, pages, sizeBytes } = file;
  const cramped = useIsCramped();
  const isUnfit = problemWithFiles([file]) !== undefined;
  const facts = [
    isUnfit && 'Can’t be faxed',
    pages && countText(pages, 'page'),
    sizeText(sizeBytes),
  ];

  return (
    <Row
      title={name}
      detail={facts.filter(Boolean).join(' · ')}
      tone={isUnfit ? 'danger' : undefined}
      leading={!cramped && <Thumbnail file={file} />}
      actions={
        onRemove && (
          <>
            {onReorder && (
              <RoundButton icon="swap-vertical" label={`Move ${name}`} onPress={onReorder} />
            )}
            <RoundButton icon="close" tone="danger" label={`Remove ${name}`} onPress={onRemove} />
          </>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: CORNER.small },
});
