import type { Effect } from '../types';
import { applyLanguage } from './language';
import { monitorNetwork } from './network';
import { manageSession } from './session';
import { manageSocket } from './socket';

export const EFFECTS: readonly Effect[] = [
  applyLanguage,
  monitorNetwork,
  manageSocket,
  manageSession,
];
