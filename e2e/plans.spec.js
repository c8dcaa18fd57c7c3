import { LISBON, button, checkScreen, expect, kmNorthOf, setLocationPermission, test } from './support/index.js';
import { hostPlan, membersNamed } from '../server/test/support/plans.js';

test('Acceptance check 8: A joins a plan for two, and B sees "Full"', async ({ server, open }) => {
  const [host, ana, bea] = await membersNamed(server, 'Hugo Ana Bea');
  await hostPlan(server, host, kmNorthOf(LISBON, 1), { capacity: 2 });
  await hostPlan(server, host, LISBON, { title: 'Walk by the river', category: 'walk', hours: 20 });
  const [anas, beas] = await Promise.all([ana, bea].map((member) => open(member, { at: LISBON, path: '/plans' })));
  await expect(button(anas, /Walk by the river/)).toContainText('Tomorrow, 5:00 PM');
  await checkScreen(anas, 'plans');
  await anas.getByRole('radio', { name: 'Drinks' }).click();
  await expect(button(anas, /Walk by the river/)).toBeHidden();

  for (const page of [anas, beas]) await button(page, /Rooftop drinks/).click();
  await expect(beas.getByText('Anyone who can see this plan will see that you’re going.')).toBeVisible();
  await checkScreen(beas, 'plan');
  await button(anas, 'Join').click();
  await expect(button(anas, 'Leave')).toBeEnabled();
  await button(beas, 'Join').click();
  await expect(button(beas, 'Full')).toBeDisabled();

  await anas.reload();
  await button(anas, 'Leave').click();
  await expect(button(anas, 'Join')).toBeEnabled();
  await beas.reload();
  await expect(button(beas, 'Join')).toBeEnabled();
});

test("with no map token a host posts, edits and cancels in the place's time, and a guest hears", async ({
  server,
  open,
}) => {
  const [host, ana] = await membersNamed(server, 'Hugo Ana');
  const page = await open(host, { at: LISBON, path: '/plans' });
  await button(page, 'Post a plan').click();
  await button(page, 'Post plan').click();
  for (const fault of [
    'Give your plan a title.',
    'Choose a category.',
    'pick it from the list',
    'Choose a date and a time.',
  ]) {
    await expect(page.getByText(fault)).toBeVisible();
  }
  await page.getByLabel('Title').fill('Tapas crawl');
  await page.getByRole('radio', { name: 'Dinner' }).click();
  await page.getByLabel('Town or district').fill('madrid');
  await button(page, /^Madrid.*Spain/)
    .first()
    .click();
  await button(page, 'Move the pin north').click();
  await page.getByLabel('Meeting place', { exact: true }).fill('Plaza Mayor');
  await checkScreen(page, 'plan-editor');
  await page.getByLabel('Start time').fill('21:30');
  await button(page, 'Post plan').click();
  await expect(page.getByText('Pick a start that is still to come at that place.')).toBeVisible();
  await page.getByLabel('Start time').fill('23:30');
  await button(page, 'Post plan').click();
  await expect(button(page, 'Edit plan')).toBeVisible();
  await expect(page.getByText('Today, 11:30 PM local time').last()).toBeVisible();

  const [plan] = (await host.ok.get('/plans/mine')).plans;
  const [madrid] = (await host.ok.get('/cities?q=madrid')).cities;
  expect(plan.startsAt).toBe('2027-01-06T22:30:00.000Z');
  expect(plan.lat).toBeCloseTo(kmNorthOf(madrid, 0.1).lat, 5);
  await ana.ok.post(`/plans/${plan.id}/join`);
  const anas = await open(ana, { path: '/plans' });
  await expect(button(anas, /Tapas crawl/)).toContainText('2 spots left');

  await button(page, 'Edit plan').click();
  await page.getByLabel('Capacity').fill('6');
  await button(page, 'Save changes').click();
  await expect(anas.getByText('The host changed this plan.')).toBeVisible();
  await expect(button(anas, /Hosted by Hugo/)).toContainText('4 spots left');
  await button(page, 'Cancel plan').click();
  await button(page, 'Yes, cancel it').click();
  await expect(button(anas, /Hosted by Hugo/)).toContainText('Cancelled');
});

test('with location denied plans are found by city; offline they are stale and closed to joins', async ({
  server,
  open,
}) => {
  const [host, ana] = await membersNamed(server, 'Hugo Ana', { city: 'Nowhereville' });
  await hostPlan(server, host, LISBON);
  const page = await open(ana, { path: '/plans' });
  await setLocationPermission(page, 'denied');
  await expect(page.getByText('Where should we look?')).toBeVisible();
  await button(page, /Choose a city/).click();
  await page.getByLabel('City', { exact: true }).fill('lisbon');
  await checkScreen(page, 'plans-city');
  await button(page, /^Lisbon.*Portugal/).click();
  await button(page, /Rooftop drinks/).click();
  await expect(button(page, 'Join')).toBeEnabled();

  await server.stop();
  await expect(button(page, 'Join')).toBeDisabled();
  await button(page, 'Back').click();
  await expect(page.getByText('This is a saved copy')).toBeVisible();
  await checkScreen(page, 'plans-offline');
  await server.resume();
  await button(page, /Rooftop drinks/).click();
  await expect(button(page, 'Join')).toBeEnabled();

  await button(page, 'Block Hugo').click();
  await button(page, 'Yes, block').click();
  await expect(page.getByText('Nobody else has a plan nearby yet')).toBeVisible();
});

test('the host cancels from the editor, whatever was typed there, and a guest has no editor', async ({
  server,
  open,
}) => {
  const [host, guest] = await Promise.all([server.member(), server.member()]);
  const { path } = await hostPlan(server, host, LISBON, { guests: [guest] });
  await expect(button(await open(guest, { path: `${path}/edit` }), 'Leave')).toBeVisible();

  const page = await open(host, { path: `${path}/edit` });
  await page.getByLabel('Title').fill('Second thoughts');
  await button(page, 'Cancel plan').click();
  await button(page, 'Yes, cancel it').click();
  await expect(button(page, 'Cancelled')).toBeDisabled();
  expect(await host.ok.get(path)).toMatchObject({ state: 'cancelled', title: 'Rooftop drinks' });
});
