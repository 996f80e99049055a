import { cart } from './cart';
import { chat } from './chat';
import { checkout } from './checkout';
import { common } from './common';
import { delivery } from './delivery';
import { demo } from './demo';
import { driver } from './driver';
import { editor } from './editor';
import { errors } from './errors';
import { favourites } from './favourites';
import { groups } from './groups';
import { item } from './item';
import { menu } from './menu';
import { notices } from './notices';
import { orders } from './orders';
import { receipt } from './receipt';
import { settings } from './settings';
import { signIn } from './signIn';
import { staff } from './staff';
import { stamps } from './stamps';
import { wallet } from './wallet';

export const ar = {
  cart,
  chat,
  checkout,
  common,
  delivery,
  demo,
  driver,
  editor,
  errors,
  favourites,
  groups,
  item,
  menu,
  notices,
  orders,
  receipt,
  settings,
  signIn,
  staff,
  stamps,
  wallet,
};
