// ─── Component: a fax's files, and the ways to add more ──────────────────────

import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  FAX_FILE_TYPES,
  FAX_TYPE_NAMES,
  MAX_FAX_FILES,
  MAX_FAX_MEGABYTES,
  MAX_FAX_PAGES,
} from '#domain/fax/limits';
import type { Attachments } from '../../hooks/fax/useAttachments';
import type { FaxFile } from '../../services/fax/draft';
import { captureWithCamera, pickDocuments, pickFromLibrary } from '../../services/media/pickFiles';
import { SPACE } from '../../theme/metrics';
import { Glyph } from '../ui/Glyph';
import { MenuSheet, type MenuItem } from '../ui/MenuSheet';
import { Pane } from '../ui/Pane';
import { Section } from '../ui/Section';
import { Stack } from '../ui/Stack';
import { Tap } from '../ui/Tap';
import { Words } from '../ui/Words';
import { AttachmentRow } from './AttachmentRow';

const LIMITS = `${FAX_TYPE_NAMES}. Up to ${MAX_FAX_FILES} files, ${MAX_FAX_MEGABYTES} MB and ${MAX_FAX_PAGES} pages in all.`;

const SOURCES = [
  { label: 'Camera', icon: 'camera-outline', pick: captureWithCamera },
  { label: 'Photos', icon: 'images-outline', pick: pickFromLibrary },
  {
    label: 'Files or cloud',
    icon: 'folder-open-outline',
    pick: () => pickDocuments({ types: Object.values(FAX_FILE_TYPES), multiple: true }),
  },
] as const;

function movesFor(place: number, { files, move }: Attachments): MenuItem[] {
  const last = files.length - 1;
  const moves = [
    { title: 'Move to the start', icon: 'push-outline', to: 0, offered: place > 1 },
    { title: 'Move up', icon: 'arrow-up', to: place - 1, offered: place > 0 },
    { title: 'Move down', icon: 'arrow-down', to: place + 1, offered: place < last },
    { title: 'Move to the end', icon: 'download-outline', to: last, offered: place < last - 1 },
  ] as const;
  return moves
    .filter(({ offered }) => offered)
    .map(({ title, icon, to }) => ({ title, icon, run: () => move(place, to) }));
}

export function AttachmentsSection({ attachments }: { attachments: Attachments }): ReactNode {
  const { files, addFrom, remove } = attachments;
  const [menu, setMenu] = useState({ open: false, title: '', items: [] as MenuItem[] });

  function offerMoves({ name }: FaxFile, place: number): void {
    setMenu({ open: true, title: name, items: movesFor(place, attachments) });
  }

  return (
    <Section
      title={files.length > 0 ? `Attachments (${files.length})` : 'Attachments'}
      hint={LIMITS}
    >
      <Stack across gap="sm" style={styles.sources}>
        {SOURCES.map(({ label, icon, pick }) => (
          <Tap key={label} aria-label={label} onPress={() => addFrom(pick)} style={styles.source}>
            <Pane style={styles.tile}>
              <Glyph name={icon} size={24} />
              <Words kind="label" tone="accent" centred>
                {label}
              </Words>
            </Pane>
          </Tap>
        ))}
      </Stack>
      {files.map((file, place) => (
        <AttachmentRow
          key={file.id}
          file={file}
          onReorder={files.length > 1 ? () => offerMoves(file, place) : undefined}
          onRemove={() => remove(file)}
        />
      ))}
      <MenuSheet {...menu} onClose={() => setMenu({ ...menu, open: false })} />
    </Section>
  );
}

const styles = StyleSheet.create({
  sources: { alignItems: 'stretch' },
  source: { flex: 1 },
  tile: { flexGrow: 1, alignItems: 'center', gap: SPACE.xs, paddingHorizontal: SPACE.xs },
});
