import { cart } from './cart';
import { common } from './common';
import { demo } from './demo';
import { errors } from './errors';
import { favourites } from './favourites';
import { item } from './item';
import { menu } from './menu';
import { signIn } from './signIn';

export const en = {
  cart,
  common,
  demo,
  errors,
  favourites,
  item,
  menu,
  signIn,
};
