import { StyleSheet, View } from 'react-native';
import { BAR_GROWTH, Icon, Text, Touchable } from '../components/common';
import { colors, layout } from '../constants/theme';
import { useTexts } from '../hooks';

const ICONS = { orders: 'bag-handle', schedule: 'calendar', earnings: 'wallet', settings: 'settings' };

/** Unlike the stock bar, it grows with the text size. */
export function TabBar({ state, navigation, insets }) {
  const { t } = useTexts();

  function select(route) {
    // The stack listens for this, and returns to its list when its own tab is tapped again.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name.toLowerCase();
        const selected = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            testID={`tab-${name}`}
            aria-selected={selected}
            onPress={() => select(route)}
            style={styles.tab}
          >
            <Icon
              name={selected ? ICONS[name] : `${ICONS[name]}-outline`}
              size={22}
              color={selected ? colors.brand : colors.muted}
            />
            <Text
              variant="caption"
              color={selected ? colors.ink : colors.muted}
              maxFontSizeMultiplier={BAR_GROWTH}
            >
              {t(`tabs.${name}`)}
            </Text>
            <View style={[styles.dot, selected && styles.litDot]} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.page },
  tab: { ...layout.centred, flex: 1, gap: 1, paddingTop: 5, paddingBottom: 3 },
  dot: { width: 5, height: 5, borderRadius: 3 },
  litDot: { backgroundColor: colors.brand },
});
