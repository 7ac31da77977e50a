import { useDeferredValue, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { STAGE_ICONS } from '../../constants/appearances';
import { colors, layout, radii } from '../../constants/theme';
import { useTexts } from '../../hooks';
import { Icon, Text } from '../common';

const HIDDEN = 0.9;

/** Lies behind a circle, which seems to swell for a moment when the order reaches it. */
function Swell({ current }) {
  const scale = useSharedValue(HIDDEN);
  const before = useRef(current);
  useEffect(() => {
    if (current && !before.current)
      scale.set(withSequence(withTiming(1.25, { duration: 140 }), withSpring(HIDDEN)));
    before.current = current;
  }, [scale, current]);
  const swell = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={[styles.mark, styles.current, styles.behind, swell]} />;
}

export function StageMark({ stage, state, withWords }) {
  const { t } = useTexts();
  const colorIf = (strong) => (strong ? colors.ink : colors.muted);
  return (
    <View style={styles.stage}>
      {stage !== 'delivered' && <View style={[styles.link, state === 'done' && styles.current]} />}
      <Swell current={useDeferredValue(state) === 'current'} />
      <View style={[styles.mark, styles[state]]}>
        <Icon
          name={state === 'done' ? 'checkmark' : STAGE_ICONS[stage]}
          size={18}
          color={colorIf(state !== 'ahead')}
        />
      </View>
      {withWords && (
        <Text variant="caption" maxFontSizeMultiplier={1} color={colorIf(state === 'current')}>
          {t(`stage.${stage}`)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', gap: 2 },
  link: {
    position: 'absolute',
    top: 16,
    left: '50%',
    width: '100%',
    height: 3,
    backgroundColor: colors.line,
  },
  mark: { ...layout.centred, width: 34, height: 34, borderRadius: radii.round },
  behind: { position: 'absolute' },
  done: { backgroundColor: colors.brandTint },
  current: { backgroundColor: colors.brand },
  ahead: { backgroundColor: colors.page },
});
