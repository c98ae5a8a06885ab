import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/lib/theme';

interface CardRowProps {
  index: number;
  count: number;
  children: ReactNode;
}

/** A row of a recycled list. Together the rows look like one card with hairlines. */
export function CardRow({ index, count, children }: CardRowProps): ReactElement {
  return (
    <View style={[styles.row, index === 0 && styles.first, index === count - 1 && styles.last]}>
      <View style={index > 0 && styles.divided}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, backgroundColor: colors.card },
  first: {
    paddingTop: space.xs,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    paddingBottom: space.xs,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.hairline },
});
