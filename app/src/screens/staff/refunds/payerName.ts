import type { Order, Payment } from '@burger/domain';
import type { Translator } from '../../../locales/translator';

/** Whose share a payment is, in a group's order. A payer with no food is the host, who paid for the delivery. */
export function payerName(order: Order, payment: Payment | undefined, { t }: Translator): string | undefined {
  if (!payment?.participantId) return undefined;
  const line = order.lines.find(({ participantId }) => participantId === payment.participantId);
  return (line ? line.person : order.customer)?.name || t('common.roles.customer');
}
