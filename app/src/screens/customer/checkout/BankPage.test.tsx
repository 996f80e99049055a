import { fireEvent, screen } from '@testing-library/react-native';
import { bankReturnUrl } from '../../../queries/checkout';
import { openApp } from '../../../testing/app';
import { customer } from '../../../testing/fixtures';

const atBank = { id: 'checkout', status: 'pending', actionUrl: 'https://bank.test/check' } as const;
const bankPage = () => screen.findByLabelText('Confirm with your bank');

test("a phone reopens on the bank's page, reloads it when it is lost, and takes the outcome from the server", async () => {
  const target = { purpose: 'topup', amount: 5000 } as const;
  const server = await openApp({
    saved: { payment: { attempt: { ...atBank, key: 'key', userId: customer.id, target } } },
    answers: {
      'GET /payments/config': { methods: ['card', 'mada'] },
      'GET /checkouts/checkout': atBank,
    },
  });
  expect((await bankPage()).props.source).toEqual({ uri: atBank.actionUrl });

  fireEvent(await bankPage(), 'contentProcessDidTerminate');
  await screen.findByText("Your bank's page did not load");
  fireEvent.press(screen.getByText('Reload the page'));

  fireEvent(await bankPage(), 'navigationStateChange', { url: `${bankReturnUrl}?status=paid` });
  await screen.findByText(/Confirming your payment|taking longer/);
  server.answers['GET /checkouts/checkout'] = { ...atBank, status: 'failed', failureCode: 'card_declined' };
  expect(await screen.findByText(/Your bank declined/)).toBeTruthy();
});
