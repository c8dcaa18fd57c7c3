import { button, checkScreen, expect, test as base } from './support/index.js';
import { browseProvider, startProvider } from '../server/test/support/provider.js';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  provider: async ({}, use) => {
    const provider = await startProvider();
    await use(provider);
    await provider.close();
  },
  serverOptions: ({ provider }, use) => use({ env: provider.env }),
});

test('a provider signs in after a cancelled try, and the account is deleted with no password', async ({
  provider,
  open,
}) => {
  const page = await open(null);
  provider.server.service.once('beforeAuthorizeRedirect', ({ url }) => url.searchParams.set('error', 'access_denied'));
  await button(page, 'Continue with Sample ID').click();
  await expect(page.getByText(/The sign-in was cancelled/)).toBeVisible();
  await expect(page).toHaveURL(/\/welcome$/);
  await checkScreen(page, 'welcome-provider');

  await button(page, 'Continue with Sample ID').click();
  await expect(page.getByRole('heading', { name: 'When were you born?' })).toBeVisible();
  await button(page, 'Delete account').click();
  await button(page, 'Delete for good').click();
  await expect(button(page, 'Send me a code')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test("a link that holds someone else's answer signs nobody in", async ({ server, open }) => {
  const { url } = await server.stranger.ok.post('/auth/provider', { provider: 'oidc', platform: 'web' });
  const page = await open(null, { path: (await browseProvider(url)).replace('/app', '') });
  await expect(page.getByText("That sign-in didn't finish. Start it again.")).toBeVisible();
});
