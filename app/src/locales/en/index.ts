import { cart } from './cart';
import { common } from './common';
import { demo } from './demo';
import { errors } from './errors';
import { favourites } from './favourites';
import { groups } from './groups';
import { item } from './item';
import { menu } from './menu';
import { orders } from './orders';
import { signIn } from './signIn';
import { stamps } from './stamps';

export const en = {
  cart,
  common,
  demo,
  errors,
  favourites,
  groups,
  item,
  menu,
  orders,
  signIn,
  stamps,
};
