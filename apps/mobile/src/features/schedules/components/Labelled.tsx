import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/lib/theme';
import { AppText, FieldProblem } from '@/shared/components';

interface LabelledProps {
  label: string;
  error?: string;
  children: ReactNode;
}

/** The label and the error of a picker, laid out like those of a text field. */
export function Labelled({ label, error, children }: LabelledProps): ReactElement {
  return (
    <View style={styles.field}>
      <AppText variant="strong" aria-hidden style={styles.label}>
        {label}
      </AppText>
      {children}
      <FieldProblem message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm - 2 },
  label: { paddingHorizontal: space.xs },
});
