import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../testing/server';

test('answers and refusals alike carry the security headers', async () => {
  const { url, close } = await startTestServer();
  onTestFinished(close);
  for (const [path, status] of Object.entries({ menu: 200, orders: 401, nowhere: 404 })) {
    const answer = await fetch(`${url}/api/${path}`);
    expect({ status: answer.status, ...Object.fromEntries(answer.headers) }).toMatchObject({
      status,
      'content-security-policy': expect.stringContaining("default-src 'self'"),
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'no-referrer',
    });
  }
});
