import type { Language } from '@/store/api/generated';
import { useAppDispatch } from '@/store/hooks';
import { languageChanged } from '@/store/slices/settings';

export function useChangeLanguage() {
  const dispatch = useAppDispatch();
  return (language: Language) => void dispatch(languageChanged(language));
}
