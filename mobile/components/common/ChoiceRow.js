import { StyleSheet } from 'react-native';
import { colors, layout, radii } from '../../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MARKS = {
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
};

/** A radio button or checkbox whose whole row is the target. `children` replace the plain label. */
export function ChoiceRow({ role, label, checked, style, children, ...props }) {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={checked}
      style={[styles.row, style, checked && styles.checked]}
      {...props}
    >
      <Icon
        name={checked ? MARKS[role].on : MARKS[role].off}
        size={26}
        color={checked ? colors.ink : colors.muted}
      />
      {children ?? (
        <Text variant="strong" fill>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, paddingHorizontal: 12, paddingVertical: 6, borderRadius: radii.section },
  checked: { backgroundColor: colors.brandTint },
});
