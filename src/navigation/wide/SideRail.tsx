// ─── Wide layout: the rail that replaces the tab bar ─────────────────────────

import { CommonActions } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RoundButton } from '../../components/ui/RoundButton';
import { useAccount } from '../../context/AccountContext';
import { HAS_SHORTCUTS } from '../../services/browser/keyboard';
import { frontCall, isLive } from '../../services/calling/machine/call';
import { dispatch, phoneState } from '../../services/calling/phone';
import { setMinimised } from '../../stores/callStore';
import { CORNER, SPACE, WIDE } from '../../theme/metrics';
import { bevelOf, themedStyles } from '../../theme/usePalette';
import { navigationRef } from '../navigationRef';
import type { StackState } from '../route';
import { TabButton } from '../TabButton';
import { TABS, tabsOf } from '../tabs';
import { useTabBadges, type TabBadges } from '../useTabBadges';
import { sectionOf, type Section } from './sections';
import { showShortcutSheet } from './shortcuts';

const ICONS = { ...TABS, Admin: { icon: 'business-outline', activeIcon: 'business' } } as const;

/** The call screen lies over the first list, so it makes way in every section but its own. */
function arrangeCallFor(section: Section): void {
  const call = frontCall(phoneState());
  if (call && !isLive(call)) dispatch({ type: 'dismiss', id: call.id });
  setMinimised(section !== 'Calls');
}

function openSection(section: Section, { routes: [tabs] }: StackState): void {
  arrangeCallFor(section);
  if (section === 'Admin') return navigationRef.navigate('Admin', undefined, { pop: true });

  const params = tabs?.state?.routes.find(({ name }) => name === section)?.params;
  navigationRef.dispatch(
    CommonActions.navigate('Tabs', { screen: section, params }, { pop: true }),
  );
}

function RailContent({ state, badges }: { state: StackState; badges: TabBadges }): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { user, company } = useAccount();
  const sections: Section[] =
    user.role === 'admin' ? [...tabsOf(company), 'Admin'] : tabsOf(company);

  return (
    <ScrollView
      style={[styles.rail, { marginTop: top, marginBottom: bottom }]}
      contentContainerStyle={styles.content}
    >
      <View role="tablist" aria-label="Sections" style={styles.pill}>
        {sections.map((section) => (
          <TabButton
            key={section}
            label={section}
            icons={ICONS[section]}
            active={section === sectionOf(state)}
            badge={section === 'Admin' ? undefined : badges[section]}
            onPress={() => openSection(section, state)}
          />
        ))}
      </View>
      {HAS_SHORTCUTS && (
        <RoundButton
          icon="help"
          label="Keyboard shortcuts"
          onPress={() => showShortcutSheet('list')}
        />
      )}
    </ScrollView>
  );
}

const Rail = memo(RailContent);

export function SideRail({ state }: { state: StackState }): ReactNode {
  return <Rail state={state} badges={useTabBadges()} />;
}

const useStyles = themedStyles((palette) => ({
  rail: { width: WIDE.rail, flexGrow: 0, flexShrink: 0 },
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACE.gutter,
    paddingVertical: SPACE.gutter,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
  },
  pill: {
    ...bevelOf(palette),
    gap: SPACE.gutter,
    paddingVertical: SPACE.gutter,
    borderRadius: CORNER.sheet,
  },
}));
