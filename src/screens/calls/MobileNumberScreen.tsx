// ─── Screen: the verified mobile that Carrier mode rings ─────────────────────

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { MobileCodeForm } from '../../components/calls/MobileCodeForm';
import { MobileNumberForm } from '../../components/calls/MobileNumberForm';
import { useParams } from '../../navigation/useParams';
import type { SentCode } from '../../services/calling/verifiedMobile';
import { changePreferences } from '../../services/session/preferences';
import { showDone } from '../../stores/toastStore';

export function MobileNumberScreen(): ReactNode {
  const navigation = useNavigation();
  const { modeAfter } = useParams<'MobileNumber'>();
  const [sent, setSent] = useState<SentCode | null>(null);
  const [isChanging, setIsChanging] = useState(false);

  function enterCode(code: SentCode): void {
    setSent(code);
    setIsChanging(false);
  }

  async function finish(): Promise<void> {
    if (modeAfter === 'carrier') await changePreferences({ callMode: modeAfter });
    showDone('Mobile number verified');
    navigation.goBack();
  }

  if (!sent || isChanging) return <MobileNumberForm earlier={sent} onSent={enterCode} />;
  return (
    <MobileCodeForm
      sent={sent}
      onSent={setSent}
      onChangeNumber={() => setIsChanging(true)}
      onVerified={finish}
    />
  );
}
