import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { colors, space } from '@/lib/theme';
import { AppText, GroupRow, Icon, Sheet, Tappable, TextField } from '@/shared/components';
import { phoneTimeZone } from '../hooks/use-rule-form';
import { allTimeZones, describeTimeZone, searchTimeZones, wordTimeZone } from '../rules/time-zones';
import { scheduleStrings } from '../strings';
import { fieldBox, fieldText } from './field-look';
import { Labelled } from './Labelled';

const MATCHES_SHOWN = 40;

interface TimeZoneSheetProps {
  chosen: string;
  onChoose: (timezone: string) => void;
}

function TimeZoneSheet({ chosen, onChoose }: TimeZoneSheetProps): ReactElement {
  const { t, locale } = useStrings(scheduleStrings);
  const input = useRef<TextInput>(null);
  const [zones] = useState(() => allTimeZones(locale));
  const [search, setSearch] = useState('');
  const shown = search.trim()
    ? searchTimeZones(zones, search).slice(0, MATCHES_SHOWN)
    : [...new Set([chosen, phoneTimeZone(), 'UTC'])].map((name) => describeTimeZone(name, locale));
  return (
    <Sheet title={t('timezone')} firstInput={input} onClose={() => onChoose(chosen)}>
      <TextField
        ref={input}
        kind="search"
        icon="search"
        label={t('searchZones')}
        value={search}
        onChangeText={setSearch}
        hint={shown.length === 0 ? t('noZones') : undefined}
      />
      <View style={styles.zones}>
        {shown.map(({ name, places }) => (
          <GroupRow
            key={name}
            title={wordTimeZone(name)}
            subtitle={places}
            trailing={name === chosen && <Icon name="checkmark" />}
            onPress={() => onChoose(name)}
          />
        ))}
      </View>
    </Sheet>
  );
}

interface TimeZoneFieldProps {
  value: string;
  error: string | undefined;
  onChange: (timezone: string) => void;
}

export function TimeZoneField({ value, error, onChange }: TimeZoneFieldProps): ReactElement {
  const { t } = useStrings(scheduleStrings);
  const [choosing, setChoosing] = useState(false);
  const choose = (timezone: string): void => {
    onChange(timezone);
    setChoosing(false);
  };
  return (
    <Labelled label={t('timezone')} error={error}>
      <Tappable
        aria-label={`${t('timezone')}: ${wordTimeZone(value)}`}
        onPress={() => setChoosing(true)}
        style={styles.face}
      >
        <AppText numberOfLines={1} style={styles.chosen}>
          {wordTimeZone(value)}
        </AppText>
        <Icon name="search" size={18} color={colors.muted} />
      </Tappable>
      {choosing && <TimeZoneSheet chosen={value} onChoose={choose} />}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  face: { ...fieldBox, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  chosen: { ...fieldText, flex: 1 },
  zones: { minHeight: 180 },
});
