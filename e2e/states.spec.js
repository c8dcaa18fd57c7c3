// Every screen in every state that applies to it, each held to axe in both themes.
import { randomUUID } from 'node:crypto';

import { matchedPair } from './support/chat.js';
import { button, checkScreen, expect, test as base } from './support/index.js';
import { enterBirthDate, reachCityStep } from './support/signUp.js';
import { freshPlace } from '../server/test/support/places.js';
import { hostPlan } from '../server/test/support/plans.js';
import { formSquad } from '../server/test/support/squads.js';
import { startTestServer } from '../server/test/support/start.js';

const test = base.extend({
  oneServer: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const server = await startTestServer();
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  server: ({ oneServer }, use) => use(oneServer),
});

const SAVED_COPY = 'This is a saved copy';
const OUR_FAULT = 'Something went wrong on our side. Try again.';

/** Each gives `[member, path]`. */
const at = (path, options) => async (server) => [await server.member(options), path];
const matched = (pathOf) => async (server) => {
  const pair = await matchedPair(server);
  return [pair.ana, pathOf(pair)];
};
const hosting = (suffix) => async (server) => {
  const host = await server.member();
  return [host, (await hostPlan(server, host, freshPlace())).path + suffix];
};
async function inSquad(server) {
  const owner = await server.member();
  return [owner, (await formSquad('Friday crew', owner)).path];
}
async function inPorto(server) {
  const member = await server.member();
  const [{ id, name }] = (await member.ok.get('/cities?q=Porto')).cities;
  await member.ok.patch('/profile', { city: name, cityId: id });
  return [member, '/plans'];
}
const moderator = { email: 'moderator@example.com', step: 'age' };

/** By screen: who opens what, the read that it waits for, and its words once that is in (empty, if it can be) and offline. */
const READS = {
  start: [at('/'), '/me', "Go on to see who's out.", 'Going on needs a connection.'],
  tonight: [at('/', { at: freshPlace() }), '/feed', 'Nobody out nearby yet', 'Stale: last updated'],
  profile: [matched(({ bea }) => `/people/${bea.id}`), '/people/[^/]+', 'Bea, 30', SAVED_COPY],
  matches: [at('/matches'), '/chats', 'No matches yet', SAVED_COPY],
  chat: [matched(({ chatId }) => `/chat/${chatId}`), '/chats/.+/messages', 'No messages yet.', SAVED_COPY],
  plans: [inPorto, '/plans', 'Nobody else has a plan nearby yet', SAVED_COPY],
  plan: [hosting(''), '/plans/[^/]+', 'Rooftop drinks', "You can change this plan once you're back online."],
  'plan editor': [hosting('/edit'), '/plans/[^/]+', 'Save changes', "You can save once you're back online."],
  squads: [at('/squads'), '/squads', 'Go out together', "You can start or join one once you're back online."],
  squad: [inSquad, '/squads', "Who's coming", "You can make changes once you're back online."],
  subscription: [at('/subscription'), '/config', "Purchases aren't set up here.", 'You can buy or restore once'],
  blocked: [at('/blocked'), '/blocks', 'Nobody is blocked', SAVED_COPY],
  'past matches': [at('/past-matches'), '/matches/past', 'No past matches', SAVED_COPY],
  reports: [at('/moderation', moderator), '/moderation/reports', 'No open reports', SAVED_COPY],
};

const typeInto = (label, text) => (page) => page.getByLabel(label, { exact: true }).fill(text);
const nobody = async () => [null, '/'];

async function reachCode(page) {
  await typeInto('Email', 'ana@example.com')(page);
  await button(page, 'Send me a code').click();
  await typeInto('6-digit code', '123456')(page);
}
async function fillInSetup(page) {
  await reachCityStep(page);
  await typeInto('City', 'Lisbon')(page);
  await page.getByRole('checkbox', { name: 'Both' }).click();
}
async function pickMadrid(page) {
  await typeInto('Where to?', 'Madrid')(page);
  await button(page, 'Madrid, Spain').click();
}
async function nameSquad(page) {
  await button(page, 'Start a squad').click();
  await typeInto('Squad name', 'Friday crew')(page);
}

