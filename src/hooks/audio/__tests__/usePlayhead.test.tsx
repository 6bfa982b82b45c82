// ─── Test: a clip stops with the list that plays it ──────────────────────────

import { renderHook } from '@testing-library/react-native';

import { PaneContext } from '../../../context/PaneContext';
import { stopClip } from '../../../services/audio/playback';
import { usePlayhead } from '../usePlayhead';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => false }));
jest.mock('../../../services/audio/playback', () => ({ stopClip: jest.fn() }));

test('even though the screen beside the list has the focus', () => {
  const wrapper = ({ children }) => <PaneContext value={{}}>{children}</PaneContext>;
  const { unmount } = renderHook(() => usePlayhead('music'), { wrapper });
  expect(stopClip).not.toHaveBeenCalled();

  unmount();
  expect(stopClip).toHaveBeenCalledWith('music');
});
