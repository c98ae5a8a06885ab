import { alertTitles } from '@rigdeck/contract';
import { useRecyclingState } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { sizes, space } from '@/lib/theme';
import { AppText, Card, IconTile, Pill, RoundButton, Tappable } from '@/shared/components';
import { useOnline } from '@/stores/connectivity';
import { useAcknowledge } from '../hooks/use-acknowledge';
import { stateOf } from '../rules/feed';
import type { AlertListRow } from '../rules/folds';
import { alertStrings } from '../strings';
import { alertIcons } from './alert-icons';
import { HeatGuardOffer } from './HeatGuardOffer';
import { SwipeToAcknowledge } from './SwipeToAcknowledge';

const severityTones = { critical: 'danger', warning: 'warning' } as const;

interface AlertCardProps {
  row: AlertListRow;
  /** The machine, or how many there are. */
  subject: string;
  message: string;
  onPress: () => void;
  children?: ReactNode;
}

/** The look of one alert or of a fold. Its swipe and its button acknowledge all that it stands for. */
export function AlertCard({
  row: { key, alerts, nested },
  subject,
  message,
  onPress,
  children,
}: AlertCardProps): ReactElement {
  const { t, locale, format } = useStrings(alertStrings);
  const online = useOnline();
  const { mutate } = useAcknowledge();
  const { type, severity, createdAt } = alerts[0];
  const title = alertTitles[type][locale];
  const state = stateOf(alerts[0]);
  const isActive = state === 'active';
  const tone = isActive ? severityTones[severity] : 'neutral';
  const acknowledge = (): void => mutate({ upTo: createdAt, ids: alerts.map(({ id }) => id) });
  // A browser takes the end of a swipe for a click.
  const [moving, setMoving] = useRecyclingState(false, [key]);

  return (
    <SwipeToAcknowledge
      rowKey={key}
      enabled={online && isActive}
      onSwipe={acknowledge}
      onMoving={setMoving}
    >
      <Card role="listitem" style={[styles.card, nested && styles.nested]}>
        <Tappable style={styles.content} onPress={() => !moving && onPress()}>
          <View style={[styles.head, isActive && styles.besideButton]}>
            {!nested && <IconTile name={alertIcons[type]} tone={tone} />}
            <View style={styles.names}>
              <AppText variant="heading">{nested ? subject : title}</AppText>
              <AppText muted>{nested ? title : subject}</AppText>
            </View>
          </View>
          <AppText muted={!isActive}>{message}</AppText>
          <View style={styles.facts}>
            <Pill label={t(severity)} tone={tone} />
            <AppText variant="label" muted={!isActive}>
              {t(state)}
            </AppText>
            <AppText variant="caption" muted tabular style={styles.time}>
              {format.dateTime(createdAt)}
            </AppText>
          </View>
        </Tappable>
        {isActive && (
          <View style={styles.button}>
            <RoundButton
              icon="checkmark"
              label={t('acknowledgeNamed', { title, subject })}
              disabled={!online}
              onPress={acknowledge}
            />
          </View>
        )}
        {children}
        {isActive && type === 'overTemp' && !nested && <HeatGuardOffer />}
      </Card>
    </SwipeToAcknowledge>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  nested: { marginLeft: space.edge },
  content: { gap: space.sm + 2 },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  besideButton: { paddingRight: sizes.target + space.sm },
  names: { flex: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  time: { marginLeft: 'auto' },
  button: { position: 'absolute', top: space.lg, right: space.lg },
});
