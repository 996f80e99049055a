import { chat } from './chat';
import { checkout } from './checkout';
import { delivery } from './delivery';
import { driver } from './driver';
import { editor } from './editor';
import { notices } from './notices';
import { receipt } from './receipt';
import { settings } from './settings';
import { staff } from './staff';
import { wallet } from './wallet';

export const ar = { chat, checkout, delivery, driver, editor, notices, receipt, settings, staff, wallet };
