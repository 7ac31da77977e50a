import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { colors, tones } from '../../constants/theme';
import { useJustChanged } from '../../hooks/common/useJustChanged';
import { Button, Text } from '../common';

const REST_MS = 800;

/** The large button. Each new one ignores taps at first, so that repeated taps advance one step. */
export function StepButton({ step, hint, warning, restMs = REST_MS, testID = 'step-button', ...button }) {
  const focused = useIsFocused();
  const resting = useJustChanged(`${step} ${focused}`, restMs);
  return (
    <>
      {hint ? (
        <Text
          aria-live="polite"
          variant={warning ? 'strong' : 'small'}
          color={warning ? tones.warn.color : colors.mutedOnGrey}
          style={styles.hint}
        >
          {hint}
        </Text>
      ) : null}
      <Button large testID={focused ? testID : undefined} resting={resting || !focused} {...button} />
    </>
  );
}

const styles = StyleSheet.create({ hint: { textAlign: 'center' } });
