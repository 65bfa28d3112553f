import { i18n } from '@bike/messages/i18n';
import { CommonActions } from '@react-navigation/native';
import type { NavigationAction, NavigationState } from '@react-navigation/native';
import Bike from 'lucide-react-native/icons/bike';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { radius, size, space, useTheme } from '../ui/theme';
import { useClearOfToasts } from '../ui/toast-floor';

/** From here on a map and its details still fit beside the sidebar. */
const SIDEBAR_FROM_PT = 1040;
const SIDEBAR_PT = 200;
const MOST_LABEL_SCALE = 1.1;

const TABS = [
  { id: 'Trips', icon: Bike, label: () => i18n.t('Trips') },
  { id: 'Routes', icon: Route, label: () => i18n.t('Routes') },
  { id: 'Record', icon: CircleDot, label: () => i18n.t('Record') },
  { id: 'Overview', icon: ChartColumn, label: () => i18n.t('Overview') },
  { id: 'Settings', icon: Settings, label: () => i18n.t('Settings') },
] as const;
type Tab = (typeof TABS)[number];

interface TabsProps {
  readonly state: NavigationState;
  readonly dispatch: (action: NavigationAction) => void;
  readonly children: ReactNode;
}

/**
 * The five places of the app: a bar under their own screens, or a sidebar beside all. Each lies on Trips in the one
 * stack, so Back leads there. Record needs the bar's room for its controls.
 */
export function Tabs({ state, dispatch, children }: TabsProps): ReactElement {
  const { routes, index } = state;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isSidebar = useWindowDimensions().width >= SIDEBAR_FROM_PT;
  const tabOf = (name: string): Tab | undefined => TABS.find((tab) => tab.id === name);
  const shown = routes[index].name;
  const current = routes.findLast(({ name }) => tabOf(name))?.name;
  const hasBar = !isSidebar && shown !== 'Record' && tabOf(shown) !== undefined;
  const onLayout = useClearOfToasts(hasBar);

  function open({ id: name }: Tab): void {
    // Trips keeps its place in the list, and a screen that holds unsaved work is asked before it goes.
    const top = name === 'Trips' ? [] : [routes.find((route) => route.name === name) ?? { name }];
    // With its key the stack stays the same one, and a browser's history follows it.
    dispatch(CommonActions.reset({ ...state, index: top.length, routes: [routes[0], ...top] }));
  }

  const margins = isSidebar
    ? { paddingTop: insets.top + space.md, paddingLeft: insets.left + space.md }
    : { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View style={[styles.fill, isSidebar && styles.beside]}>
      <View style={styles.fill}>
        <SafeAreaInsetsContext
          value={{ ...insets, ...(hasBar && { bottom: 0 }), ...(isSidebar && { left: 0 }) }}
        >
          {children}
        </SafeAreaInsetsContext>
      </View>
      {(isSidebar || hasBar) && (
        <View
          role="navigation"
          onLayout={onLayout}
          style={[
            isSidebar ? styles.sidebar : styles.bar,
            margins,
            { backgroundColor: colors.surface, borderColor: colors.separator },
          ]}
        >
          {TABS.map((tab) => (
            <TabButton
              key={tab.id}
              {...{ tab, isSidebar }}
              isCurrent={tab.id === current}
              onPress={() => open(tab)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

interface TabButtonProps {
  readonly tab: Tab;
  readonly isSidebar: boolean;
  readonly isCurrent: boolean;
  readonly onPress: () => void;
}

function TabButton({ tab, isSidebar, isCurrent, onPress }: TabButtonProps): ReactElement {
  const { colors } = useTheme();
  const isMain = tab.id === 'Record';
  const ink = isCurrent ? 'accent' : 'secondary';
  return (
    <Pressable
      role="button"
      aria-label={tab.label()}
      aria-current={isCurrent ? 'page' : undefined}
      accessibilityState={{ selected: isCurrent }}
      onPress={onPress}
      style={({ pressed }) => [
        isSidebar ? styles.row : styles.tab,
        isSidebar && isCurrent && { backgroundColor: colors.accentSoft },
        pressed && { backgroundColor: colors.fill },
      ]}
    >
      <View style={[styles.glyph, isMain && { backgroundColor: colors.accentFill }]}>
        <Icon icon={tab.icon} color={isMain ? 'onAccent' : ink} size={22} />
      </View>
      <Text
        variant={isSidebar ? 'callout' : 'caption'}
        weight={isCurrent ? '700' : '500'}
        color={ink}
        numberOfLines={1}
        maxFontSizeMultiplier={isSidebar ? undefined : MOST_LABEL_SCALE}
      >
        {tab.label()}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  beside: { flexDirection: 'row-reverse' },
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  sidebar: {
    width: SIDEBAR_PT,
    gap: space.xs,
    paddingRight: space.md,
    borderRightWidth: StyleSheet.hairlineWidth,
  },
  // A long name takes room from the short ones.
  tab: { flexGrow: 1, flexShrink: 1, minWidth: size.touch, alignItems: 'center', paddingVertical: space.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touch,
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
  },
  glyph: {
    width: size.touch,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
