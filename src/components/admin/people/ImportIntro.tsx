// ─── Admin: what a list of people should look like ───────────────────────────

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_IMPORT_ROWS } from '#domain/admin/importPlan';
import { MOST_SCALE } from '../../../theme/typography';
import { countText } from '../../../utils/countText';
import { Scroller } from '../../page/Scroller';
import { Pane } from '../../ui/Pane';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { Words } from '../../ui/Words';
import { DigitTile } from '../DigitTile';

const STEPS = [
  {
    title: 'List names and e-mail addresses',
    detail: `One row each, for up to ${countText(MAX_IMPORT_ROWS, 'person', 'people')}. Your staff list will probably do as it is.`,
  },
  {
    title: 'Choose the Excel or CSV file',
    detail: 'An export from Microsoft 365, Google, 3CX or FreePBX works too.',
  },
  { title: 'Check it here', detail: 'Nobody is added or e-mailed until you confirm.' },
];

const EXAMPLE = [
  ['Name', 'E-mail', 'Ext.'],
  ['Sam Okoro', 'sam@example.com', '201'],
  ['Jo Baird', 'jo@example.com', ''],
];

export function ImportIntro(): ReactNode {
  const columns = [styles.name, styles.email, styles.extension];
  return (
    <Scroller>
      <Stack gap="sm">
        {STEPS.map((step, index) => (
          <Row key={step.title} {...step} leading={<DigitTile digit={String(index + 1)} />} />
        ))}
      </Stack>
      <Section
        title="For example"
        hint="Anyone without an extension gets the next free one. To add admins, write “admin” in a Role column."
      >
        <Pane tabIndex={0}>
          {EXAMPLE.map((cells, line) => (
            <Stack key={line} across gap="sm">
              {cells.map((cell, column) => (
                <Words
                  key={column}
                  kind={line === 0 ? 'label' : 'hint'}
                  maxFontSizeMultiplier={MOST_SCALE.frame}
                  style={columns[column]}
                >
                  {cell}
                </Words>
              ))}
            </Stack>
          ))}
        </Pane>
      </Section>
    </Scroller>
  );
}

const styles = StyleSheet.create({ name: { flex: 5 }, email: { flex: 9 }, extension: { flex: 2 } });
