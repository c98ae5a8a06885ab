import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '@/lib/theme';
import { AppText } from './AppText';
import { IconTile, type IconName } from './Icon';

/** What a grave action will do, one line for each thing. */
export function Consequences({
  lines,
}: {
  lines: { icon: IconName; tone: Tone; text: string }[];
}): ReactElement {
  return (
    <View style={styles.list}>
      {lines.map(({ icon, tone, text }) => (
        <View key={icon} style={styles.line}>
          <IconTile name={icon} tone={tone} size={36} />
          <AppText style={styles.text}>{text}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1 },
});
