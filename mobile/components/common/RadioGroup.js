import { View } from 'react-native';
import { ChoiceRow } from './ChoiceRow';

export function RadioGroup({ label, options, labelOf, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <ChoiceRow
          key={option}
          role="radio"
          label={labelOf(option)}
          checked={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}
