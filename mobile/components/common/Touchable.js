import { Pressable, StyleSheet } from 'react-native';
import { sizes } from '../../constants/theme';

/** Anything that can be tapped: big enough for a glove, and visibly pressed. */
export function Touchable({ role = 'button', style, ...props }) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, minWidth: sizes.touch },
  pressed: { opacity: 0.65 },
});
