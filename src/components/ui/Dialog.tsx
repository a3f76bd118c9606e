import { useTranslation } from 'react-i18next';

import type { Tone } from '@/constants/theme';

import { Button, type ButtonProps } from './Button';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';
import { Sheet, type SheetProps } from './Sheet';

interface DialogProps extends SheetProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action: ButtonProps;
  closeLabel?: string;
}

/** Asks one question. Children go between the message and the buttons. */
export function Dialog({ visible, onClose, action, closeLabel, children, ...text }: DialogProps) {
  const { t } = useTranslation();
  return (
    <Sheet visible={visible} onClose={onClose}>
      <EmptyState {...text} />
      {children}
      <Button {...action} />
      <Button variant="secondary" label={closeLabel ?? t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
