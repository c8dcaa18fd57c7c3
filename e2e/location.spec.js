import { LISBON, button, checkScreen, expect, moveTo, setLocationPermission, test } from './support/index.js';
import { reachCityStep } from './support/signUp.js';

const cityField = (page) => page.getByLabel('City', { exact: true });

async function openCityStep({ server, open }, options) {
  const member = await server.member({ step: 'profile' });
  const page = await open(member, options);
  await reachCityStep(page);
  return { member, page };
}

test('location is explained before the browser asks, and then fills the city', async ({ server, open }) => {
  const { page } = await openCityStep({ server, open });
  await button(page, 'Use my location').click();
  await expect(page.getByRole('dialog', { name: 'Use your location?' })).toBeVisible();
  await checkScreen(page, 'location-explainer');

  await moveTo(page, LISBON);
  const sent = page.waitForRequest('**/cities/locate');
  await button(page, 'Share location').click();
  await expect(cityField(page)).toHaveValue('Lisbon');
  expect((await sent).postDataJSON()).not.toEqual(LISBON);
});

test('with location denied, a city can be typed and setup finished', async ({ server, open }) => {
  const { page, member } = await openCityStep({ server, open });
  await setLocationPermission(page, 'denied');
  await expect(page.getByText('Location is off for Tonight')).toBeVisible();
  await checkScreen(page, 'location-denied');

  for (const [typed, first] of [
    ['Sao Paulo', /^São Paulo/],
    ['zurich', /^Z[uü]rich/],
    ['München', /^(Munich|München)/],
  ]) {
    await cityField(page).fill(typed);
    await expect(page.getByRole('group', { name: 'Suggestions' }).getByRole('button').first()).toHaveAccessibleName(
      first,
    );
  }
  await checkScreen(page, 'city-suggestions');

  await cityField(page).fill('Qxzzyville');
  await expect(page.getByText('It will be saved as you typed it.')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Friends' }).click();
  await button(page, 'Finish').click();
  await expect(page.getByRole('tab', { name: 'Tonight' })).toBeVisible();
  expect((await member.ok.get('/me')).profile).toMatchObject({ city: 'Qxzzyville', cityId: null });
});

test('location allowed later clears the prompt and fills the empty city', async ({ server, open }) => {
  const { page } = await openCityStep({ server, open });
  await setLocationPermission(page, 'denied');
  await expect(page.getByText('Location is off for Tonight')).toBeVisible();

  await moveTo(page, LISBON);
  await expect(cityField(page)).toHaveValue('Lisbon');
  await expect(page.getByText('Location is off for Tonight')).toHaveCount(0);
});

test('at the edge of Kiel, Kiel is the answer or one tap away', async ({ server, open }) => {
  const { page } = await openCityStep({ server, open }, { at: { lat: 54.31589, lon: 10.06926 } });
  await expect(cityField(page)).not.toHaveValue('');
  if ((await cityField(page).inputValue()) !== 'Kiel') await button(page, 'Kiel').click();
  await expect(cityField(page)).toHaveValue('Kiel');
});

test('a slow look-up never replaces a typed city', async ({ server, open }) => {
  const page = await open(await server.member({ step: 'profile' }), { at: LISBON });
  const held = new Promise((hold) => page.route('**/cities/locate', hold));
  await reachCityStep(page);
  const lookUp = await held;
  await cityField(page).fill('Porto');
  await lookUp.continue();
  await expect(button(page, 'Use my location')).toBeEnabled();
  await expect(cityField(page)).toHaveValue('Porto');
});
