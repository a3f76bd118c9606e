import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoPicker } from '@/components/photos/PhotoPicker';
import { Button, Sheet, TextField } from '@/components/ui';
import { MAX_ITEM_DESCRIPTION_LENGTH } from '@/constants/textLimits';
import type { PhotoUploads } from '@/hooks/photos/usePhotoUploads';

interface DescriptionProps {
  description: string;
  onDescriptionChange: (description: string) => void;
}

interface ItemsSheetProps extends DescriptionProps {
  visible: boolean;
  photos: PhotoUploads;
  onClose: () => void;
}

/** Every edit is saved as it is made, so closing the sheet loses nothing. */
export function ItemsSheet({ visible, photos, onClose, ...descriptionProps }: ItemsSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet visible={visible} title={t('vehicles.items.title')} onClose={onClose}>
      <DescriptionField {...descriptionProps} />
      <PhotoPicker photos={photos} />
      <Button label={t('vehicles.items.done')} onPress={onClose} />
    </Sheet>
  );
}

/** Keeps its own text: props reach a sheet's portal one render late, which would move the caret. */
function DescriptionField({ description, onDescriptionChange }: DescriptionProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(description);
  return (
    <TextField
      label={t('vehicles.items.description')}
      placeholder={t('vehicles.items.placeholder')}
      value={text}
      maxLength={MAX_ITEM_DESCRIPTION_LENGTH}
      minHeight={96}
      multiline
      showCounter
      onChangeText={(value) => {
        setText(value);
        onDescriptionChange(value);
      }}
    />
  );
}
