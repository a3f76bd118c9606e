import { useTranslation } from 'react-i18next';

import type { Direction } from '@/services/types';
import type { Language } from '@/store/api/generated';

export function useLanguage(): { language: Language; direction: Direction } {
  const { i18n } = useTranslation();
  return i18n.language === 'ar'
    ? { language: 'ar', direction: 'rtl' }
    : { language: 'en', direction: 'ltr' };
}
