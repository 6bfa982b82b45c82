// ─── Component: call back, forward, mark and delete ──────────────────────────

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Voicemail } from '#domain/model/voicemail';
import { useAccount } from '../../context/AccountContext';
import { placeCall } from '../../services/calling/placeCall';
import { deleteVoicemail, forwardVoicemail, markVoicemail } from '../../services/voicemail/actions';
import { showFailure } from '../../stores/toastStore';
import { DirectorySheet } from '../directory/DirectorySheet';
import { RoundButton, type RoundButtonProps } from '../ui/RoundButton';

function Action(button: RoundButtonProps): ReactNode {
  return <RoundButton {...button} captioned size={56} style={styles.action} />;
}

export function VoicemailActions({ voicemail }: { voicemail: Voicemail }): ReactNode {
  const { id, fromE164, read } = voicemail;
  const navigation = useNavigation();
  const { user } = useAccount();
  const [forwarding, setForwarding] = useState(false);

  function remove(): void {
    navigation.goBack();
    deleteVoicemail(voicemail).catch(showFailure);
  }

  return (
    <View style={styles.bar}>
      {fromE164 !== '' && (
        <Action fill="success" icon="call" label="Call back" onPress={() => placeCall(fromE164)} />
      )}
      <Action icon="arrow-redo-outline" label="Forward" onPress={() => setForwarding(true)} />
      <Action
        icon={read ? 'mail-unread-outline' : 'mail-open-outline'}
        label={read ? 'Mark unread' : 'Mark read'}
        onPress={() => markVoicemail(voicemail, { read: !read }).catch(showFailure)}
      />
      <Action
        icon="trash-outline"
        tone="danger"
        label="Delete"
        disabled={voicemail.deleted}
        onPress={remove}
      />
      <DirectorySheet
        open={forwarding}
        title="Forward to"
        isOffered={(extension) => extension.id !== user.extensionId}
        onPick={(extension) => forwardVoicemail(id, extension).catch(showFailure)}
        onClose={() => setForwarding(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'flex-start' },
  action: { flex: 1 },
});
