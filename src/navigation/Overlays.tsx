// ─── Navigation: what is drawn above the navigator ───────────────────────────

import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { CallLayer } from '../components/call/CallLayer';
import { FormerTeamSweeper } from '../components/chat/FormerTeamSweeper';
import { FaxShareListener } from '../components/fax/FaxShareListener';
import { NoteLayer } from '../components/history/NoteLayer';
import { QuestionLayer } from '../components/overlays/QuestionLayer';
import { ToastLayer } from '../components/overlays/ToastLayer';
import { Guarded } from '../components/page/Guarded';
import { PushListener } from '../components/push/PushListener';
import { TapShield } from '../components/ui/TapShield';
import { AccountContext } from '../context/AccountContext';
import { useMeetingStore } from '../stores/meetingStore';
import { useSessionStore } from '../stores/sessionStore';
import { useIsWide } from '../theme/useIsWide';
import { usePalette } from '../theme/usePalette';
import { fixedScreen } from './fixedScreen';

const MeetingRoom = fixedScreen('MeetingRoom');
const WideOverlays = fixedScreen('WideOverlays');

function WideLayer(): ReactNode {
  return <Guarded>{useIsWide() && <WideOverlays />}</Guarded>;
}

function MeetingLayer(): ReactNode {
  const visit = useMeetingStore((state) => state.visit);
  return <Guarded>{visit && <MeetingRoom key={visit.id} visit={visit} />}</Guarded>;
}

export function Overlays(): ReactNode {
  const account = useSessionStore((state) => state.account);
  return (
    <>
      <StatusBar style={usePalette().isDark ? 'light' : 'dark'} />
      {account?.extension && (
        <AccountContext value={account}>
          <PushListener />
          <FaxShareListener />
          <FormerTeamSweeper />
          <MeetingLayer />
          <CallLayer />
          <WideLayer />
        </AccountContext>
      )}
      {account && (
        <AccountContext value={account}>
          <NoteLayer />
        </AccountContext>
      )}
      <QuestionLayer />
      <ToastLayer />
      <TapShield />
    </>
  );
}
