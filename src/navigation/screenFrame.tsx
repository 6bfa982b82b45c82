// ─── Navigation: what surrounds every screen while its code loads ────────────

import type { ReactElement, ReactNode } from 'react';

import { Guarded } from '../components/page/Guarded';
import { Sky } from '../components/page/Sky';
import { Waiting } from '../components/ui/Blank';
import { Stack } from '../components/ui/Stack';

export function WaitingPage(): ReactNode {
  return (
    <Sky>
      <Stack grow centred>
        <Waiting />
      </Stack>
    </Sky>
  );
}

export function screenFrame({ children }: { children: ReactNode }): ReactElement {
  return <Guarded fallback={<WaitingPage />}>{children}</Guarded>;
}
