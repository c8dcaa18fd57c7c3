import { LISBON, button, expect, setLocationPermission, snap, test } from './support/index.js';
import { enterBirthDate, reachCityStep, signInWithCode } from './support/signUp.js';
import { nightSwitch, radiusSlider } from './support/tonight.js';
import { buildDemo } from '../server/demo/build.js';

test.use({ serverOptions: { build: buildDemo } });

test('in the demo, one person gets from Welcome to a match 50 km wide', async ({ open }) => {
  const page = await open(null, { at: LISBON });
  const shownCode = async () => (await page.getByText(/Your code is/).innerText()).match(/\d{6}/)[0];
  await signInWithCode(page, 'visitor@example.com', shownCode);
  await enterBirthDate(page, '1995-03-04');
  await button(page, "Yes, I'm 31").click();
  await reachCityStep(page);
  await expect(page.getByLabel('City', { exact: true })).toHaveValue('Lisbon');
  await page.getByRole('checkbox', { name: 'Both' }).click();
  await snap(page, 'demo-city');
  await button(page, 'Finish').click();

  await expect(nightSwitch(page)).toBeVisible();
  await snap(page, 'demo-off');
  await nightSwitch(page).click();
  await page.getByRole('button', { name: 'Try Platinum Black 50 km' }).click();
  await expect(page.getByText('50 km · Platinum Black')).toBeVisible();
  await radiusSlider(page).press('End');
  await expect(page.getByText('Within 50 km')).toBeVisible();
  await expect(page.getByText(/^\d{3} people out$/)).toBeVisible();
  await expect(page.getByText('Pinged you').first()).toBeVisible();
  await radiusSlider(page).blur();
  await expect(page.getByText(/pinged you\.$/)).toBeHidden();
  await snap(page, 'demo-on');

  await page
    .getByRole('button', { name: /^\S+, \d\d, 0\.5/ })
    .first()
    .click();
  await snap(page, 'demo-profile');
  await page.getByRole('button', { name: /^Ping/ }).click();
  await expect(page.getByRole('dialog').getByText(/match/i).first()).toBeVisible();
  await snap(page, 'demo-match');
});

test('in the demo, a picked city stands in for a position', async ({ server, open }) => {
  const page = await open(await server.member());
  await setLocationPermission(page, 'denied');
  await page.reload();
  await button(page, 'Demo: pick a city instead').click();
  await page.getByLabel('Try the demo in').fill('Porto');
  await page.getByRole('group', { name: 'Suggestions' }).getByRole('button').first().click();
  await nightSwitch(page).click();
  await expect(page.getByText(/^\d+ people out$/)).toBeVisible();
});
