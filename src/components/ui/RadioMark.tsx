import { Icon } from './Icon';

/** The mark of a row whose role is `radio`. */
export function RadioMark({ checked }: { checked: boolean }) {
  return (
    <Icon
      name={checked ? 'radio-button-on' : 'radio-button-off'}
      size={24}
      color={checked ? 'primary' : 'inputBorder'}
    />
  );
}
