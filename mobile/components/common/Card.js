import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows } from '../../constants/theme';
import { Label } from './Text';
import { Touchable } from './Touchable';

const CardButton = (props) => <Touchable ignoresSecondTap {...props} />;

/** With `onPress`, the whole card is one button. */
export function Card({ label, gap = 10, style, children, ...props }) {
  const Surface = props.onPress ? CardButton : View;
  return (
    <Surface style={[styles.card, { gap }, style]} {...props}>
      {label ? <Label>{label}</Label> : null}
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.card, borderRadius: radii.card, padding: 16, ...shadows.card },
});
