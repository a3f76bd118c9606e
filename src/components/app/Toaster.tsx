import { Toaster as SonnerToaster } from 'sonner-native';

import { colors, radii, typography } from '@/constants/theme';
import { useLanguage } from '@/i18n/useLanguage';
import { useServices } from '@/services/context';

export function Toaster() {
  const { direction } = useLanguage();
  const textAlign = useServices().layout.getStartAlignment(direction);
  return (
    <SonnerToaster
      theme="light"
      position="top-center"
      visibleToasts={2}
      // iOS's overlay window would confine VoiceOver to the toast.
      fullWindowOverlay={false}
      toastOptions={{
        style: { borderRadius: radii.card, borderWidth: 1, borderColor: colors.border },
        titleStyle: { ...typography.label, fontWeight: 'normal', color: colors.text, textAlign },
        actionButtonTextStyle: { ...typography.label, fontWeight: 'normal' },
        descriptionStyle: { ...typography.caption, color: colors.textSecondary, textAlign },
      }}
    />
  );
}
