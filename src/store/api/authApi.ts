import { generatedApi } from './generated';

export const {
  useLazyGetProviderClientQuery,
  useSendPhoneCodeMutation,
  useSignInWithAppleMutation,
  useSignInWithGoogleMutation,
  useSignInWithPhoneMutation,
} = generatedApi;
