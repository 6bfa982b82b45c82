// ─── Import: what a list should look like ────────────────────────────────────

import type { ReactNode } from 'react';

import { MOST_SCALE } from '../../theme/typography';
import { Scroller } from '../page/Scroller';
import { Pane } from '../ui/Pane';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { Stack } from '../ui/Stack';
import { Words } from '../ui/Words';
import { DigitTile } from '../admin/DigitTile';

export interface IntroWording {
  steps: { title: string; detail: string }[];
  /** A row of headings and a few rows. */
  example: string[][];
  /** Each column's share of the width. */
  exampleWidths: number[];
  exampleHint: string;
}

export function ImportIntro({
  steps,
  example,
  exampleWidths,
  exampleHint,
}: IntroWording): ReactNode {
  return (
    <Scroller>
      <Stack gap="sm">
        {steps.map((step, index) => (
          <Row key={step.title} {...step} leading={<DigitTile digit={String(index + 1)} />} />
        ))}
      </Stack>
      <Section title="For example" hint={exampleHint}>
        <Pane tabIndex={0}>
          {example.map((cells, line) => (
            <Stack key={line} across gap="sm">
              {cells.map((cell, column) => (
                <Words
                  key={column}
                  kind={line === 0 ? 'label' : 'hint'}
                  maxFontSizeMultiplier={MOST_SCALE.frame}
                  style={{ flex: exampleWidths[column] }}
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
