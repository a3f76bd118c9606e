import { View } from 'react-native';

import { colors, radii, type Tone, tones } from '@/constants/theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function IconTile({ name, tone = 'neutral', size = 40, round }: IconTileProps) {
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: round ? radii.round : radii.tile,
        backgroundColor: colors[tones[tone].background],
      }}
    >
      <Icon name={name} size={size / 2} color={tones[tone].foreground} />
    </View>
  );
}
