import { sweepCodes } from './accounts/codes';
import { accountRoutes } from './accounts/routes';
import { sweepSessions } from './accounts/sessions';
import { addressRoutes } from './addresses/routes';
import { branchRoutes } from './branch/routes';
import { maySeePrivatePhoto } from './chat/access';
import { chatRoutes } from './chat/routes';
import { checkoutRoutes } from './checkout/routes';
import { sweepCheckouts, sweepDashboardRefunds } from './checkout/settlement';
import { deliveryRoutes } from './delivery/routes';
import { sweepLocations } from './delivery/service';
import { favouriteRoutes } from './favourites/routes';
import { sweepGroups } from './groups/endings';
import { groupRoutes } from './groups/routes';
import { mediaRoutes } from './media/routes';
import { sweepUnusedPhotos } from './media/service';
import { menuRoutes } from './menu/routes';
import { sweepMenu } from './menu/service';
import { categoryRoutes, itemRoutes } from './menu/staff-routes';
import { offerRoutes } from './offers/routes';
import { sweepRefunds } from './orders/card-refunds';
import { sweepUnansweredOrders } from './orders/moves';
import { orderRoutes } from './orders/routes';
import { staffOrderRoutes } from './orders/staff-routes';
import { sweepRemovedCards } from './payments/cards';
import { paymentRoutes } from './payments/routes';
import { healthRoutes } from './platform/http/health';
import type { Routes } from './platform/http';
import type { Sweep } from './platform/sweeps';
import { pricingRoutes } from './pricing/routes';
import { privacyRoutes } from './privacy/routes';
import { stampRoutes } from './stamps/routes';
import { walletRoutes } from './wallet/routes';

export const routes: Routes[] = [
  paymentRoutes,
  orderRoutes,
  staffOrderRoutes,
  checkoutRoutes,
  groupRoutes,
  privacyRoutes,
  stampRoutes,
  healthRoutes,
  accountRoutes,
  walletRoutes,
  branchRoutes,
  mediaRoutes(maySeePrivatePhoto),
  menuRoutes,
  categoryRoutes,
  itemRoutes,
  offerRoutes,
  addressRoutes,
  favouriteRoutes,
  pricingRoutes,
  chatRoutes,
  deliveryRoutes,
];

export const sweeps: Sweep[] = [
  sweepCheckouts,
  sweepUnansweredOrders,
  sweepGroups,
  sweepRefunds,
  sweepDashboardRefunds,
  sweepRemovedCards,
  sweepCodes,
  sweepSessions,
  sweepMenu,
  sweepUnusedPhotos,
  sweepLocations,
];
