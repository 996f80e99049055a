export const locales = ['ar', 'en'] as const;
export type Locale = (typeof locales)[number];

export const themePreferences = ['system', 'light', 'dark'] as const;

export const roles = ['customer', 'staff', 'driver'] as const;
export type Role = (typeof roles)[number];

export const fulfilments = ['pickup', 'delivery'] as const;
export type Fulfilment = (typeof fulfilments)[number];

export const optionKinds = ['drink', 'remove', 'extra'] as const;
export type OptionKind = (typeof optionKinds)[number];

export const offerTypes = ['percent', 'fixed'] as const;

/** The fourteen that Saudi menus must declare. */
export const allergens = [
  'gluten',
  'milk',
  'egg',
  'sesame',
  'soy',
  'mustard',
  'celery',
  'peanuts',
  'nuts',
  'fish',
  'crustaceans',
  'molluscs',
  'lupin',
  'sulphites',
] as const;
export type Allergen = (typeof allergens)[number];

export const activeStatuses = ['placed', 'accepted', 'preparing', 'ready', 'out_for_delivery'] as const;
export const orderStatuses = [...activeStatuses, 'completed', 'rejected', 'cancelled'] as const;
export type OrderStatus = (typeof orderStatuses)[number];

export const cardMethods = ['card', 'mada', 'applepay'] as const;
export const paymentMethods = [...cardMethods, 'balance', 'cash'] as const;
export type PaymentMethod = (typeof paymentMethods)[number];

export const paymentStatuses = ['pending', 'authorised', 'captured', 'failed', 'refunded'] as const;

/** How a checkout or a refund stands. */
export const outcomes = ['pending', 'succeeded', 'failed'] as const;

export const checkoutPurposes = ['cart', 'topup', 'share'] as const;
export type CheckoutPurpose = (typeof checkoutPurposes)[number];

export const refundTargets = ['balance', 'original'] as const;
export type RefundTarget = (typeof refundTargets)[number];

/** A `reversal` returns money that arrived for a failed checkout; `dashboard` was made at the processor. */
export const refundCauses = ['staff', 'rejected', 'cancelled', 'group', 'reversal', 'dashboard'] as const;

/** `returned` went back to its card; `forfeit` is a balance given up with its account. */
export const balanceEntryTypes = ['topup', 'spend', 'refund', 'returned', 'forfeit'] as const;
export type BalanceEntryType = (typeof balanceEntryTypes)[number];

export const groupStatuses = ['open', 'locked', 'submitted', 'expired', 'cancelled'] as const;

export const photoSizes = ['list', 'detail'] as const;
export type PhotoSize = (typeof photoSizes)[number];
export const longestSide: Record<PhotoSize, number> = { list: 400, detail: 1200 };

export const demoPhones = { staff: '0500000001', driver: '0500000002', customer: '0500000003' } as const;
