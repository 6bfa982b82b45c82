// ─── Hook: the New Fax form ──────────────────────────────────────────────────

import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { displayNumber } from '#domain/phoneDisplay';
import { useAccount } from '../../context/AccountContext';
import { faxDraftSchema, type FaxDraft } from '../../services/fax/draft';
import { queueFax } from '../../services/fax/faxActions';
import type { UnsentFax } from '../../services/fax/uploadFax';
import { useSubmission, type Submission } from '../form/useSubmission';
import { useFaxes } from './useFaxes';

interface FaxForm {
  submission: Submission<FaxDraft, FaxDraft>;
  /** Why the draft that is being edited was not sent. */
  refusal: string | null;
  /** The fax whose pages are shown in place of the form. */
  previewed: UnsentFax | null;
  openPreview(): void;
  closePreview(): void;
}

const EMPTY_DRAFT: FaxDraft = { to: '', coverNote: '', files: [] };

/** With the id of a refused fax, it edits that one. */
export function useFaxForm(draftId: string | undefined, to?: string): FaxForm {
  const navigation = useNavigation();
  const { user, company, extension } = useAccount();
  const faxes = useFaxes().rows;
  const [refused] = useState(() =>
    faxes.find(({ id, draft, error }) => id === draftId && draft && error),
  );
  const [previewed, setPreviewed] = useState<FaxDraft | null>(null);
  const author = extension && { userId: user.id, companyId: company.id, extensionId: extension.id };

  async function save(draft: FaxDraft): Promise<void> {
    if (!author) return;
    const faxId = refused?.id ?? randomUUID();
    await queueFax(faxId, { ...draft, author });

    const show = refused ? StackActions.popTo : StackActions.replace;
    navigation.dispatch(show('Fax', { faxId }));
  }

  const submission = useSubmission({
    schema: faxDraftSchema(company.country),
    initial: refused?.draft
      ? { ...refused.draft, to: displayNumber(refused.draft.to, company.country) }
      : { ...EMPTY_DRAFT, to: to ? displayNumber(to, company.country) : '' },
    save,
  });
  return {
    submission,
    refusal: refused?.error ?? null,
    previewed: previewed && author ? { ...previewed, author } : null,
    openPreview: submission.form.handleSubmit((draft) => setPreviewed(draft)),
    closePreview: () => setPreviewed(null),
  };
}
