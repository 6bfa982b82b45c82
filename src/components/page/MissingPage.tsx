// ─── Component: a page whose item is loading or gone ─────────────────────────

import type { ComponentProps, ReactNode } from 'react';

import { Pending } from '../list/Pending';
import type { BlankProps } from '../ui/Blank';
import { Page } from './Page';

export function wasDeleted(noun: string): BlankProps {
  return {
    icon: 'trash-outline',
    title: `This ${noun} was deleted`,
    hint: 'Go back to see the others.',
  };
}

export function MissingPage({
  title,
  ...pending
}: ComponentProps<typeof Pending> & { title: string }): ReactNode {
  return (
    <Page title={title}>
      <Pending {...pending} />
    </Page>
  );
}
