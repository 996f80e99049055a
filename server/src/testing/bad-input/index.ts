import fc from 'fast-check';
import type { Sandbox } from '../../demo/sandbox';
import { createClient, withKey } from '../client';
import { type Caller, makeRecords } from './records';
import { type Request, requestsTo, routesOf } from './requests';
import { sendBadEvents } from './sockets';

async function statusOf(
  url: string,
  token: string | undefined,
  method: string,
  { address, type, text }: Request,
) {
  const headers = {
    ...withKey(),
    ...(token && { authorization: `Bearer ${token}` }),
    ...(type && { 'content-type': type }),
  };
  const response = await fetch(url + address, { method, headers, body: text });
  await response.arrayBuffer();
  return response.status;
}

const isTurnedAway = (status: number) => status === 401 || status === 403;

/**
 * Sends generated requests to every route, and events to the socket, as each role and as nobody. It leaves the
 * restaurant in disorder, and its member of staff signed out.
 */
export async function sendBadInput(
  { url, sandbox, signIn }: { url: string; sandbox: Sandbox; signIn(): Promise<Caller> },
  staff: Caller,
  { seed, perRole }: { seed: number; perRole: number },
) {
  const cast = { staff, customer: await signIn(), driver: await signIn() };
  const known = await makeRecords(cast, sandbox);
  const signedIn = [cast.customer.token, cast.staff.token, cast.driver.token];
  const tokens = [...signedIn, undefined];
  const events = await sendBadEvents(url, signedIn, known, { seed, numRuns: perRole });
  const answers: { route: string; status: number; request: Request }[] = [];

  for (const [place, route] of routesOf((await createClient(url).get('/docs/json')).body).entries()) {
    const { method, path } = route;
    const sample = { seed: seed * 1000 + place, numRuns: perRole * tokens.length, unbiased: true };
    const requests = fc.sample(requestsTo(route, known), sample);

    // A role that is only ever turned away leaves its share of the requests to the others.
    const sendAs = async (token: string | undefined) => {
      for (let refusals = 0; refusals < 3 && requests.length > 0;) {
        const request = requests.pop()!;
        const status = await statusOf(url, token, method, request);
        answers.push({ route: `${method} ${path}`, status, request });
        refusals = isTurnedAway(status) ? refusals + 1 : 0;
      }
    };
    await Promise.all(tokens.map(sendAs));
  }
  const faults = answers
    .filter(({ status }) => status >= 500)
    .map(({ route, status, request }) => `${status} from ${route}: ${JSON.stringify(request).slice(0, 500)}`);
  return { statuses: answers.map(({ status }) => status), events, faults };
}
