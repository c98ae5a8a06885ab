import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/lib/theme';
import { AppText } from './AppText';
import { Chip } from './Chip';

interface ChipChoiceProps<Option> {
  label: string;
  options: readonly Option[];
  nameOf: (option: NoInfer<Option>) => string;
  value: Option;
  onChange: (option: Option) => void;
}

export function ChipChoice<Option extends string>({
  label,
  options,
  nameOf,
  value,
  onChange,
}: ChipChoiceProps<Option>): ReactElement {
  return (
    <View>
      <AppText variant="strong" aria-hidden style={styles.label}>
        {label}
      </AppText>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map((option) => (
          <Chip
            key={option}
            label={nameOf(option)}
            selected={option === value}
            onPress={() => option !== value && onChange(option)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: space.xs },
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
