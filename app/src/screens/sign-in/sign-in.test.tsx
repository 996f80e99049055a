import { fireEvent, screen } from '@testing-library/react-native';
import { storage } from '../../device/storage';
import { openApp, restartApp } from '../../testing/app';
import { keychain } from '../../testing/device';
import { branch, customer } from '../../testing/fixtures';
import { refuse, timesOut } from '../../testing/server';

const codeSent = { resendAt: '2027-01-06T16:00:30.000Z' };
const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
const tabBar = () => screen.findByLabelText('Favourites');

async function askForCode(phone = '0551234567') {
  await type('Mobile number', phone);
  press('Send code');
}

test('a new user signs in with Arabic digits, gives a name, and stays signed in', async () => {
  const server = await openApp({
    user: null,
    answers: {
      'POST /auth/code': codeSent,
      'POST /auth/verify': { token: 'secret', user: { ...customer, name: '' } },
    },
  });
  await askForCode('٠٥٥ ١٢٣ ٤٥٦٧');
  expect(await screen.findByText(/New code in \d+ s/)).toBeOnTheScreen();
  await type('Verification code', '١٢٣ ٤٥٦');
  await type('Your name', 'Sara');
  press('Continue');
  await tabBar();

  expect(server.callsTo('POST /auth/verify')).toMatchObject([
    { body: { phone: '+966551234567', code: '123456' } },
  ]);
  expect(server.callsTo('PATCH /me')[0]).toMatchObject({ headers: { Authorization: 'Bearer secret' } });
  await restartApp();
  await tabBar();
  expect(keychain.get('token')).toBe('secret');
  expect(await storage.getItem('session')).not.toContain('secret');
});

test('a number that is not a Saudi mobile is never sent', async () => {
  const server = await openApp({ user: null });
  await askForCode('0111234567');
  expect(await screen.findByText(/Enter a Saudi mobile number/)).toBeOnTheScreen();
  expect(server.callsTo('POST /auth/code')).toEqual([]);
});

test('a timeout offers a retry, and a wrong code says so and empties the boxes', async () => {
  const server = await openApp({
    user: null,
    answers: { 'POST /auth/code': timesOut, 'POST /auth/verify': refuse(400, 'code_wrong') },
  });
  await askForCode();
  await screen.findByText(/That took too long/);
  server.answers['POST /auth/code'] = codeSent;
  press('Try again');
  await type('Verification code', '000000');
  await screen.findByText(/That code is not right/);
  expect(screen.getByLabelText('Verification code')).toHaveDisplayValue('');
});

test("only the demo has one-tap accounts, and each opens its role's screens", async () => {
  const server = await openApp({
    user: null,
    answers: { 'POST /demo/sign-in': { token: 'secret', user: { ...customer, role: 'staff' } } },
  });
  await screen.findByText(branch.nameEn);
  expect(screen.queryByRole('button', { name: 'Staff' })).toBeNull();

  server.answers['GET /branch'] = { ...branch, demo: true };
  await restartApp();
  await screen.findByText('Demo · 7:00 PM in Riyadh');
  press('Staff');
  expect(await screen.findByRole('tab', { name: 'Takings' })).toBeOnTheScreen();
});

test('a group link survives signing in', async () => {
  await openApp({
    user: null,
    link: 'burger://group/ABCD2345',
    answers: { 'POST /auth/code': codeSent, 'POST /auth/verify': { token: 'secret', user: customer } },
  });
  await askForCode();
  await type('Verification code', '123456');
  expect(await screen.findByRole('heading', { name: 'Join a group order' })).toBeOnTheScreen();
});
