import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/lib/theme';
import { AppText } from './AppText';

interface FigureProps {
  value: string;
  unit?: string;
  /** A muted caption under the figure. */
  label?: string;
  hero?: boolean;
  color?: string;
}

/** A heavy number with a small unit. A `Quantity` can be spread on it. */
export function Figure({ value, unit, label, hero, color }: FigureProps): ReactElement {
  return (
    <View accessible style={styles.figure}>
      <View style={styles.line}>
        <AppText variant={hero ? 'hero' : 'figure'} color={color}>
          {value}
        </AppText>
        {unit ? <AppText variant={hero ? 'heading' : 'label'} muted>{` ${unit}`}</AppText> : null}
      </View>
      {label ? (
        <AppText variant={hero ? 'body' : 'caption'} muted>
          {label}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { maxWidth: '100%' },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.xs / 2 },
});
