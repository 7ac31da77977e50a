import { useContext } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { sizes } from '../../constants/theme';
import { isSecondTap, noteTap } from '../../utils/lastTap';
import { Steadiness } from './Steady';

/**
 * Anything that can be tapped: big enough for a glove, and visibly pressed. `ignoresSecondTap` is for a control
 * that the first tap of a double one may uncover, as when it closes a notice.
 */
export function Touchable({ role = 'button', style, disabled, ignoresSecondTap, onPress, ...props }) {
  const { resting, wasAimed } = useContext(Steadiness);

  function press(event) {
    const touch = event?.nativeEvent ?? {};
    if (!wasAimed() || (ignoresSecondTap && isSecondTap(touch))) return;
    noteTap(touch);
    onPress(event);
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
