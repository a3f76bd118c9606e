export type PaymentSelection =
  { type: 'wallet' | 'apple_pay' | 'new_card' } | { type: 'saved_card'; cardId: string };

/** A saved card without `cardId` means the newest one. */
export interface MethodPreference {
  type: PaymentSelection['type'];
  cardId?: string;
}

export function isSameMethod(first: MethodPreference, second: MethodPreference): boolean {
  return first.type === second.type && first.cardId === second.cardId;
}

/** Returns the usable option for the first preference that has one, or else the first option. */
export function chooseMethod(
  options: PaymentSelection[],
  preferences: (MethodPreference | undefined)[],
): PaymentSelection {
  const matches = preferences.map(
    (preference) =>
      preference &&
      options.find((option) =>
        preference.cardId ? isSameMethod(option, preference) : option.type === preference.type,
      ),
  );
  return matches.find(Boolean) ?? options[0] ?? { type: 'new_card' };
}
