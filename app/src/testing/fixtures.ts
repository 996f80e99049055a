import type { Branch, Menu, User } from '@burger/domain';

export const customer: User = {
  id: '00000000-0000-4000-8000-000000000001',
  name: 'Sara',
  phone: '+966551234567',
  locale: 'en',
  theme: 'system',
  role: 'customer',
  balanceHalalas: 0,
  createdAt: '2027-01-01T16:00:00.000Z',
};

/** Open, at 19:00 in Riyadh. */
export const branch: Branch = {
  id: 'branch',
  nameAr: 'برجر العليا',
  nameEn: 'Olaya Burger',
  lat: 24.69,
  lng: 46.68,
  openTime: '18:00',
  closeTime: '02:00',
  timezone: 'Asia/Riyadh',
  isPaused: false,
  deliveryRadiusKm: 8,
  deliveryFeeHalalas: 900,
  minOrderHalalas: 3000,
  isSetUp: true,
  isOpen: true,
  nextOpensAt: '2027-01-07T15:00:00.000Z',
  now: '2027-01-06T16:00:00.000Z',
  demo: false,
};

export const emptyMenu: Menu = { categories: [], items: [], offers: [] };
