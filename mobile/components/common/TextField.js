import { Row } from './Row';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, fonts, radii, tones } from '../../constants/theme';
import { Hint, Text } from './Text';

/** A react-hook-form field with its label and error. `describe(value)` gives a note beside the label. */
export function TextField({ control, name, rules, label, describe, accessory, ...input }) {
  const { field, fieldState } = useController({ control, name, rules });
  const { ref, value, onChange, onBlur } = field;
  return (
    <View style={styles.field}>
      <Row>
        <Text variant="strong" fill>
          {label}
        </Text>
        {describe && <Hint>{describe(value)}</Hint>}
      </Row>
      <View style={[styles.box, fieldState.error && styles.invalid]}>
        <TextInput
          ref={ref}
          testID={name}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          style={[styles.input, input.multiline && styles.multiline]}
          {...input}
        />
        {accessory}
      </View>
      <FieldError error={fieldState.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    borderRadius: radii.section,
    borderWidth: 1,
    borderColor: colors.muted,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: tones.bad.color },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 54,
    paddingHorizontal: 14,
    borderRadius: radii.section,
    fontFamily: fonts.semiBold,
    fontSize: 16,
    color: colors.ink,
  },
  multiline: { minHeight: 104, paddingVertical: 12, textAlignVertical: 'top' },
});

export function FieldError({ error }) {
  if (!error) return null;
  return (
    <View role="alert" aria-live="polite">
      <Text variant="small" tone="bad">
        {error.message}
      </Text>
    </View>
  );
}
