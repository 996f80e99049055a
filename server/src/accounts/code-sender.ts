import type { Locale } from '@burger/domain';

/** Rejects when the code may not have gone out. */
export type CodeSender = { send(message: { phone: string; code: string; locale: Locale }): Promise<void> };
