import { useContext } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { sizes } from '../../constants/theme';
import { noteTap } from '../../utils/lastTap';
import { Steadiness } from './Steady';

/**
 * Anything that can be tapped: big enough for a glove, and visibly pressed. `ignoresSecondTap` is for what the first
 * of a double tap may uncover, by closing a notice for one.
 */
export function Touchable({ role = 'button', style, disabled, ignoresSecondTap, onPress, ...props }) {
  const { resting, wasAimed } = useContext(Steadiness);

  function press(event) {
    const isSecondTap = noteTap(event?.nativeEvent);
    if (wasAimed() && !(ignoresSecondTap && isSecondTap)) onPress(event);
  }

  return (
    <Pressable
      role={role}
      disabled={disabled || resting}
      onPress={press}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, minWidth: sizes.touch },
  pressed: { opacity: 0.65 },
});