/** By screen: who opens what, how it is filled in, the button that sends it, and the call that this makes. */
const FORMS = {
  welcome: [nobody, typeInto('Email', 'ana@example.com'), 'Send me a code', '/auth/code'],
  code: [nobody, reachCode, 'Sign in', '/auth/signin'],
  age: [at('/', { step: 'age' }), (page) => enterBirthDate(page, '1995-03-04'), "Yes, I'm 31", '/age'],
  setup: [at('/', { step: 'profile' }), fillInSetup, 'Finish', '/profile'],
  'edit profile': [at('/edit-profile'), typeInto('Name', 'Anabela'), 'Save', '/profile'],
  'plan editor': [hosting('/edit'), typeInto('Title', 'Late ramen'), 'Save changes', '/plans/[^/]+'],
  'new squad': [at('/squads'), nameSquad, 'Create squad', '/squads'],
  travel: [at('/travel', { tier: 'gold' }), pickMadrid, 'Start Travel Mode', '/travel'],
};

/** By the start of an address that leads nowhere: the way on from there. */
const DEAD_ENDS = {
  people: "See who's out",
  chat: 'Back to Matches',
  plans: 'See other plans',
  squads: 'See your squads',
};

/** Holds the calls to `path` until `fail()`, and then answers them as a broken server would, until `mend()`. */
async function stall(page, path) {
  let fail;
  const failing = new Promise((resolve) => (fail = resolve));
  await page.route(
    ({ pathname }) => new RegExp(`^${path}$`).test(pathname),
    (route) => failing.then(() => route.fulfill({ status: 500 })),
  );
  return { fail, mend: () => page.unrouteAll() };
}

const words = (page, text) => page.getByText(text).filter({ visible: true }).first();
const typedIn = (page) => page.locator('input, textarea').evaluateAll((inputs) => inputs.map(({ value }) => value));

async function check(page, name, sign) {
  await expect(sign, name).toBeVisible();
  await checkScreen(page, `state-${name.replaceAll(' ', '-')}`);
}

for (const [screen, [arrange, read, loaded, offline]] of Object.entries(READS)) {
  test(`${screen}: loading, failed, loaded and offline`, async ({ server, open }) => {
    const [member, path] = await arrange(server);
    let call;
    const page = await open(member, { path, prepare: async (blank) => (call = await stall(blank, read)) });
    // The app's own spinner comes first, and mustn't pass for the screen's.
    if (screen !== 'start')
      await page.getByRole('main').getByRole('heading').or(button(page, 'Back')).first().waitFor();
    await check(page, `${screen} loading`, page.getByRole('progressbar').first());
    call.fail();
    await check(page, `${screen} failed`, words(page, OUR_FAULT));
    await call.mend();
    // A refresh of the app's own may get there first, and take the button away.
    await expect(async () => {
      await button(page, 'Try again').evaluateAll((buttons) => buttons[0]?.click());
      await expect(words(page, loaded)).toBeVisible({ timeout: 2000 });
    }).toPass();
    await check(page, `${screen} loaded`, words(page, loaded));
    await page.context().setOffline(true);
    await expect(words(page, "You're offline.")).toBeVisible();
    await check(page, `${screen} offline`, words(page, offline));
  });
}

for (const [screen, [arrange, fillIn, sender, write]] of Object.entries(FORMS)) {
  test(`${screen}: saving, failed and offline, with nothing typed lost`, async ({ server, open }) => {
    const [member, path] = await arrange(server);
    const page = await open(member, { path });
    await fillIn(page);
    const typed = await typedIn(page);
    const call = await stall(page, write);
    await button(page, sender).click();
    await check(page, `${screen} saving`, button(page, sender).and(page.locator('[aria-busy=true]')));
    call.fail();
    await check(page, `${screen} unsaved`, words(page, OUR_FAULT));
    await call.mend();
    await page.context().setOffline(true);
    await expect(words(page, "You're offline.")).toBeVisible();
    if (await button(page, sender).isEnabled()) await button(page, sender).click();
    await check(page, `${screen} cut off`, words(page, /Check your connection|once you're back online/));
    expect(await typedIn(page)).toEqual(typed);
  });
}

test('a profile, chat, plan or squad that is gone says so, and leads on', async ({ server, open }) => {
  const member = await server.member();
  for (const [kind, wayOn] of Object.entries(DEAD_ENDS)) {
    const page = await open(member, { path: `/${kind}/${randomUUID()}` });
    await check(page, `${kind} gone`, button(page, wayOn));
    await button(page, wayOn).click();
    await expect(page.getByRole('tablist')).toBeVisible();
  }
});
