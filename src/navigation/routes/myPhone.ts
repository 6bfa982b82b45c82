// ─── Routes: My phone ────────────────────────────────────────────────────────

import { AnsweringRulesScreen } from '../../screens/myPhone/AnsweringRulesScreen';
import { BlockedNumbersScreen } from '../../screens/myPhone/BlockedNumbersScreen';
import { DeskPhoneScreen } from '../../screens/myPhone/DeskPhoneScreen';
import { MyPhoneScreen } from '../../screens/myPhone/MyPhoneScreen';
import { OnCallScreen } from '../../screens/myPhone/OnCallScreen';
import { RuleEditorScreen } from '../../screens/myPhone/RuleEditorScreen';
import { QuietHoursScreen } from '../../screens/push/QuietHoursScreen';
import { route } from '../route';

export const myPhoneRoutes = {
  MyPhone: route('my-phone', () => MyPhoneScreen),
  AnsweringRules: route<{ extensionId: string }>('rules/:extensionId', () => AnsweringRulesScreen),
  RuleEditor: route<{ extensionId: string; ruleId?: string; applies?: 'otherwise' }>(
    'rules/:extensionId/edit',
    () => RuleEditorScreen,
  ),
  OnCall: route('my-phone/on-call', () => OnCallScreen),
  BlockedNumbers: route('my-phone/blocked', () => BlockedNumbersScreen),
  QuietHours: route('my-phone/quiet-hours', () => QuietHoursScreen),
  DeskPhone: route('my-phone/desk', () => DeskPhoneScreen),
};
