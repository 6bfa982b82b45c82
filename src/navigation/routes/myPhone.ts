// ─── Routes: My phone ────────────────────────────────────────────────────────

import { later } from '../../later/later';
import type { Routes } from '../route';

export type MyPhoneParams = {
  MyPhone: undefined;
  AnsweringRules: { extensionId: string };
  RuleEditor: { extensionId: string; ruleId?: string; applies?: 'otherwise' };
  BlockedNumbers: undefined;
  DeskPhone: undefined;
};

export const myPhoneRoutes: Routes<MyPhoneParams> = {
  MyPhone: {
    path: 'my-phone',
    screen: later('MyPhoneScreen'),
  },
  AnsweringRules: {
    path: 'rules/:extensionId',
    screen: later('AnsweringRulesScreen'),
  },
  RuleEditor: {
    path: 'rules/:extensionId/edit',
    screen: later('RuleEditorScreen'),
  },
  BlockedNumbers: {
    path: 'my-phone/blocked',
    screen: later('BlockedNumbersScreen'),
  },
  DeskPhone: {
    path: 'my-phone/desk',
    screen: later('DeskPhoneScreen'),
  },
};
