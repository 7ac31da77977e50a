import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '../../constants/theme';
import { WAITS } from '../../constants/waits';
import { useJustChanged } from '../../hooks';
import { tapWithin, THUMB_REACH } from '../../utils/lastTap';

/** From the foot of the screen to the top of the step button: the tab bar, the footer's margin and the button. */
const BUTTON_TOP = 56 + 10 + sizes.stepButton;

/**
 * Goes over the step button. If that has appeared where the courier just tapped, this covers that one spot for a
 * moment, and the rest of the button works.
 */
export function SecondTapShield() {
  const [tap] = useState(() => tapWithin(WAITS.secondTapMs));
  const isUp = useJustChanged(tap, WAITS.secondTapMs);
  const buttonTop = useWindowDimensions().height - useSafeAreaInsets().bottom - BUTTON_TOP;
  const wasOverButton = tap?.y >= buttonTop - THUMB_REACH;
  if (!isUp || !wasOverButton) return null;
  return <View collapsable={false} style={[styles.shield, { left: tap.x - sizes.gutter - THUMB_REACH }]} />;
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', top: 0, bottom: 0, width: 2 * THUMB_REACH },
});
