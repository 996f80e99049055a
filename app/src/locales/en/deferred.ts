import { chat } from './chat';
import { checkout } from './checkout';
import { delivery } from './delivery';
import { driver } from './driver';
import { editor } from './editor';
import { groups } from './groups';
import { notices } from './notices';
import { orders } from './orders';
import { receipt } from './receipt';
import { settings } from './settings';
import { staff } from './staff';
import { stamps } from './stamps';
import { wallet } from './wallet';

export const en = {
  chat,
  checkout,
  delivery,
  driver,
  editor,
  groups,
  notices,
  orders,
  receipt,
  settings,
  staff,
  stamps,
  wallet,
};
