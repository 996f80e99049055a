import { type Locale, SECOND } from '@burger/domain';
import type { CodeSender } from '../accounts/code-sender';
import { causeCode } from '../platform/errors';
import type { Settings } from './settings';

/** Shorter than the app's patience, so that it hears of the failure. */
const TIMEOUT = 10 * SECOND;

const messages: Record<Locale, (code: string) => string> = {
  ar: (code) => `رمز الدخول: ${code}\nلا تشاركه مع أحد.`,
  en: (code) => `Your sign-in code is ${code}. Don't share it with anyone.`,
};

/** Sends each code as one POST, shaped by the settings, which fits most SMS gateways. */
export const createCodeGateway = (settings: Settings): CodeSender => ({
  async send({ phone, code, locale }) {
    const values: Record<string, string> = {
      phone,
      digits: phone.slice(1),
      code,
      message: messages[locale](code),
    };
    const json = JSON.stringify(settings.CODE_GATEWAY_BODY, (_name, value: unknown) =>
      typeof value === 'string'
        ? value.replace(/\{(phone|digits|code|message)\}/g, (_, name: string) => values[name] ?? '')
        : value,
    );
    const isForm = settings.CODE_GATEWAY_FORMAT === 'form';
    const headers = new Headers(settings.CODE_GATEWAY_HEADERS);
    if (!isForm) headers.set('content-type', 'application/json');

    const response = await fetch(settings.CODE_GATEWAY_URL, {
      method: 'POST',
      headers,
      body: isForm ? new URLSearchParams(JSON.parse(json)) : json,
      redirect: 'manual',
      signal: AbortSignal.timeout(TIMEOUT),
    }).catch((error: Error) => {
      throw new Error(`The code gateway did not answer: ${causeCode(error) ?? error.name}`);
    });
    // The answer may repeat the code, so only its status is kept.
    await response.body?.cancel();
    if (!response.ok) throw new Error(`The code gateway answered ${response.status}`);
  },
});
