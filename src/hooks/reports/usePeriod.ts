// ─── Hook: the period that a report shows, kept in its link ──────────────────

import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { localTimeOf } from '#domain/localTime';
import {
  periodAfter,
  periodAround,
  periodWithKey,
  type Period,
  type Span,
} from '#domain/reports/periods';
import { useAccount } from '../../context/AccountContext';

export interface PeriodChoice {
  period: Period;
  /** On the company's calendar, wherever the reader is. */
  today: string;
  step(count: number): void;
  chooseSpan(span: Span): void;
}

export function usePeriod(key: string | undefined, usualSpan: Span = 'week'): PeriodChoice {
  const { timeZone } = useAccount().company;
  const { dispatch } = useNavigation();
  const [now, setNow] = useState(Date.now);
  const today = localTimeOf(now, timeZone).date;
  const period = periodWithKey(key ?? '') ?? periodAround(today, usualSpan);

  function choose(chosen: Period): void {
    setNow(Date.now());
    dispatch(CommonActions.setParams({ period: chosen.key }));
  }

  return {
    period,
    today,
    step: (count) => choose(periodAfter(period, count)),
    chooseSpan: (span) => choose(periodAround(period.to < today ? period.to : today, span)),
  };
}
