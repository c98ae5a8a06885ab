import { Children, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, Switch, View } from 'react-native';
import { colors, space } from '@/lib/theme';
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
  /** Muted text at the end. */
  value?: string;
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
  const content = (
    <>
      {icon && <IconTile name={icon} size={38} tone={danger ? 'danger' : 'accent'} />}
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
      {value ? (
        <AppText muted style={styles.value}>
          {value}
        </AppText>
      ) : null}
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

interface OnOffProps {
  /** Read out, not shown. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

const webSwitchLook = Platform.select({
  web: { activeThumbColor: colors.card, style: { height: 26 } },
});

export function OnOff({ label, value, onChange, disabled }: OnOffProps): ReactElement {
  return (
    <Switch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      hitSlop={space.md}
      thumbColor={colors.card}
      trackColor={{ true: colors.accent, false: colors.outline }}
      {...webSwitchLook}
    />
  );
}

export function OnOffRow({
  title,
  subtitle,
  icon,
  ...toggle
}: Pick<GroupRowProps, 'title' | 'subtitle' | 'icon'> & Omit<OnOffProps, 'label'>): ReactElement {
  return (
    <GroupRow
      title={title}
      subtitle={subtitle}
      icon={icon}
      trailing={<OnOff label={title} {...toggle} />}
    />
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
  text: { flex: 1, gap: 2 },
  value: { maxWidth: '45%', textAlign: 'right' },
});
