import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { MAX_QUERY_LENGTH } from '@/constants/textLimits';
import { type Coordinates, formatCoordinates } from '@/features/map/coordinates';
import { isTooLong } from '@/features/text/length';
import { useSearchPlacesQuery } from '@/store/api/placesApi';

const DEBOUNCE_MS = 200;

export type PlaceSearch = ReturnType<typeof usePlaceSearch>;

/** The search box. It reads the reply to the latest text only, so a late reply changes nothing. */
export function usePlaceSearch(proximity: Coordinates, isInitiallyOpen: boolean) {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const [text, setText] = useState('');
  const [sentText, setSentText] = useState('');
  const typedText = isTooLong(text, MAX_QUERY_LENGTH) ? '' : text.trim();

  useEffect(() => {
    const timer = setTimeout(() => setSentText(typedText), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [typedText]);

  const isActive = typedText !== '' && sentText !== '';
  const { data, error, isFetching, refetch } = useSearchPlacesQuery(
    isActive ? { q: sentText, proximity: formatCoordinates(proximity) } : skipToken,
  );

  function closeSearch() {
    Keyboard.dismiss();
    setIsOpen(false);
    setText('');
  }

  return {
    isOpen,
    openSearch: () => setIsOpen(true),
    closeSearch,
    text,
    setText,
    hasQuery: typedText !== '',
    isSearching: typedText !== '' && (isFetching || sentText !== typedText),
    results: isActive ? data : undefined,
    error,
    retrySearch: refetch,
  };
}
