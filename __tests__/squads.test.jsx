import { screen, within } from '@testing-library/react-native';

import { freshPlace, matchUp, openApp, press, server, type } from './support';

test('an owner starts a squad, sees a friend arrive late, and asks a match out', async () => {
  const at = freshPlace();
  const [ana, bea, cat] = await Promise.all(['Ana', 'Bea', 'Cat'].map((name) => server.member({ name, at })));
  await matchUp(ana, cat);
  await openApp(ana, { path: '/squads' });
  await press('Start a squad');
  await press('Create squad');
  await screen.findByText('Give your squad a name.');
  await type('Squad name', 'Owls');
  await press('Create squad');
  await press('Ready', 'radio');

  const [{ id, inviteCode }] = (await ana.ok.get('/squads')).squads;
  await bea.ok.post('/squads/join', { inviteCode });
  await bea.ok.put(`/squads/${id}/state`, { state: 'late' });
  await within(await screen.findByRole('button', { name: 'Bea' })).findByText('Late');

  await press('Squad night');
  await press('Invite Cat');
  await screen.findByText(/Invitation sent/);
  expect((await cat.ok.get('/squads')).nights).toMatchObject([{ state: 'received', title: 'Owls' }]);
});

test('an invited match opens the squad and joins it', async () => {
  const at = freshPlace();
  const [ana, bea] = await Promise.all(['Ana', 'Bea'].map((name) => server.member({ name, at })));
  const [{ id }] = await Promise.all([ana.ok.post('/squads', { name: 'Larks' }), matchUp(ana, bea)]);
  await ana.ok.post(`/squads/${id}/invite`, { userId: bea.id });
  await openApp(bea, { path: '/squads' });
  await press(/Larks/);
  await press('Join squad');
  expect(await screen.findByRole('button', { name: 'Squad chat' })).toBeOnTheScreen();
});
