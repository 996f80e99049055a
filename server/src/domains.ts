import { sweepCodes } from './accounts/codes';
import { accountRoutes } from './accounts/routes';
import { sweepSessions } from './accounts/sessions';
import { healthRoutes } from './platform/health';
import type { Routes } from './platform/http';
import type { Sweep } from './platform/sweeps';
import { walletRoutes } from './wallet/routes';

export const routes: Routes[] = [healthRoutes, accountRoutes, walletRoutes];

export const sweeps: Sweep[] = [sweepCodes, sweepSessions];
