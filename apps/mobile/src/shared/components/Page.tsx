import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { use, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, columnLook, gradients, sizes, space } from '@/lib/theme';
import { usePull } from '../hooks/use-pull';
import { TextGrowthLimit } from './AppText';

/** The header and the footer do not scroll, and larger ones would leave the page no room. */
const BAR_GROWTH_LIMIT = 1.4;

interface PageProps {
  /** Stays at the top while the content scrolls. */
  header?: ReactNode;
  /** Stays at the foot: the page's main action. */
  footer?: ReactNode;
  /** White, as the signed-out screens are. */
  plain?: boolean;
  children: ReactNode;
}

/** A page that does not scroll or pad its content: for a list that does both itself. */
export function Page({ header, footer, plain, children }: PageProps): ReactElement {
  const insets = useSafeAreaInsets();
  const aboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  return (
    <View style={styles.page}>
      {!plain && (
        <LinearGradient colors={gradients.page} style={styles.backdrop}>
          <View style={styles.disc} />
        </LinearGradient>
      )}
      <View
        style={[
          styles.column,
          { paddingTop: insets.top, paddingBottom: aboveTabBar ? 0 : insets.bottom },
        ]}
      >
        <TextGrowthLimit value={BAR_GROWTH_LIMIT}>{header}</TextGrowthLimit>
        <View style={styles.body}>{children}</View>
        <TextGrowthLimit value={BAR_GROWTH_LIMIT}>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </TextGrowthLimit>
      </View>
    </View>
  );
}

interface ScrollPageProps extends PageProps {
  onRefresh?: () => Promise<unknown>;
  contentStyle?: StyleProp<ViewStyle>;
}

/** Scrolls, spaces its children and keeps the focused field above the keyboard. */
export function ScrollPage({
  onRefresh,
  contentStyle,
  children,
  ...page
}: ScrollPageProps): ReactElement {
  const pull = usePull(onRefresh);
  return (
    <Page {...page}>
      <KeyboardAwareScrollView
        bottomOffset={sizes.control + space.xl}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        refreshControl={onRefresh && <RefreshControl {...pull} />}
        contentContainerStyle={styles.scrolled}
      >
        <View style={[styles.content, contentStyle]}>{children}</View>
      </KeyboardAwareScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden', backgroundColor: colors.card },
  // Clips the disc, or a browser could scroll the page sideways to it.
  backdrop: { position: 'absolute', inset: 0, overflow: 'hidden' },
  disc: {
    position: 'absolute',
    top: -110,
    right: -90,
    width: 300,
    height: 300,
    borderRadius: 150,
    backgroundColor: colors.accentGlow,
  },
  column: { ...columnLook, flex: 1 },
  body: { flex: 1 },
  scrolled: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: space.lg,
    paddingHorizontal: space.edge,
    paddingTop: space.sm,
    paddingBottom: space.xl,
  },
  footer: { gap: space.sm, paddingHorizontal: space.edge, paddingVertical: space.md },
});
