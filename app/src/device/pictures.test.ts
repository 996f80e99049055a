import { picturesShown } from './pictures.web';

test('the web waits only for the pictures that are in view', async () => {
  jest.useFakeTimers();
  const picture = (top, bottom) => ({ getBoundingClientRect: () => ({ top, bottom }), decode: jest.fn() });
  const [inView, below, covered] = [picture(400, 500), picture(900, 1000), picture(0, 0)];
  Object.assign(globalThis, { innerHeight: 800, document: { images: [inView, below, covered] } });
  await picturesShown();
  expect([inView, below, covered].map(({ decode }) => decode.mock.calls.length)).toEqual([1, 0, 0]);
});
