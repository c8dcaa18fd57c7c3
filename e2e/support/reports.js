import { expect } from '@playwright/test';

import { button } from './button.js';

/** Presses the button named `opener` and sends the report that it opens. */
export async function sendReport(page, opener) {
  await button(page, opener).click();
  await page.getByRole('radio', { name: /Harassment/ }).click();
  await button(page, 'Send report').click();
  await expect(page.getByText(/^Report sent/)).toBeVisible();
}

export const reportsIn = (server) =>
  server.app().db.selectFrom('reports').select(['targetType', 'accusedId']).execute();
