import {
  PaymentComplete,
  PaymentMethodNameEnum,
  PaymentRequest,
  SupportedNetworkEnum,
} from '@rnw-community/react-native-payments';
import { decimalAmount, region, type ApplePay } from './applePaySheet';

const merchantId = (): string => process.env.EXPO_PUBLIC_APPLE_MERCHANT_ID ?? '';

const supportedNetworks = [
  SupportedNetworkEnum.Mada,
  SupportedNetworkEnum.Visa,
  SupportedNetworkEnum.Mastercard,
];

/** The library reports a dismissed sheet, and nothing else, with this code. */
function ignoreDismissal(error: unknown): null {
  if (error instanceof Object && 'code' in error && error.code === 'payment_error') return null;
  throw error;
}

function requestFor(label: string, halalas: number): PaymentRequest {
  const data = { ...region, supportedNetworks, merchantIdentifier: merchantId() };
  const total = { label, amount: { currency: region.currencyCode, value: decimalAmount(halalas) } };
  return new PaymentRequest([{ supportedMethods: PaymentMethodNameEnum.ApplePay, data }], { total });
}

export const applePay: ApplePay = {
  // The library asks the device only through a request, whose total plays no part in the answer.
  isAvailable: async () => merchantId() !== '' && requestFor(merchantId(), 100).canMakePayment(),
  async show({ merchant, halalas, charge }) {
    const response = await requestFor(merchant, halalas).show().catch(ignoreDismissal);
    if (!response) return;
    const paid = await charge(response.details.applePayToken.paymentData);
    // The payment's outcome stands even if the sheet has timed out meanwhile.
    response.complete(paid ? PaymentComplete.SUCCESS : PaymentComplete.FAIL).catch(console.warn);
  },
};
