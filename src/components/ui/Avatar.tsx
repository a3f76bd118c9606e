import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { colors, type Tone, tones } from '@/constants/theme';
import { detectDirection } from '@/features/text/direction';

import { Text } from './Text';

interface AvatarProps {
  name: string;
  photoUrl?: string | null;
  size?: number;
  tone?: Tone;
}

function getInitials(name: string): string {
  const letters = name.split(' ').map((word) => [...word.replace(/^Al-/i, '')][0]);
  // Two Arabic letters would join into a word.
  const hasFamilyInitial = letters.length > 1 && detectDirection(name) === 'ltr';
  return [letters[0], hasFamilyInitial ? letters.at(-1) : ''].join('').toUpperCase();
}

/** The initials show until the photo loads, and stay if it does not. */
export function Avatar({ name, photoUrl, size = 52, tone = 'info' }: AvatarProps) {
  const { foreground, background } = tones[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.28 };
  return (
    <View aria-hidden style={[styles.avatar, shape, { backgroundColor: colors[background] }]}>
      <Text variant={size < 52 ? 'label' : 'title'} color={foreground} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
      {photoUrl && <Image source={photoUrl} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
