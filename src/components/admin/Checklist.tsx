// ─── Admin: the steps from an empty company to a working main number ─────────

import type { ReactNode } from 'react';

import { useChecklist } from '../../hooks/admin/useChecklist';
import { GlyphTile } from '../ui/GlyphTile';
import { LinkRow } from '../ui/LinkRow';
import { Pane } from '../ui/Pane';
import { ProgressBar } from '../ui/ProgressBar';
import { Stack } from '../ui/Stack';
import { Words } from '../ui/Words';
import { DigitTile } from './DigitTile';

export function Checklist(): ReactNode {
  const steps = useChecklist();
  const next = steps.find(({ done }) => !done);
  if (!next) return null;

  const doneCount = steps.filter(({ done }) => done).length;
  return (
    <Stack gap="sm">
      <Pane>
        <Stack gap="hair">
          <Words kind="heading">Get your phones ringing</Words>
          <Words kind="hint" tone="quiet">
            {`${doneCount} of ${steps.length} steps done. It all takes about ten minutes.`}
          </Words>
        </Stack>
        <ProgressBar label="Set-up" done={doneCount} total={steps.length} />
      </Pane>
      {steps.map((step, index) => (
        <LinkRow
          key={step.title}
          title={step.title}
          detail={step.done ? 'Done' : step.detail}
          highlighted={step === next}
          leading={
            step.done ? (
              <GlyphTile name="checkmark" tone="success" />
            ) : (
              <DigitTile digit={String(index + 1)} />
            )
          }
          onPress={step.open}
        />
      ))}
    </Stack>
  );
}
