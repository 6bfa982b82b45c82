// ─── Screen: a colleague, beside the list in a wide window ───────────────────

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { isListed } from '#domain/people';
import { ColleagueDetails } from '../../components/contacts/ColleagueDetails';
import { MissingPage } from '../../components/page/MissingPage';
import { Page } from '../../components/page/Page';
import { Scroller } from '../../components/page/Scroller';
import type { BlankProps } from '../../components/ui/Blank';
import { Pane } from '../../components/ui/Pane';
import { useExtension } from '../../hooks/directory/useExtension';
import { useParams } from '../../navigation/useParams';
import { SPACE } from '../../theme/metrics';

const GONE: BlankProps = {
  icon: 'person-remove-outline',
  title: 'No longer in the directory',
  hint: 'Go back to find somebody else.',
};

export function ColleagueScreen(): ReactNode {
  const { row: extension, ...status } = useExtension(useParams<'Colleague'>().extensionId);
  if (!extension || !isListed(extension)) {
    return <MissingPage title="Colleague" status={status} empty={GONE} />;
  }
  return (
    <Page title={extension.name}>
      <Scroller>
        <Pane style={styles.card}>
          <ColleagueDetails extension={extension} />
        </Pane>
      </Scroller>
    </Page>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: SPACE.xl } });
