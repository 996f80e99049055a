import type { ApplePay } from './applePaySheet';

/** Android has no Apple Pay, and its bundle leaves the payments library out. */
export const applePay: ApplePay = {
  isAvailable: async () => false,
  show: () => Promise.reject(new Error('Apple Pay needs an Apple device')),
};
