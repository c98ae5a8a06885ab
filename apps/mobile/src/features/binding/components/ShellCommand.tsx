import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, fonts, radius, space } from '@/lib/theme';
import { AppText } from '@/shared/components';

/** Each part on a line of its own, continued as a shell takes it, so that no flag wraps in two. */
export function ShellCommand({ parts }: { parts: string[] }): ReactElement {
  return (
    <View style={styles.terminal}>
      <AppText
        selectable
        variant="caption"
        color={colors.card}
        maxFontSizeMultiplier={1.3}
        style={styles.command}
      >
        {parts.join(' \\\n')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  terminal: { padding: space.md, borderRadius: radius.tile, backgroundColor: colors.ink },
  command: { fontFamily: fonts.code, lineHeight: 19 },
});
