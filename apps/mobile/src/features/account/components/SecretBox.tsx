import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, fonts, radius, space } from '@/lib/theme';
import { AppText } from '@/shared/components';

/** A key, a token or codes, to be copied or typed exactly. */
export function SecretBox({ text }: { text: string }): ReactElement {
  return (
    <AppText selectable centered maxFontSizeMultiplier={1.4} style={styles.box}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  box: {
    padding: space.md,
    borderRadius: radius.tile,
    backgroundColor: colors.field,
    fontFamily: fonts.code,
    lineHeight: 24,
  },
});
