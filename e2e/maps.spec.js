import { createServer } from 'node:http';

import { LISBON, checkScreen, expect, plainPhoto, test as base } from './support/index.js';
import { hostPlan } from '../server/test/support/plans.js';

const test = base.extend({
  /** Answers every address with a plain tile, and lists what it was asked for. */
  // eslint-disable-next-line no-empty-pattern
  tiles: async ({}, use) => {
    const [asked, tile] = [[], await plainPhoto(512, 512)];
    const http = createServer(({ url }, response) => {
      asked.push(url);
      response.end(tile);
    });
    await new Promise((resolve) => http.listen(0, '127.0.0.1', resolve));
    await use({ asked, url: `http://127.0.0.1:${http.address().port}` });
    http.close();
  },
  serverOptions: ({ tiles }, use) => use({ env: { MAPBOX_TOKEN: 'pk.test', MAPBOX_URL: tiles.url } }),
});

test("the map draws Mapbox's tiles with their credits and logo, and a tap moves the pin", async ({
  server,
  open,
  tiles,
}) => {
  const host = await server.member();
  const { path } = await hostPlan(server, host, LISBON);
  const page = await open(host, { path });
  await expect(page.locator('.leaflet-tile-loaded').first()).toBeVisible();
  expect(tiles.asked).toContain('/styles/v1/mapbox/streets-v12/tiles/256/14/7776/6278@2x?access_token=pk.test');
  for (const name of ['© Mapbox', '© OpenStreetMap']) await expect(page.getByRole('link', { name })).toBeVisible();
  const logo = page.getByRole('link', { name: 'Mapbox', exact: true });
  await expect(logo.locator('img')).toHaveJSProperty('naturalWidth', 264);
  await logo.click({ trial: true });
  await checkScreen(page, 'plan-map');

  await page.getByRole('button', { name: 'Edit plan' }).click();
  await page.getByRole('group', { name: 'Map with a pin at the meeting place' }).click({ position: { x: 260, y: 30 } });
  await checkScreen(page, 'plan-editor-map');
  await page.getByRole('button', { name: 'Save changes' }).click();
  await expect.poll(async () => (await host.ok.get(path)).lat).toBeGreaterThan(LISBON.lat + 0.003);
  expect((await host.ok.get(path)).lon).toBeGreaterThan(LISBON.lon + 0.003);
});
