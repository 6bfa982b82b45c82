// ─── Test: the destination policy and its caps ───────────────────────────────

import { destinationRefusal, spend, usageAfter, type Usage } from '../destinationPolicy';
import { newCompany, type DestinationPolicy } from '../model/company';

function companyWith(policy: Partial<DestinationPolicy> = {}, country = 'GB') {
  const company = newCompany({ id: 'co', name: 'Alder', country, timeZone: 'Europe/London' });
  return { ...company, destinationPolicy: { ...company.destinationPolicy, ...policy } };
}

test.each(['+442079460900', '+447700900123', '+448081570200', '+443069990300'])(
  'a British company may call %s',
  (e164) => expect(destinationRefusal(companyWith(), e164)).toBeUndefined(),
);

test.each<[string, string, string, Partial<DestinationPolicy>]>([
  ['GB', '+449098790000', 'Premium-rate numbers', { allowPremiumRate: true }],
  ['GB', '+447010000000', 'Personal numbers', { allowPersonalNumbers: true }],
  ['GB', '+447640123456', 'Personal numbers', { allowPersonalNumbers: true }],
  ['GB', '+12025550123', 'Allowed countries', { allowedCountries: ['US'] }],
  ['GB', '+447624123456', 'Allowed countries', { allowedCountries: ['IM'] }],
  ['US', '+18765550123', 'Allowed countries', { allowedCountries: ['JM'] }],
  ['US', '+19005550123', 'Premium-rate numbers', { allowPremiumRate: true }],
])('from %s, %s is barred until “%s” is changed', (country, e164, setting, change) => {
  expect(destinationRefusal(companyWith({}, country), e164)?.message).toContain(setting);
  expect(destinationRefusal(companyWith(change, country), e164)).toBeUndefined();
});

test('a satellite number belongs to no country that could be allowed', () => {
  expect(destinationRefusal(companyWith(), '+881612345678')?.message).toContain('satellite');
});

test('the daily allowance returns at the company’s own midnight', () => {
  const company = companyWith({ maxDailyUses: 2 });
  const spent: Usage = { date: '2026-07-06', uses: 2, openCallIds: [] };
  expect(spend(company, spent, Date.parse('2026-07-06T22:59Z'))).toMatchObject({
    message: expect.stringContaining('Daily use'),
  });
  expect(spend(company, spent, Date.parse('2026-07-06T23:00Z'))).toMatchObject({ uses: 1 });
});

test('the cap on calls at once stops a new call, but not a second leg or a fax', () => {
  const company = companyWith({ maxSimultaneousCalls: 1 });
  const busy = spend(company, undefined, 0, 'one') as Usage;
  expect(spend(company, busy, 0, 'two')).toMatchObject({
    message: expect.stringContaining('Simultaneous calls'),
  });
  expect(spend(company, busy, 0, 'one')).toMatchObject({ uses: 2, openCallIds: ['one'] });
  expect(spend(company, busy, 0)).toMatchObject({ uses: 2, openCallIds: ['one'] });
});

test('a policy saved before there were ceilings is held to them', () => {
  const company = companyWith({ maxDailyUses: 100_000 });
  const spent: Usage = { date: '1970-01-01', uses: 2000, openCallIds: [] };
  expect(spend(company, spent, 0)).toMatchObject({
    message: expect.stringContaining('Your phone service can raise it'),
  });
  const trusted = { ...company, ceilings: { maxDailyUses: 3000 } };
  expect(spend(trusted, spent, 0)).toMatchObject({ uses: 2001 });
});

test('premium-rate calls run out for the whole company, and ordinary ones carry on', async () => {
  const company = companyWith({ allowPremiumRate: true, allowPersonalNumbers: true });
  const stored = new Map<string, Usage>();
  async function call(payerId: string, e164: string) {
    const changed = await usageAfter(company, { payerId, e164, at: 0 }, async (id) =>
      stored.get(id),
    );
    for (const [id, usage] of changed) stored.set(id, usage);
  }

  for (let person = 0; person < 50; person++) await call(`person-${person}`, '+449098790000');
  await expect(call('another', '+449098790000')).rejects.toThrow('The limit is 50 calls a day');
  await expect(call('another', '+447010000000')).rejects.toThrow('The limit is 50 calls a day');
  await call('another', '+442079460900');
  expect(stored.get('another')).toMatchObject({ uses: 1 });
});
