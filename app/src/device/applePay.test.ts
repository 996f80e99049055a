import { Platform } from 'react-native';
import { applePay } from './applePay';
import { applePay as safari } from './applePay.web';

const mockSheet = { show: jest.fn(), canMakePayments: jest.fn(), complete: jest.fn(async () => undefined) };
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const payments = new Proxy({}, { get: (_, method: keyof typeof mockSheet) => mockSheet[method] });
  return { ...registry, get: (name: string) => (name === 'Payments' ? payments : registry.get(name)) };
});

const paymentData = { version: 'EC_v1', data: 'encrypted' };
const requestAnswering = (paid: boolean) => ({
  merchant: 'Burger',
  halalas: 5650,
  charge: jest.fn(async () => paid),
  validateMerchant: jest.fn(async (): Promise<unknown> => 'merchant session'),
});

if (Platform.OS === 'ios') {
  describe('on an iPhone', () => {
    beforeEach(() => {
      process.env.EXPO_PUBLIC_APPLE_MERCHANT_ID = 'merchant.test';
      mockSheet.show.mockReset();
      mockSheet.complete.mockClear();
    });

    test.each([
      [true, 'success'],
      [false, 'fail'],
    ])("closes the sheet with the server's answer (paid: %s)", async (paid, result) => {
      mockSheet.show.mockResolvedValue(
        JSON.stringify({ token: { paymentData: JSON.stringify(paymentData) } }),
      );
      const request = requestAnswering(paid);
      await applePay.show(request);

      const [method, details] = mockSheet.show.mock.calls[0];
      expect(JSON.parse(method)).toMatchObject({
        countryCode: 'SA',
        currencyCode: 'SAR',
        merchantIdentifier: 'merchant.test',
        supportedNetworks: ['PKPaymentNetworkMada', 'PKPaymentNetworkVisa', 'PKPaymentNetworkMasterCard'],
      });
      expect(details.total.amount.value).toBe('56.50');
      expect(request.charge).toHaveBeenCalledWith(paymentData);
      expect(mockSheet.complete).toHaveBeenCalledWith(result);
    });

    test('is offered only by a build with a merchant ID, on a device that can pay', async () => {
      mockSheet.canMakePayments.mockResolvedValueOnce(false).mockResolvedValue(true);
      expect(await applePay.isAvailable()).toBe(false);
      expect(await applePay.isAvailable()).toBe(true);
      process.env.EXPO_PUBLIC_APPLE_MERCHANT_ID = '';
      expect(await applePay.isAvailable()).toBe(false);
    });

    test('charges nothing when the sheet is dismissed, and reports one that cannot open', async () => {
      const request = requestAnswering(true);
      mockSheet.show.mockRejectedValueOnce({ code: 'payment_error' });
      await applePay.show(request);
      mockSheet.show.mockRejectedValueOnce({ code: 'no_view_controller' });
      await expect(applePay.show(request)).rejects.toEqual({ code: 'no_view_controller' });
      expect(request.charge).not.toHaveBeenCalled();
    });
  });
} else {
  test('is not offered on Android', () => expect(applePay.isAvailable()).resolves.toBe(false));
}

describe('in Safari', () => {
  function open(request: ReturnType<typeof requestAnswering>) {
    const session = {
      begin: jest.fn(),
      abort: jest.fn(),
      completeMerchantValidation: jest.fn(),
      completePayment: jest.fn(),
      onvalidatemerchant: jest.fn(),
      onpaymentauthorized: jest.fn(),
      oncancel: jest.fn(),
    };
    const ApplePaySession = Object.assign(
      jest.fn(() => session),
      { STATUS_SUCCESS: 0, STATUS_FAILURE: 1 },
    );
    Object.assign(globalThis, { ApplePaySession });
    return { session, ApplePaySession, closed: safari.show(request) };
  }

  test.each([
    [true, 0],
    [false, 1],
  ])("validates the merchant and closes with the server's answer (paid: %s)", async (paid, status) => {
    const request = requestAnswering(paid);
    const { session, ApplePaySession, closed } = open(request);
    expect(ApplePaySession).toHaveBeenCalledWith(
      3,
      expect.objectContaining({ total: { label: 'Burger', amount: '56.50' } }),
    );
    await session.onvalidatemerchant({ validationURL: 'https://apple.test' });
    expect(session.completeMerchantValidation).toHaveBeenCalledWith('merchant session');

    await session.onpaymentauthorized({ payment: { token: { paymentData } } });
    await closed;
    expect(request.charge).toHaveBeenCalledWith(JSON.stringify({ paymentData }));
    expect(session.completePayment).toHaveBeenCalledWith({ status });
  });

  test('charges nothing when cancelled, and leaves the closed sheet alone', async () => {
    const request = requestAnswering(true);
    const { session, closed } = open(request);
    const validating = session.onvalidatemerchant({ validationURL: 'https://apple.test' });
    session.oncancel();
    await Promise.all([closed, validating]);
    expect(session.completeMerchantValidation).not.toHaveBeenCalled();
    expect(request.charge).not.toHaveBeenCalled();
  });

  test('closes the sheet when the merchant is refused', async () => {
    const request = requestAnswering(true);
    request.validateMerchant.mockRejectedValue(new Error('refused'));
    const { session, closed } = open(request);
    session.onvalidatemerchant({ validationURL: 'https://apple.test' });
    await expect(closed).rejects.toThrow('refused');
    expect(session.abort).toHaveBeenCalled();
  });
});
