import { withQuantity, type PricedLine } from '@burger/domain';
import type { UnknownAction } from '@reduxjs/toolkit';
import { customer } from '../testing/fixtures';
import { cartSlice, linesAdded } from './cart';
import { signedIn, signedOut } from './session';

const fries: PricedLine = {
  itemId: 'fries',
  qty: 1,
  optionIds: [],
  note: '',
  nameAr: 'بطاطس',
  nameEn: 'Fries',
  unitPrice: 900,
  options: [],
  lineTotal: 900,
  countsForStamp: false,
};

const totalsAfter = (...actions: UnknownAction[]) =>
  actions.reduce(cartSlice.reducer, cartSlice.getInitialState()).lines.map(({ lineTotal }) => lineTotal);

test('identical lines merge, unless their notes differ or they would pass 20', () => {
  expect(totalsAfter(linesAdded([fries]), linesAdded([fries]))).toEqual([1800]);
  expect(totalsAfter(linesAdded([fries, { ...fries, note: 'No salt' }]))).toEqual([900, 900]);
  expect(totalsAfter(linesAdded([withQuantity(fries, 20), fries]))).toEqual([18_000, 900]);
});

test('a cart waits for its own account and is never shown to another', () => {
  const signIn = (id: string) => signedIn({ token: 'token', user: { ...customer, id } });
  const filled = [signIn('sara'), linesAdded([fries]), signedOut()];
  expect(totalsAfter(...filled, signIn('sara'))).toEqual([900]);
  expect(totalsAfter(...filled, signIn('omar'))).toEqual([]);
});
