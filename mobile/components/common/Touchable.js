import { useContext } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { sizes } from '../../constants/theme';
import { Steadiness } from './Steady';

/** Anything that can be tapped: big enough for a glove, and visibly pressed. */
export function Touchable({ role = 'button', style, disabled, onPress, ...props }) {
  const { resting, wasAimed } = useContext(Steadiness);
  return (
    <Pressable
      role={role}
      disabled={disabled || resting}
      onPress={(event) => wasAimed() && onPress(event)}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, minWidth: sizes.touch },
  pressed: { opacity: 0.65 },
});
