import { SECOND } from '@rigdeck/contract';
import { useEffect, type ReactElement } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { useStrings } from '@/lib/i18n';
import { commonStrings } from '@/lib/strings';
import { columnLook, radius, shadows, space, tones } from '@/lib/theme';
import { dismissNoticeToast, type NoticeToast } from '@/lib/toast';
import { AppText } from './AppText';
import { RoundButton } from './Button';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

const SHOWN_MS = 8 * SECOND;

export function NoticeToastView({ id, title, body, urgent, onPress }: NoticeToast): ReactElement {
  const { t } = useStrings(commonStrings);
  const { text, fill } = tones[urgent ? 'danger' : 'warning'];
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    // Its time runs only while the page can be seen.
    const restart = (): void => {
      clearTimeout(timer);
      if (AppState.currentState === 'active')
        timer = setTimeout(() => dismissNoticeToast(id), SHOWN_MS);
    };
    restart();
    const visibility = AppState.addEventListener('change', restart);
    return () => {
      clearTimeout(timer);
      visibility.remove();
    };
  }, [id]);
  const open = (): void => {
    dismissNoticeToast(id);
    onPress();
  };
  return (
    <View role="alert" style={[styles.notice, { backgroundColor: fill, borderColor: text }]}>
      <Tappable onPress={open} style={styles.content}>
        <Icon name={urgent ? 'alert-circle' : 'warning'} color={text} />
        <View style={styles.words}>
          <AppText variant="strong" color={text} numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" numberOfLines={3}>
            {body}
          </AppText>
        </View>
      </Tappable>
      <RoundButton
        variant="plain"
        icon="close"
        label={t('dismissNotice')}
        onPress={() => dismissNoticeToast(id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    ...columnLook,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    boxShadow: shadows.card,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    paddingRight: 0,
  },
  words: { flex: 1 },
});
