import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/lib/theme';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

interface ChoiceChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  count?: string;
}

export function Chip({ label, selected, onPress, count }: ChoiceChipProps): ReactElement {
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      aria-label={count ? `${label} ${count}` : label}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        <AppText variant="label">{label}</AppText>
        {count ? (
          <AppText variant="label" tabular muted={!selected}>
            {count}
          </AppText>
        ) : null}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm - 2,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
});
