// ─── Overlay: what is drawn above the navigator ──────────────────────────────

import { StatusBar } from 'expo-status-bar';
import { Suspense, type ReactNode } from 'react';

import { AccountContext } from '../../context/AccountContext';
import { useSessionStore } from '../../stores/sessionStore';
import { useToastStore } from '../../stores/toastStore';
import { usePalette } from '../../theme/usePalette';
import { onDemand } from '../../utils/onDemand';
import { CallLayer } from '../call/CallLayer';
import { FaxShareListener } from '../fax/FaxShareListener';
import { MeetingLayer } from '../meetings/MeetingLayer';
import { PushListener } from '../push/PushListener';
import { QuestionLayer } from './QuestionLayer';

const ToastLayer = onDemand(() => import('./ToastLayer'));

export function Overlays(): ReactNode {
  const account = useSessionStore((state) => state.account);
  const hasToast = useToastStore((state) => state.toast !== null);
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
      <Suspense>{hasToast && <ToastLayer />}</Suspense>
    </>
  );
}
