import type { OrderStatus } from '@/store/api/generated';

const QUICK_REPLIES = {
  assigned: ['readyForYou', 'whereAreYou', 'thanks'],
  arrived_pickup: ['comingDown', 'fiveMinutes', 'cannotSeeYou'],
  loading: ['fragile', 'keepUpright', 'thatIsAll'],
  in_transit: ['whenArriving', 'someoneWaiting', 'driveCarefully'],
  delivered: ['thanks', 'leftItem'],
  completed: ['thanks', 'leftItem'],
} as const;

type QuickReply = (typeof QUICK_REPLIES)[keyof typeof QUICK_REPLIES][number];

/** Returns the keys of the replies that suit an order in `status`. */
export function listQuickReplies(status: OrderStatus): readonly QuickReply[] {
  const repliesByStatus: Partial<Record<OrderStatus, readonly QuickReply[]>> = QUICK_REPLIES;
  return repliesByStatus[status] ?? [];
}
