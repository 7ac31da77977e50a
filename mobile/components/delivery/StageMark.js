import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { STAGE_ICONS } from '../../constants/appearances';
import { colors, layout, radii } from '../../constants/theme';
import { Icon } from '../common';

const LOOKS = {
  done: { fill: colors.brandTint, ink: colors.ink },
  current: { fill: colors.brand, ink: colors.ink },
  ahead: { fill: colors.page, ink: colors.muted },
};

/** One circle in the row of stages. It swells for a moment when the order reaches it. */
export function StageMark({ stage, state }) {
  const scale = useSharedValue(1);
  const before = useRef(state);
  useEffect(() => {
    if (state === 'current' && before.current !== state)
      scale.set(withSequence(withTiming(1.25, { duration: 140 }), withSpring(1)));
    before.current = state;
  }, [scale, state]);
  const swell = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <Animated.View style={[styles.mark, { backgroundColor: LOOKS[state].fill }, swell]}>
      <Icon name={state === 'done' ? 'checkmark' : STAGE_ICONS[stage]} size={18} color={LOOKS[state].ink} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  mark: { ...layout.centred, width: 34, height: 34, borderRadius: radii.round },
});
