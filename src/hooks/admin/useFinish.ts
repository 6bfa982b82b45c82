// ─── Hook: says that an editor's work is done, and leaves it ─────────────────

import { useNavigation } from '@react-navigation/native';

import { showToast, type Toast } from '../../stores/toastStore';

export function useFinish(): (toast: Toast | null) => void {
  const navigation = useNavigation();
  return (toast) => {
    if (toast) showToast(toast);
    // The admin may have gone elsewhere while the server was at work.
    if (navigation.isFocused()) navigation.goBack();
  };
}
