// ─── Wide layout: the keyboard shortcuts, and what each does ─────────────────

import { create } from 'zustand';

import { SCREENING_KEYS } from '#domain/model/call';
import { focusSearchBox } from '../../services/browser/keyboard';
import {
  canCommand,
  currentCall,
  isBeingScreened,
  isHeld,
  ringingCall,
} from '../../services/calling/machine/call';
import { dispatch, phoneState } from '../../services/calling/phone';
import { setMinimised } from '../../stores/callStore';
import { navigationRef } from '../navigationRef';
import type { StackState } from '../route';
import { sectionOf } from './sections';

interface Shortcut {
  label: string;
  /** One without Ctrl does nothing while the user is typing. */
  chords: string[];
  run(): void;
}

type ShortcutSheet = 'list' | 'directory' | null;

export const useShortcutSheet = create<{ sheet: ShortcutSheet }>(() => ({ sheet: null }));

export function showShortcutSheet(sheet: ShortcutSheet): void {
  useShortcutSheet.setState({ sheet });
}

function answer(): void {
  const ringing = ringingCall(phoneState());
  const call = currentCall(phoneState());
  if (ringing) dispatch({ type: 'answer', id: ringing.id });
  else if (call && isBeingScreened(call)) {
    dispatch({ type: 'press', id: call.id, keys: SCREENING_KEYS.accept });
  }
}

function decline(): void {
  const call = ringingCall(phoneState());
  if (call) dispatch({ type: 'hangUp', id: call.id });
}

function hangUp(): void {
  const call = currentCall(phoneState());
  if (call) dispatch({ type: 'hangUp', id: call.id });
}

function hold(): void {
  const call = currentCall(phoneState());
  if (call && canCommand(call)) dispatch({ type: 'hold', id: call.id, held: !isHeld(call) });
}

function mute(): void {
  const call = currentCall(phoneState());
  if (call?.mode !== 'voip') return;
  dispatch({ type: 'mute', id: call.id, muted: !call.muted });
  // The minimised card does not show whether the microphone is on.
  setMinimised(false);
}

function search(): void {
  if (focusSearchBox() || !navigationRef.isReady()) return;
  const section = sectionOf(navigationRef.getRootState() as StackState);
  if (section === 'Messages') navigationRef.navigate('ChatSearch');
  else showShortcutSheet('directory');
}

export const SHORTCUTS: Shortcut[] = [
  { label: 'Answer', chords: ['Ctrl+Shift+A'], run: answer },
  { label: 'Decline', chords: ['Ctrl+Shift+D'], run: decline },
  { label: 'Hang up', chords: ['Ctrl+Shift+X'], run: hangUp },
  { label: 'Hold or resume', chords: ['Ctrl+Shift+H'], run: hold },
  { label: 'Mute or unmute', chords: ['Ctrl+Shift+M'], run: mute },
  { label: 'Search', chords: ['/', 'Ctrl+Shift+F'], run: search },
  { label: 'Show these shortcuts', chords: ['?'], run: () => showShortcutSheet('list') },
];

export function runShortcut(chord: string): boolean {
  const shortcut = SHORTCUTS.find(({ chords }) => chords.includes(chord));
  shortcut?.run();
  return shortcut !== undefined;
}
