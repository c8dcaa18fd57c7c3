import { expect } from '@playwright/test';

import { button } from './button.js';

export { matchedPair } from '../../server/test/support/chat.js';

export const composer = (page) => page.getByRole('textbox', { name: 'Message' });

/** A message's text in the open chat. */
export const bubble = (page, text) => page.getByRole('main').getByText(text, { exact: true }).filter({ visible: true });

export async function write(page, text) {
  await composer(page).fill(text);
  await button(page, 'Send').click();
  await expect(composer(page)).toHaveValue('');
}
