import { sweepCodes } from './accounts/codes';
import { accountRoutes } from './accounts/routes';
import { sweepSessions } from './accounts/sessions';
import { addressRoutes } from './addresses/routes';
import { branchRoutes } from './branch/routes';
import { maySeePrivatePhoto } from './chat/access';
import { mediaRoutes } from './media/routes';
import { sweepUnusedPhotos } from './media/service';
import { menuRoutes } from './menu/routes';
import { sweepMenu } from './menu/service';
import { categoryRoutes, itemRoutes } from './menu/staff-routes';
import { offerRoutes } from './offers/routes';
import { healthRoutes } from './platform/health';
import type { Routes } from './platform/http';
import type { Sweep } from './platform/sweeps';
import { pricingRoutes } from './pricing/routes';
import { walletRoutes } from './wallet/routes';

export const routes: Routes[] = [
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
  pricingRoutes,
];

export const sweeps: Sweep[] = [sweepCodes, sweepSessions, sweepMenu, sweepUnusedPhotos];
