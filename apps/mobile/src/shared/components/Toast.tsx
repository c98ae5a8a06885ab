import { SECOND } from '@rigdeck/contract';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, shadows, sizes, space } from '@/lib/theme';
import { useNoticeToasts, useToast } from '@/lib/toast';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { NoticeToastView } from './NoticeToastView';

function MessageToast(): ReactElement | null {
  const { toast } = useToast();
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      () => useToast.setState({ toast: null }),
      (toast.failed ? 7 : 4) * SECOND,
    );
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;
  return (
    <View
      role={toast.failed ? 'alert' : 'status'}
      style={[styles.toast, toast.failed && styles.failed]}
    >
      <Icon
        name={toast.failed ? 'alert-circle' : 'checkmark-circle'}
        color={toast.failed ? colors.card : colors.accent}
      />
      <AppText variant="strong" color={colors.card} style={styles.message}>
        {toast.message}
      </AppText>
    </View>
  );
}

export function Toast(): ReactElement {
  const insets = useSafeAreaInsets();
  const notice = useNoticeToasts(({ notices }) => notices[0]);
  return (
    <View style={[styles.lane, { top: insets.top + space.md }]}>
      {notice && <NoticeToastView key={notice.id} {...notice} />}
      <MessageToast />
    </View>
  );
}

const styles = StyleSheet.create({
  lane: {
    position: 'absolute',
    left: space.edge,
    right: space.edge,
    alignItems: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: sizes.column,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.ink,
    boxShadow: shadows.card,
    pointerEvents: 'none',
  },
  failed: { backgroundColor: colors.danger },
  message: { flexShrink: 1 },
});
