// ─── Hook: asks before typed work is left behind ─────────────────────────────

import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { askUser } from '../../stores/questionStore';

export function useLeaveGuard(unsaved: boolean, isSaving?: () => boolean): void {
  const navigation = useNavigation();
  usePreventRemove(unsaved, async ({ data }) => {
    if (isSaving?.()) return navigation.dispatch(data.action);
    const discard = await askUser({
      title: 'Discard your changes?',
      detail: 'They haven’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
    });
    if (discard) navigation.dispatch(data.action);
  });
}
