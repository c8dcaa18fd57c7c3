import sharp from 'sharp';

import { LISBON, button, checkScreen, expect, plainPhoto, test } from './support/index.js';
import { addPhotos, enterBirthDate, signInByEmail } from './support/signUp.js';

const tonightTab = (page) => page.getByRole('tab', { name: 'Tonight' });

test('Acceptance check 1: a birth date giving age 17 blocks sign-up with the 18+ message', async ({ server, open }) => {
  const page = await open();
  await signInByEmail(page, server, 'young@example.com');
  await enterBirthDate(page, '2009-06-01');
  await button(page, "Yes, I'm 17").click();
  await expect(page.getByRole('heading', { name: 'You must be 18+' })).toBeVisible();
  await checkScreen(page, 'underage');

  // Starting again gives no second go at the date.
  await page.reload();
  await signInByEmail(page, server, 'young@example.com');
  await expect(page.getByRole('heading', { name: 'You must be 18+' })).toBeVisible();
  await expect(page.getByLabel('Date of birth')).toHaveCount(0);
});

test('a newcomer gets from Welcome to Tonight, with the city filled in', async ({ server, open }) => {
  const page = await open(null, { at: LISBON });
  await expect(button(page, 'Send me a code')).toBeVisible();
  await checkScreen(page, 'welcome');
  await signInByEmail(page, server, ' Ana@Example.com');

  await button(page, 'Continue').click();
  await expect(page.getByText('Choose your date of birth.')).toBeVisible();
  await expect(page.getByText('Accept the terms to continue.')).toBeVisible();
  await checkScreen(page, 'age');
  await enterBirthDate(page, '1965-06-15');
  await checkScreen(page, 'age-confirm');
  await button(page, "Yes, I'm 61").click();

  await page.getByLabel('Name', { exact: true }).fill('Ana Sofia');
  await page.getByLabel('Bio (optional)').fill('🎷'.repeat(301));
  await button(page, 'Continue').click();
  await expect(page.getByText('Your bio can be up to 300 characters.')).toBeVisible();
  await page.getByLabel('Bio (optional)').fill('🎷'.repeat(300));
  await page.getByRole('radio', { name: 'Woman' }).press('Space');
  await expect(page.getByText('300/300')).toBeVisible();
  await checkScreen(page, 'setup-about');
  await button(page, 'Continue').click();

  const sideways = await sharp(await plainPhoto(3000, 2000))
    .withMetadata({ orientation: 6 })
    .toBuffer();
  await addPhotos(page, [await plainPhoto(), sideways]);
  await button(page, 'Photo 2').click();
  await button(page, 'Make it my main photo').click();
  await checkScreen(page, 'setup-photos');

  await page.reload();
  await expect(button(page, 'Photo 2').locator('img')).toBeVisible();
  await button(page, 'Continue').click();

  await expect(page.getByLabel('City', { exact: true })).toHaveValue('Lisbon');
  await page.getByRole('checkbox', { name: 'Both' }).click();
  await expect(page.getByRole('checkbox', { name: 'Friends' })).toBeChecked();
  await checkScreen(page, 'setup-city');
  await button(page, 'Finish').click();
  await expect(tonightTab(page)).toBeVisible();

  const ana = await server.member({ email: 'ana@example.com', step: 'age' });
  const { profile } = await ana.ok.get('/me');
  expect(profile).toMatchObject({ name: 'Ana Sofia', city: 'Lisbon', intents: ['dating', 'friends'], seeGenders: [] });
  expect(profile.cityId).toBeTruthy();
  const { width, height } = await sharp(await ana.ok.get(profile.photoUrls[0])).metadata();
  expect(width / height).toBeCloseTo(2 / 3);
});

test('a mail that fails and a wrong code can both be tried again', async ({ server, open }) => {
  const page = await open();
  server.mailbox.failing = true;
  await page.getByLabel('Email').fill('ana@example.com');
  await button(page, 'Send me a code').click();
  await expect(page.getByRole('alert')).toContainText(/again/i);
  await expect(page.getByText("You're offline")).toHaveCount(0);

  server.mailbox.failing = false;
  await button(page, 'Send me a code').click();
  const field = page.getByLabel('6-digit code');
  await field.waitFor();
  const code = server.mailbox.codeFor('ana@example.com');
  await field.fill(code === '000000' ? '111111' : '000000');
  await field.press('Enter');
  await expect(page.getByRole('alert')).toContainText(/code/);
  await checkScreen(page, 'code');
  await field.fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await field.press('Enter');
  await expect(page.getByLabel('Date of birth')).toBeVisible();
});

const NEW_YEARS = [
  ['Pacific/Auckland', '2027-01-06T00:30:00+13:00'],
  ['Pacific/Auckland', '2027-01-06T23:30:00+13:00'],
  ['America/Los_Angeles', '2027-01-06T00:30:00-08:00'],
  ['America/Los_Angeles', '2027-01-06T23:30:00-08:00'],
];
for (const [timezoneId, now] of NEW_YEARS) {
  test(`an 18th birthday counts on its own day in ${timezoneId} at ${now.slice(11, 16)}`, async ({ server, open }) => {
    server.clock.set(now);
    for (const [date, age, next] of [
      ['2009-01-06', 18, 'Who are you?'],
      ['2009-01-07', 17, 'You must be 18+'],
    ]) {
      const page = await open(await server.member({ step: 'age' }), { timezoneId });
      await enterBirthDate(page, date);
      const sent = page.waitForRequest((request) => request.method() === 'POST' && request.url().endsWith('/age'));
      await button(page, `Yes, I'm ${age}`).click();
      expect((await sent).postDataJSON()).toMatchObject({ birthDate: date, timezone: timezoneId });
      await expect(page.getByRole('heading', { name: next })).toBeVisible();
    }
  });
}

test('Edit profile retries a photo, names a file it cannot read, and asks before losing changes', async ({
  server,
  open,
}) => {
  const ana = await server.member({ name: 'Ana' });
  const page = await open(ana, { path: '/edit-profile' });
  await page.getByLabel('Bio (optional)').fill('Jazz at ten');

  await addPhotos(page, [Buffer.from('not a photo')]);
  await expect(page.getByText("This device can't read that file.")).toBeVisible();
  await button(page, 'Photo not added').click();
  await button(page, 'Remove').click();

  await page.route('**/media/photo', (route) => route.abort(), { times: 1 });
  await addPhotos(page, [await plainPhoto()]);
  await button(page, 'Photo not added').click();
  await button(page, 'Try again').click();
  await expect(button(page, 'Photo 2')).toBeVisible();
  await checkScreen(page, 'edit-profile');

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Profile saved.')).toBeVisible();
  const { profile } = await ana.ok.get('/me');
  expect(profile.bio).toBe('Jazz at ten');
  expect(profile.photoKeys).toHaveLength(2);
});
