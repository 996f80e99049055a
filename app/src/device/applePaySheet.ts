export type ApplePayRequest = {
  merchant: string;
  halalas: number;
  /** Sends the encrypted token to our server. The sheet stays open until it says whether the payment went through. */
  charge: (token: unknown) => Promise<boolean>;
  /** Only Safari asks for this. */
  validateMerchant: (validationUrl: string) => Promise<unknown>;
};

export type ApplePay = {
  isAvailable: () => Promise<boolean>;
  /** Resolves once the sheet has closed, also when it was cancelled. Call it straight from a tap. */
  show: (request: ApplePayRequest) => Promise<void>;
};

export const region = { countryCode: 'SA', currencyCode: 'SAR' };

export const decimalAmount = (halalas: number): string => (halalas / 100).toFixed(2);
