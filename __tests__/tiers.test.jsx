/** @server {"env":{"BILLING":"local"}} */
import { screen } from '@testing-library/react-native';
import { DAY_MS } from '@tonight/rules/durations';

import { openApp, pick, press, server, type } from './support';
import { BillingService, createLocalBilling, memoryLedger } from '@/src/services/BillingService';
import { afterLapses } from '@/src/utils/lapses';

async function tryTier(label) {
  await press(`Try ${label}`);
  await press('Confirm test purchase');
}

test('a purchase that is cancelled, fails or has expired changes nothing, and each tier can be tried', async () => {
  const ana = await server.member();
  await openApp(ana, { path: '/subscription' });
  for (const [outcome, said] of Object.entries({
    cancelled: /was cancelled/,
    failed: /didn't go through/,
    expired: /has expired/,
  })) {
    BillingService.endNextAs(outcome);
    await tryTier('Gold');
    await screen.findByText(said);
  }
  expect((await ana.ok.get('/me')).tier).toBe('silver');

  for (const [label, maxRadiusKm] of Object.entries({ 'Platinum Black': 50, Gold: 15, Silver: 5 })) {
    await tryTier(label);
    await screen.findByText(`You're on ${label}.`);
    expect(await ana.ok.get('/me')).toMatchObject({ maxRadiusKm });
  }
});

test('in memory, a purchase is restored until it expires', async () => {
  let now = 0;
  const billing = createLocalBilling(memoryLedger(() => now));
  expect((await billing.getProducts()).map(({ tier }) => tier)).toEqual(['silver', 'gold', 'platinum']);
  expect(await billing.restore()).toMatchObject({ outcome: 'none' });
  await billing.purchase('gold');
  expect(await billing.restore()).toMatchObject({ outcome: 'restored', entitlement: { tier: 'gold' } });
  now += 30 * DAY_MS;
  expect(await billing.restore()).toMatchObject({ outcome: 'expired' });
  expect(await billing.getEntitlement()).toEqual({ tier: 'silver', expiresAt: null, expired: 'gold' });
});

test('a Gold member starts and ends Travel Mode, and offline its lapse is worked out on the phone', async () => {
  const ana = await server.member({ tier: 'gold' });
  await ana.goOn({ lat: 1, lon: 1 }, { radiusKm: 15 });
  await openApp(ana, { path: '/travel' });
  await type('Where to?', 'Tokyo');
  await press('Tokyo, Japan');
  await pick('Last day', new Date(2027, 5, 1));
  await press('Start Travel Mode');
  await screen.findByText('Visiting Tokyo');

  const me = await ana.ok.get('/me');
  expect(afterLapses(me, Date.parse(me.tierEndsAt) - 1)).toEqual(me);
  expect(afterLapses(me, Date.parse(me.tierEndsAt))).toMatchObject({
    maxRadiusKm: 5,
    trip: null,
    status: { active: false, radiusKm: 5 },
  });

  await press('End Travel Mode');
  await press('Yes, end it');
  await screen.findByText(/Set a city before you arrive/);
  expect((await ana.ok.get('/me')).trip).toBeNull();
});
