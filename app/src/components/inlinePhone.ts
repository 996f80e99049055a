import { formatPhone } from '@burger/domain';
import { unbroken } from '../locales/unbroken';

/** A phone number to set among other words. The isolate keeps its groups of digits in order inside Arabic text. */
export const inlinePhone = (phone: string): string => `\u2066${unbroken(formatPhone(phone))}\u2069`;
