import type { Effect } from '../types';
import { applyLanguage } from './language';
import { monitorNetwork } from './network';
import { refreshOrders } from './orders';
import { manageSession } from './session';
import { manageSocket } from './socket';

export const EFFECTS: readonly Effect[] = [
  applyLanguage,
  monitorNetwork,
  manageSocket,
  refreshOrders,
  manageSession,
];
