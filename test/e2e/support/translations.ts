import { i18n } from '@/i18n';
import type { Language } from '@/store/api/generated';

export const LANGUAGES: Language[] = ['ar', 'en'];

export const createTranslator = (language: Language) => i18n.getFixedT(language);

export type Translator = ReturnType<typeof createTranslator>;
