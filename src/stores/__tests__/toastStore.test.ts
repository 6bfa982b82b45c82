// ─── Test: which toast replaces which ────────────────────────────────────────

import { dismissToast, showDone, showToast, useToastStore } from '../toastStore';

test('later toasts come and go without taking Undo away', () => {
  showToast({ icon: 'trash', title: 'Fax deleted', stays: true });
  showDone('First');
  showDone('Second');
  expect(useToastStore.getState().toast.title).toBe('Second');

  dismissToast(useToastStore.getState().toast);
  expect(useToastStore.getState()).toMatchObject({
    staying: { title: 'Fax deleted' },
    toast: null,
  });
});
