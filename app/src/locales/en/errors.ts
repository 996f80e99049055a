import { errorMessages } from '@burger/domain';

export const errors = {
  ...errorMessages,
  invalid_input: 'Check what you entered and try again.',
  offline: 'We could not connect. Check your internet and try again.',
  timeout: 'That took too long. Please try again.',
};
