// ─── Admin: a phone number in the list ───────────────────────────────────────

import type { ReactNode } from 'react';

import { NUMBER_TYPE_NAMES, routeText } from '#domain/admin/routeText';
import { destinationOf, type PhoneNumber } from '#domain/model/phoneNumber';
import { displayNumber } from '#domain/phoneDisplay';
import { useDestination } from '../../../hooks/admin/usePlaces';
import { LinkRow } from '../../ui/LinkRow';
import { ROUTE_CHOICES } from './routeChoices';

export function NumberRow({
  number,
  onPress,
}: {
  number: PhoneNumber;
  onPress(): void;
}): ReactNode {
  const { e164, country, label, type, route } = number;
  const target = useDestination(destinationOf(number));
  return (
    <LinkRow
      icon={ROUTE_CHOICES[route].icon}
      title={displayNumber(e164, country)}
      detail={`${label || NUMBER_TYPE_NAMES[type]} · ${routeText(route, target)}`}
      opens={number.id}
      onPress={onPress}
    />
  );
}
