import { i18n } from '@/i18n';

import { baseApi } from '../api/baseApi';
import type { Effect } from '../types';

export const applyLanguage: Effect = ({ dispatch, getState, startListening }) => {
  void i18n.changeLanguage(getState().settings.language);
  return [
    startListening({
      predicate: (_, state, previous) => state.settings.language !== previous.settings.language,
      effect() {
        void i18n.changeLanguage(getState().settings.language);
        // Replies contain text in the language of their request.
        dispatch(baseApi.internalActions.onFocus());
      },
    }),
  ];
};
