import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { screen } from '@testing-library/react-native';

import { LISBON, openApp, phone, pick, plainPhoto, press, server, type } from './support';
import { keychain } from './support/phone';

const folder = mkdtempSync(path.join(tmpdir(), 'tonight-photos-'));
afterAll(() => rmSync(folder, { recursive: true }));

async function signIn(email) {
  await type('Email', email);
  await press('Send me a code');
  await screen.findByText('Enter your code');
  await type('6-digit code', server.mailbox.codeFor(email));
  await press('Sign in');
}

async function enterBirthDate(date) {
  const picker = await pick('Date of birth', date);
  await press(/I accept/, 'checkbox');
  await press('Continue');
  return picker;
}

test('Acceptance check 1: a birth date giving age 17 blocks sign-up with the 18+ message', async () => {
  await openApp();
  await signIn('young@example.com');
  await enterBirthDate(new Date(2009, 5, 1, 23, 30));
  await press("Yes, I'm 17");
  expect(await screen.findByText('You must be 18+')).toBeOnTheScreen();
  expect(keychain.size).toBe(0);

  await openApp();
  await signIn('young@example.com');
  expect(await screen.findByText('You must be 18+')).toBeOnTheScreen();
});

test('a newcomer gets from Welcome to Tonight, across a restart', async () => {
  phone.pickedFiles = [path.join(folder, 'face.jpg')];
  writeFileSync(phone.pickedFiles[0], await plainPhoto());
  await openApp(null, { at: LISBON });
  await signIn('ana@example.com');

  const { minimumDate } = await enterBirthDate(new Date(1965, 5, 15, 0, 30));
  expect(minimumDate.getFullYear()).toBeLessThan(1965);
  expect(screen.getByText(/June 15, 1965\. It can't be changed/)).toBeOnTheScreen();
  await press("Yes, I'm 61");

  await type('Name', 'Ana');
  await press('Woman', 'radio');
  await press('Continue');
  await press('Add a photo');
  await screen.findByLabelText('Photo 1');

  await openApp();
  await screen.findByLabelText('Photo 1');
  await press('Continue');
  await screen.findByDisplayValue('Lisbon');
  await press('Networking', 'checkbox');
  await press('Finish');
  await screen.findByRole('tab', { name: 'Tonight' });

  const ana = await server.member({ email: 'ana@example.com', step: 'age' });
  expect(await ana.ok.get('/me')).toMatchObject({
    age: 61,
    profile: { name: 'Ana', city: 'Lisbon', intents: ['networking'] },
  });
});

test('Edit profile saves a change and keeps the age range', async () => {
  const ana = await server.member({ seeAges: { min: 25, max: 35 } });
  await openApp(ana, { path: '/edit-profile' });
  await type('Bio (optional)', 'Jazz at ten');
  await press('Save');
  await screen.findByText('Profile saved.');
  expect((await ana.ok.get('/me')).profile).toMatchObject({ bio: 'Jazz at ten', seeAges: { min: 25, max: 35 } });
});

test('a revoked token returns to Welcome', async () => {
  const ana = await server.member();
  await ana.ok.post('/auth/signout');
  await openApp(ana);
  expect(await screen.findByText('Send me a code')).toBeOnTheScreen();
  expect(keychain.size).toBe(0);
});
