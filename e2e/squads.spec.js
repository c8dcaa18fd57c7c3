import { bubble, write } from './support/chat.js';
import { LISBON, button, checkScreen, expect, matchUp, test } from './support/index.js';
import { membersNamed } from '../server/test/support/plans.js';
import { formSquad } from '../server/test/support/squads.js';

test('a squad forms by code and by invitation, shows who is late, and loses whom the owner removes', async ({
  server,
  open,
}) => {
  const [ana, bea, cat] = await membersNamed(server, 'Ana Bea Cat', { at: LISBON });
  await matchUp(ana, cat);
  const [anas, beas] = await Promise.all([ana, bea].map((member) => open(member, { path: '/squads' })));
  await expect(anas.getByText('Go out together')).toBeVisible();
  await checkScreen(anas, 'squads-empty');
  await button(anas, 'Start a squad').click();
  await anas.getByLabel('Squad name').fill('Night owls');
  await button(anas, 'Create squad').click();
  await button(anas, 'Invite friends').click();
  await expect(button(anas, 'Invite Cat')).toBeVisible();
  await checkScreen(anas, 'squad-invite');
  const code = await anas.getByText(/^[A-Z2-9]{6}$/).textContent();
  await button(anas, 'Invite Cat').click();
  await expect(anas.getByText('Invited', { exact: true })).toBeVisible();

  await button(beas, 'Join with a code').click();
  await beas.getByLabel('Invite code').fill('000000');
  await button(beas, 'Join squad').click();
  await expect(beas.getByText('No squad has that code.')).toBeVisible();
  await beas.getByLabel('Invite code').fill(` ${code.toLowerCase()}`);
  await button(beas, 'Join squad').click();
  await beas.getByRole('radio', { name: 'Late' }).click();
  await expect(button(anas, /^Bea/)).toContainText('Late');
  await anas.getByRole('radio', { name: 'Ready' }).click();
  await expect(button(beas, /^Ana/)).toContainText('Ready');
  await checkScreen(anas, 'squad');

  await button(anas, 'Remove Bea').click();
  await button(anas, 'Yes, remove').click();
  await expect(beas.getByText("This squad isn't available.")).toBeVisible();
});

test('a Squad night brings two pairs into one new chat', async ({ server, open }) => {
  const [ana, bea, cat, dee] = await membersNamed(server, 'Ana Bea Cat Dee', { at: LISBON });
  const [owls] = await Promise.all([formSquad('Owls', ana, bea), formSquad('Larks', cat, dee), matchUp(ana, cat)]);
  const anas = await open(ana, { path: owls.path });
  const [cats, dees] = await Promise.all([cat, dee].map((member) => open(member, { path: '/squads' })));
  await button(anas, 'Squad night').click();
  await expect(button(anas, 'Invite Cat')).toBeVisible();
  await checkScreen(anas, 'squad-night');
  await button(anas, 'Invite Cat').click();

  await expect(cats.getByRole('tab', { name: 'Squads, 1 new' })).toBeVisible();
  await checkScreen(cats, 'squads');
  await button(cats, 'Accept and bring Larks').click();
  await write(cats, 'Meet at ten?');
  await button(dees, 'Open chat').click();
  await expect(bubble(dees, 'Meet at ten?')).toBeVisible();
  for (const member of [ana, bea]) {
    const [{ title, lastMessage }] = (await member.ok.get('/chats')).chats;
    expect([title, lastMessage.body]).toEqual(['Owls + Larks', 'Meet at ten?']);
  }
});
