import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '@/lib/theme';
import { useLargeText } from '../hooks/use-large-text';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, IconTile, type IconName } from './Icon';
import { Tappable } from './Tappable';

/** A card of rows with hairlines between them. */
export function RowGroup({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.group}>
      {title ? (
        <AppText role="heading" variant="strong" muted style={styles.groupTitle}>
          {title}
        </AppText>
      ) : null}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <View key={(row as ReactElement).key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}

interface GroupRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Muted text or a pill at the end, or under the title when the line has no room. */
  value?: string | ReactElement;
  trailing?: ReactNode;
  danger?: boolean;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
  disabled?: boolean;
}

export function GroupRow({
  title,
  subtitle,
  icon,
  value,
  trailing,
  danger,
  onPress,
  disabled,
}: GroupRowProps): ReactElement {
  const isLarge = useLargeText();
  const content = (
    <>
      {icon && !isLarge && <IconTile name={icon} size={38} tone={danger ? 'danger' : 'accent'} />}
      <View style={styles.line}>
        <View style={styles.text}>
          <AppText variant="strong" color={danger ? colors.danger : colors.ink}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" muted>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {typeof value === 'string' ? (
          <AppText muted style={styles.value}>
            {value}
          </AppText>
        ) : (
          value
        )}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable onPress={() => onPress()} disabled={disabled} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size={18} color={colors.muted} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  groupTitle: { paddingHorizontal: space.xs },
  card: { paddingVertical: space.xs },
  divided: { borderTopWidth: 1, borderTopColor: colors.hairline },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md - 2,
  },
  line: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
  },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
  value: { flexShrink: 1 },
});
