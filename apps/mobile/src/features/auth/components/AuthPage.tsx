import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/lib/theme';
import { AppText, IconTile, ScrollPage, TopBar, type IconName } from '@/shared/components';

interface AuthPageProps {
  icon?: IconName;
  title: string;
  message: string;
  onBack?: () => void;
  children: ReactNode;
}

/** The frame of the screens that lead off Sign in. */
export function AuthPage({ icon, title, message, onBack, children }: AuthPageProps): ReactElement {
  return (
    <ScrollPage plain header={<TopBar onBack={onBack} />} contentStyle={styles.content}>
      <View style={styles.heading}>
        {icon && <IconTile name={icon} size={56} />}
        <AppText variant="title" centered>
          {title}
        </AppText>
        <AppText muted centered style={styles.message}>
          {message}
        </AppText>
      </View>
      {children}
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingHorizontal: space.edge + space.sm },
  // Without a width, a long email address would not be broken across lines.
  message: { alignSelf: 'stretch' },
  heading: { alignItems: 'center', gap: space.sm, paddingBottom: space.xs },
});
