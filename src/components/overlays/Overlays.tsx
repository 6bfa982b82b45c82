// ─── Overlay: what is drawn above the navigator ──────────────────────────────

import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { AccountContext } from '../../context/AccountContext';
import { useSessionStore } from '../../stores/sessionStore';
import { useToastStore } from '../../stores/toastStore';
import { usePalette } from '../../theme/usePalette';
import { CallLayer } from '../call/CallLayer';
import { FaxShareListener } from '../fax/FaxShareListener';
import { MeetingLayer } from '../meetings/MeetingLayer';
import { ToastLayer } from '../motion/whenLoaded';
import { PushListener } from '../push/PushListener';
import { QuestionLayer } from './QuestionLayer';

export function Overlays(): ReactNode {
  const account = useSessionStore((state) => state.account);
  const hasToast = useToastStore((state) => Boolean(state.toast ?? state.staying));
  return (
    <>
      <StatusBar style={usePalette().isDark ? 'light' : 'dark'} />
      {account?.extension && (
        <AccountContext value={account}>
          <PushListener />
          <FaxShareListener />
          <MeetingLayer />
          <CallLayer />
        </AccountContext>
      )}
      <QuestionLayer />
      {hasToast && <ToastLayer />}
    </>
  );
}
