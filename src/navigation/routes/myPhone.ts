// ─── Routes: My phone ────────────────────────────────────────────────────────

import { onDemand } from '../../utils/onDemand';
import type { Routes } from '../route';

export type MyPhoneParams = {
  MyPhone: undefined;
  AnsweringRules: { extensionId: string };
  RuleEditor: { extensionId: string; ruleId?: string };
  BlockedNumbers: undefined;
  DeskPhone: undefined;
};

export const myPhoneRoutes: Routes<MyPhoneParams> = {
  MyPhone: {
    path: 'my-phone',
    screen: onDemand(() => import('../../screens/myPhone/MyPhoneScreen')),
  },
  AnsweringRules: {
    path: 'rules/:extensionId',
    screen: onDemand(() => import('../../screens/myPhone/AnsweringRulesScreen')),
  },
  RuleEditor: {
    path: 'rules/:extensionId/edit',
    screen: onDemand(() => import('../../screens/myPhone/RuleEditorScreen')),
  },
  BlockedNumbers: {
    path: 'my-phone/blocked',
    screen: onDemand(() => import('../../screens/myPhone/BlockedNumbersScreen')),
  },
  DeskPhone: {
    path: 'my-phone/desk',
    screen: onDemand(() => import('../../screens/myPhone/DeskPhoneScreen')),
  },
};
