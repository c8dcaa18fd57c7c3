import { expect } from '@playwright/test';

import { button } from './button.js';
import { plainPhoto } from '../../server/test/support/members.js';

/** From Welcome. `readCode` is called once the code has been sent. */
export async function signInWithCode(page, email, readCode) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await button(page, 'Send me a code').click();
  await expect(page.getByRole('heading', { name: 'Enter your code' })).toBeVisible();
  await page.getByLabel('6-digit code').fill(await readCode());
  await button(page, 'Sign in').click();
}

/** With the code that really came by mail. */
export const signInByEmail = (page, server, email) =>
  signInWithCode(page, email, () => server.mailbox.codeFor(email.trim().toLowerCase()));

/** Fills in the age gate, as far as its question. */
export async function enterBirthDate(page, date) {
  await page.getByLabel('Date of birth').fill(date);
  await page.getByRole('checkbox', { name: /I accept/ }).check();
  await button(page, 'Continue').click();
}

export async function addPhotos(page, buffers) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add a photo').first().click();
  await (
    await chooser
  ).setFiles(buffers.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })));
}

/** From the first step of profile setup to the last. */
export async function reachCityStep(page) {
  await page.getByLabel('Name', { exact: true }).fill('Ana');
  await page.getByRole('radio', { name: 'Woman' }).click();
  await button(page, 'Continue').click();
  await addPhotos(page, [await plainPhoto()]);
  await expect(button(page, 'Photo 1')).toBeVisible();
  await button(page, 'Continue').click();
  await expect(page.getByRole('heading', { name: 'Where are you?' })).toBeVisible();
}
