// ─── Call: what went wrong, and what to do about it ──────────────────────────

import { openSettings } from 'expo-linking';
import { useCallback, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { CALL_BACK_UNANSWERED, CALL_CUT_OFF } from '#domain/model/call';
import type { CallMode } from '#domain/model/user';
import { isTestCall } from '#domain/testCall';
import { useBackButton } from '../../hooks/overlays/useBackButton';
import type { Call, Ending, TakeOver } from '../../services/calling/machine/call';
import { dispatch } from '../../services/calling/phone';
import { placeCall } from '../../services/calling/placeCall';
import { afterPause } from '../../utils/postDial';
import { Button } from '../ui/Button';
import { Pane } from '../ui/Pane';
import { Stack } from '../ui/Stack';
import { Words } from '../ui/Words';

interface Explanation {
  title: string;
  advice: string;
  redialLabel?: string;
  /** The data connection was at fault, so the mobile network may do better. */
  suggestsCarrier?: boolean;
}

const IS_BROWSER = Platform.OS === 'web';

const FAILED: Explanation = {
  title: 'Call not connected',
  advice: 'Check the number and try again.',
};

const EXPLANATIONS: Partial<Record<Ending, Explanation>> = {
  busy: { title: 'Line busy', advice: 'They’re on another call. Try again in a moment.' },
  noAnswer: { title: 'No answer', advice: 'Nobody picked up. Try again later.' },
  leftOnHold: {
    title: 'They hung up',
    advice: 'They left the call while it was on hold.',
    redialLabel: 'Call back',
  },
  cutOff: {
    title: CALL_CUT_OFF,
    advice: 'A fault on the line ended the call.',
    redialLabel: 'Call back',
  },
  microphoneDenied: {
    title: 'Microphone blocked',
    advice: `Calls need the microphone. Allow it in your ${IS_BROWSER ? 'browser’s site' : 'phone’s'} settings, then try again.`,
  },
  microphoneMissing: {
    title: 'No microphone',
    advice: 'Connect one, or close the app that is using it, then try again.',
  },
  noLine: {
    title: 'Can’t reach the phone system',
    advice: 'Check your data connection, or call over the mobile network.',
    suggestsCarrier: true,
  },
  lost: {
    title: 'Call dropped',
    advice: 'The sound stopped getting through. Call again, or use the mobile network.',
    suggestsCarrier: true,
  },
};

const GONE: Explanation = {
  title: 'Couldn’t take the call',
  advice: 'Somebody else has it, or the caller has hung up.',
};

const NOT_TAKEN_OVER: Record<TakeOver['from'], Explanation> = {
  desk: { title: 'Couldn’t switch the call', advice: 'It carries on at your desk phone.' },
  park: GONE,
  teammate: GONE,
};

function explain({ ending, server, takeOver, connectedAt }: Call): Explanation {
  const known = ending && EXPLANATIONS[ending];
  if (known) return known;
  if (takeOver && connectedAt === null) return NOT_TAKEN_OVER[takeOver.from];
  if (server?.notice === CALL_BACK_UNANSWERED) {
    return {
      title: server.notice,
      advice: 'Check that your mobile has signal, and answer when it rings.',
    };
  }
  return { ...FAILED, advice: server?.notice ?? FAILED.advice };
}

export function CallFailure({ call }: { call: Call }): ReactNode {
  const { id, number, postDial, mode, ending } = call;
  const { title, advice, redialLabel = 'Try again', suggestsCarrier } = explain(call);
  const needsSettings = ending === 'microphoneDenied' && !IS_BROWSER;
  const isStillElsewhere = call.takeOver !== null && call.connectedAt === null;
  const canRedial = number !== '' && !isStillElsewhere && !isTestCall(call.switchCallId);
  const dismiss = useCallback(() => dispatch({ type: 'dismiss', id }), [id]);
  useBackButton(dismiss);

  function redial(by: CallMode): void {
    dismiss();
    void placeCall(number + afterPause(postDial), by);
  }

  return (
    <Pane>
      <Stack gap="xs" role="alert">
        <Words kind="heading" centred>
          {title}
        </Words>
        <Words tone="quiet" centred>
          {advice}
        </Words>
      </Stack>
      {needsSettings && <Button icon="settings" label="Open settings" onPress={openSettings} />}
      {canRedial && <Button icon="call" label={redialLabel} onPress={() => redial(mode)} />}
      {canRedial && suggestsCarrier && (
        <Button
          look="glass"
          icon="cellular"
          label="Call by Carrier"
          onPress={() => redial('carrier')}
        />
      )}
      <Button look="glass" label="Close" onPress={dismiss} />
    </Pane>
  );
}
