import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, gradients, radius, shadows, space } from '@/lib/theme';

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View style={[styles.card, style]} {...props} />;
}

/** The yellow card that holds figures. */
export function FigureCard({ children, ...props }: ViewProps): ReactElement {
  return (
    <Card {...props}>
      <LinearGradient
        colors={gradients.figure}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.wash}
      />
      {children}
    </Card>
  );
}

const EDGE = 1.5;

const styles = StyleSheet.create({
  card: {
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: EDGE,
    borderColor: colors.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  wash: { position: 'absolute', inset: 0, borderRadius: radius.card - EDGE },
});
