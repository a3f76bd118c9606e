import type { Effect } from '../types';
import { retryRevocation, saveProfileLanguage } from './account';
import { exchangeMessages } from './chat';
import { applyLanguage } from './language';
import { monitorNetwork } from './network';
import { dismissPreviousNotifications, syncNotificationPermission } from './notifications';
import { detectPlacedOrder, refreshOrders } from './orders';
import { manageSession } from './session';
import { manageSocket } from './socket';
import { trackDriver } from './tracking';
import { refreshWallet } from './wallet';

export const EFFECTS: readonly Effect[] = [
  applyLanguage,
  saveProfileLanguage,
  retryRevocation,
  monitorNetwork,
  refreshWallet,
  manageSocket,
  exchangeMessages,
  syncNotificationPermission,
  dismissPreviousNotifications,
  refreshOrders,
  detectPlacedOrder,
  trackDriver,
  manageSession,
];
