import { StyleSheet, View } from 'react-native';
import { usePhoneCall, useTexts } from '../../hooks';
import { Button, Hint, IconButton, Text } from '../common';

/**
 * Calls the order's `guest` or `venue`, or `dispatch`. It shows only where the number is known. One that can't be
 * dialled as it stands is shown as text.
 */
export function CallButton({ whom, order, iconOnly, ...props }) {
  const { t } = useTexts();
  const { number, dial } = usePhoneCall(whom, order);
  if (!number) return null;

  const label = t(`call.${whom}`);
  if (!dial) {
    return (
      <View style={iconOnly ? styles.beside : styles.alone}>
        <Hint onGrey>{label}</Hint>
        <Text selectable variant="strong">
          {number}
        </Text>
      </View>
    );
  }
  const call = { icon: 'call', label, onPress: dial };
  return iconOnly ? <IconButton filled {...call} /> : <Button {...call} {...props} />;
}

const styles = StyleSheet.create({
  beside: { maxWidth: '45%' },
  alone: { width: '100%' },
});
