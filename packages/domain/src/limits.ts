/** Amounts are halalas and lengths are characters as a person counts them. */
export const limits = {
  cartLines: 100,
  quantity: 20,
  lineNote: 140,
  giftNote: 200,
  name: 60,
  description: 300,
  reason: 200,
  ratingComment: 500,
  chatMessage: 2000,
  groupPeople: 30,
  addresses: 20,
  pastedPlace: 1000,
  optionGroups: 12,
  groupOptions: 40,
  price: 200_000,
  orderTotal: 10_000_000,
  smallestCardAmount: 100,
  smallestTopUp: 1000,
  largestTopUp: 200_000,
  prepMinutes: 180,
  unfinishedCashOrders: 5,
  hourlyDeclines: 10,
  hourlyPhotos: 30,
  photoBytes: 15 * 1024 * 1024,
  photoPixels: 100_000_000,
  requestBytes: 256 * 1024,
  page: 100,
} as const;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const lifetimes = {
  code: 5 * MINUTE,
  codeResend: 30 * SECOND,
  signInLock: 15 * MINUTE,
  session: 90 * DAY,
  pendingCheckout: 20 * MINUTE,
  unansweredOrder: 15 * MINUTE,
  group: 60 * MINUTE,
  rating: 7 * DAY,
  driverLocation: 2 * MINUTE,
} as const;
