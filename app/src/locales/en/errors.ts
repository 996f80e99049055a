import { errorMessages } from '@burger/domain';

export const errors = {
  ...errorMessages,
  invalid_input: 'Check what you entered and try again.',
  card_number_invalid: 'Check the card number.',
  card_brand_unsupported: 'We take mada, Visa and Mastercard.',
  card_expiry_invalid: 'Enter a date still to come, such as 08/30.',
  card_code_invalid: 'Enter the 3 digits on the back.',
  card_name_invalid: 'Enter the first and last name in English letters, as on the card.',
  card_not_verified: 'Your bank did not confirm this card. Nothing was charged.',
  bank_unreachable: 'We could not reach the bank. Nothing was charged; please try again.',
  payment_not_sent: 'The connection dropped before the payment reached us. Nothing was charged.',
  payment_unknown:
    'We have no record of that payment. If your card was charged, contact the restaurant before paying again.',
  apple_pay_failed: 'Apple Pay could not start. Nothing was charged; try another way to pay.',
  offline: 'We could not connect. Check your internet and try again.',
  timeout: 'That took too long. Please try again.',
};
