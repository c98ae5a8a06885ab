import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/lib/theme';
import { AppText, Card, IconTile, type IconName } from '@/shared/components';

interface TaskCardProps {
  icon: IconName;
  title: string;
  children: ReactNode;
}

export function TaskCard({ icon, title, children }: TaskCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.head}>
        <IconTile name={icon} size={38} />
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flex: 1 },
});
