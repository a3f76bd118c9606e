import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CARD_FIELD_FORMATTERS,
  type CardField,
  type CardInput,
  checkCard,
  convertToCardDetails,
  detectScheme,
} from '@/features/payments/cardInput';
import type { CardDetails } from '@/services/payments';

const FIELDS: CardField[] = ['number', 'expiry', 'cvc'];

export type CardFormState = ReturnType<typeof useCardForm>;

/** Card details live only in this state: they never enter the store or its storage. */
export function useCardForm() {
  const { t } = useTranslation();
  const [input, setInput] = useState<CardInput>({ number: '', expiry: '', cvc: '' });
  const [finishedFields, setFinishedFields] = useState<CardField[]>([]);
  const [focusRequest, setFocusRequest] = useState<{ field: CardField }>();
  const [shouldSave, setShouldSave] = useState(false);
  const statuses = checkCard(input);
  const scheme = detectScheme(input.number);

  function getError(field: CardField): string | undefined {
    const status = statuses[field];
    if (status === 'expired') return t('payments.card.expired');
    const isReported = status === 'incomplete' && finishedFields.includes(field);
    if (status !== 'invalid' && !isReported) return undefined;
    return t(`payments.card.errors.${field}`, { length: scheme.cvcLength });
  }

  function changeField(field: CardField, text: string) {
    const nextInput = { ...input, [field]: CARD_FIELD_FORMATTERS[field](text) };
    setInput(nextInput);
    setFinishedFields((fields) => fields.filter((name) => name !== field));
    // A number pad has no "next" key.
    const nextField = FIELDS[FIELDS.indexOf(field) + 1];
    if (nextField && !input[nextField] && checkCard(nextInput)[field] === 'valid') {
      setFocusRequest({ field: nextField });
    }
  }

  function finishField(field: CardField) {
    if (input[field]) setFinishedFields((fields) => [...fields, field]);
  }

  /** Returns the card, or null after showing the errors and focusing the first one. */
  function validateCard(): CardDetails | null {
    const invalidField = FIELDS.find((field) => statuses[field] !== 'valid');
    if (!invalidField) return convertToCardDetails(input);
    setFinishedFields(FIELDS);
    setFocusRequest({ field: invalidField });
    return null;
  }

  return {
    input,
    brand: scheme.brand,
    focusRequest,
    shouldSave,
    setShouldSave,
    getError,
    changeField,
    finishField,
    focusNumber: () => setFocusRequest({ field: 'number' }),
    validateCard,
  };
}
