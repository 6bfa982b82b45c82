// ─── Component: a new fax's pages, before it is sent ─────────────────────────

import { useState, type ReactNode } from 'react';

import { previewFax } from '../../services/fax/previewFax';
import type { UnsentFax } from '../../services/fax/uploadFax';
import { Page } from '../page/Page';
import { FaxPreview } from './FaxPreview';

export function DraftPreview({ fax, footer }: { fax: UnsentFax; footer: ReactNode }): ReactNode {
  const [expanded, setExpanded] = useState(false);
  return (
    <Page title="Preview" subtitle="Not sent yet" footer={!expanded && footer}>
      <FaxPreview
        source={{ key: fax, load: (signal) => previewFax(fax, signal) }}
        expanded={expanded}
        onExpand={setExpanded}
      />
    </Page>
  );
}
