import type { ComponentProps, ReactElement } from 'react';
import { Platform, Switch } from 'react-native';
import { colors, space } from '@/lib/theme';
import { useEcho } from '../hooks/use-echo';
import { GroupRow } from './Rows';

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
  const [on, echo] = useEcho(value);
  return (
    <Switch
      aria-label={label}
      value={on}
      onValueChange={(chosen) => {
        echo(chosen);
        onChange(chosen);
      }}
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
}: Pick<ComponentProps<typeof GroupRow>, 'title' | 'subtitle' | 'icon'> &
  Omit<OnOffProps, 'label'>): ReactElement {
  return (
    <GroupRow
      title={title}
      subtitle={subtitle}
      icon={icon}
      trailing={<OnOff label={title} {...toggle} />}
    />
  );
}
