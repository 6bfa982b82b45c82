// ─── Phone tests: reading and touching the screen ────────────────────────────

import type * as TestingLibrary from '@testing-library/react-native/pure';

import { device, outside } from './native/device';

const SCREEN = { x: 0, y: 0, width: 390, height: 844 };
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

/** Each launch has its own React, and so its own copy of the library. */
export const library = (): typeof TestingLibrary => require('@testing-library/react-native/pure');

const measured = new WeakSet<object>();

/** The native views on screen whose type has this in its name. */
export const views = (name = '') =>
  library().screen.UNSAFE_root.findAll(
    ({ type }) => typeof type === 'string' && type.includes(name),
  );

/** Nothing is laid out here, so each new view is told that it fills the screen. */
function reportSizes() {
  for (const view of views().filter((each) => !measured.has(each))) {
    measured.add(view);
    view.props.onLayout?.({ nativeEvent: { layout: SCREEN }, persist() {} });
    view.props.onInsetsChange?.({ nativeEvent: { frame: SCREEN, insets: INSETS } });
  }
}

/** By label or by text. What a screen reader would skip is left out. */
export function allShown(name: string | RegExp) {
  const { screen } = library();
  reportSizes();
  return [...screen.queryAllByText(name), ...screen.queryAllByLabelText(name)];
}

/** Waits until `check` stops throwing. */
export async function until(check: () => unknown) {
  async function passes() {
    try {
      if (device.hasWindow) reportSizes();
      await check();
      return true;
    } catch {
      return device.faults.length > 0;
    }
  }
  await outside.eventually(passes).catch(() => undefined);
  expect(device.faults).toEqual([]);
  await check();
}

export async function see(name: string | RegExp) {
  await until(() => {
    if (allShown(name).length > 0) return;
    const words = views('Text').flatMap(({ children }) =>
      children.filter((child) => typeof child === 'string'),
    );
    throw new Error(`“${name}” is not among: ${words.join(' | ')}`);
  });
  return allShown(name).at(-1)!;
}

export async function press(name: string | RegExp) {
  await library().fireEventAsync.press(await see(name), { nativeEvent: {} });
}

export async function type(label: string, text: string) {
  await library().fireEventAsync.changeText(await see(label), text);
}
