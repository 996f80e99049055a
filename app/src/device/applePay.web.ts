import { decimalAmount, region, type ApplePay } from './applePaySheet';

type Session = {
  onvalidatemerchant: (event: { validationURL: string }) => void;
  onpaymentauthorized: (event: { payment: { token: unknown } }) => void;
  oncancel: () => void;
  begin: () => void;
  abort: () => void;
  completeMerchantValidation: (merchantSession: unknown) => void;
  completePayment: (result: { status: number }) => void;
};

/** Only Safari defines it. */
declare const ApplePaySession: {
  new (version: number, request: object): Session;
  canMakePayments: () => boolean;
  STATUS_SUCCESS: number;
  STATUS_FAILURE: number;
};

const VERSION = 3;

export const applePay: ApplePay = {
  // Safari throws when asked from a page that is not https.
  isAvailable: async () =>
    typeof ApplePaySession !== 'undefined' &&
    location.protocol === 'https:' &&
    ApplePaySession.canMakePayments(),
  show: ({ merchant, halalas, charge, validateMerchant }) =>
    new Promise((resolve, reject) => {
      const session = new ApplePaySession(VERSION, {
        ...region,
        supportedNetworks: ['mada', 'visa', 'masterCard'],
        merchantCapabilities: ['supports3DS', 'supportsCredit', 'supportsDebit'],
        total: { label: merchant, amount: decimalAmount(halalas) },
      });
      // Safari throws at any call on a sheet that was cancelled or has timed out.
      let open = true;
      session.oncancel = () => {
        open = false;
        resolve();
      };
      session.onvalidatemerchant = ({ validationURL }) =>
        validateMerchant(validationURL).then(
          (merchantSession) => open && session.completeMerchantValidation(merchantSession),
          (error) => {
            reject(error);
            if (open) session.abort();
          },
        );
      session.onpaymentauthorized = async ({ payment }) => {
        const paid = await charge(JSON.stringify(payment.token));
        resolve();
        const status = paid ? ApplePaySession.STATUS_SUCCESS : ApplePaySession.STATUS_FAILURE;
        if (open) session.completePayment({ status });
      };
      session.begin();
    }),
};
