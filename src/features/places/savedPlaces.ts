import type { TFunction } from 'i18next';

import type { SavedPlaceEntry } from '@/store/api/generated';

/** The kinds of which a customer has at most one. */
export const FIXED_PLACE_KINDS = ['home', 'work'] as const;

export const SAVED_PLACE_ICONS = {
  home: 'home-outline',
  work: 'briefcase-outline',
  other: 'bookmark-outline',
} as const;

export function getSavedPlaceName({ kind, name }: SavedPlaceEntry, t: TFunction): string {
  return name ?? t(`places.kinds.${kind}`);
}

export function formatAddress({ label, note }: SavedPlaceEntry): string {
  return note ? `${label} · ${note}` : label;
}
