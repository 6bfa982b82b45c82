// ─── Domain: each country's short numbers for public services ────────────────

export interface PublicService {
  name: string;
  /** It reaches the emergency services, so it is placed as an emergency call. */
  isEmergency?: true;
}

type Services = Record<string, PublicService>;

const EUROPE =
  'AT BE BG CY CZ DE DK EE ES FI FR GB GR HR HU IE IS IT LT LU LV MT NL NO PL PT RO SE SI SK';

const ACROSS_EUROPE: Services = {
  116000: { name: 'Missing children helpline' },
  116006: { name: 'Victim support' },
  116016: { name: 'Helpline for women' },
  116111: { name: 'Child helpline' },
  116117: { name: 'Doctor on call' },
  116123: { name: 'Emotional support helpline' },
};

const NORTH_AMERICA: Services = {
  211: { name: 'Community services' },
  311: { name: 'City services' },
  511: { name: 'Travel information' },
  711: { name: 'Relay service' },
  988: { name: 'Crisis lifeline' },
};

/** Premium-rate ones, such as directory enquiries, are left out: no destination policy covers them. */
const BY_COUNTRY: Record<string, Services> = {
  CA: { ...NORTH_AMERICA, 811: { name: 'Health advice' } },
  DE: { 115: { name: 'Public authorities' } },
  FR: {
    115: { name: 'Emergency shelter' },
    119: { name: 'Child protection' },
    3114: { name: 'Suicide prevention' },
  },
  GB: {
    101: { name: 'Police non-emergency' },
    105: { name: 'Power cuts' },
    111: { name: 'NHS 111' },
    159: { name: 'Bank fraud line' },
    18000: { name: 'Emergency text relay', isEmergency: true },
  },
  NL: { 113: { name: 'Suicide prevention' } },
  NZ: { 105: { name: 'Police non-emergency' }, 1737: { name: 'Counselling helpline' } },
  SE: { 1177: { name: 'Health advice' }, 11414: { name: 'Police non-emergency' } },
  US: { ...NORTH_AMERICA, 811: { name: 'Call before you dig' } },
};

export function publicServiceAt(number: string, country: string): PublicService | undefined {
  const services = {
    ...(EUROPE.split(' ').includes(country) && ACROSS_EUROPE),
    ...BY_COUNTRY[country],
  };
  return /^\d+$/.test(number) ? services[number] : undefined;
}
