// ─── Component: what is in a fax that has no pages yet ───────────────────────

import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { FaxDraft } from '../../services/fax/draft';
import { SPACE } from '../../theme/metrics';
import { GlyphTile } from '../ui/GlyphTile';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { AttachmentRow, TILE_SIZE } from './AttachmentRow';

export function UnsentFaxContents({ draft }: { draft: FaxDraft }): ReactNode {
  return (
    // Nothing inside takes the focus, so a keyboard needs the list itself to.
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <Section title="In this fax">
        {draft.coverNote !== '' && (
          <Row
            title="Cover page"
            detail={draft.coverNote}
            leading={<GlyphTile name="reader-outline" size={TILE_SIZE} />}
          />
        )}
        {draft.files.map((file) => (
          <AttachmentRow key={file.id} file={file} />
        ))}
      </Section>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { padding: SPACE.gutter, paddingTop: SPACE.xs } });
