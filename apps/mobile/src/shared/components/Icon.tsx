import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, tones, type Tone } from '@/lib/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Decoration: the words beside it, or its button's label, carry the meaning. */
export function Icon({
  name,
  size = 20,
  color = colors.ink,
}: {
  name: IconName;
  size?: number;
  color?: string;
}): ReactElement {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}

export function IconTile({
  name,
  tone = 'accent',
  size = 44,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}): ReactElement {
  const { text, fill } = tones[tone];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size / 3, backgroundColor: fill },
      ]}
    >
      <Icon name={name} size={Math.round(size / 2)} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
