import { StyleSheet, View } from 'react-native';
import { layout, radii, tones } from '../../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function Chip({ label, icon, tone = 'neutral', large }) {
  const { color, tint } = tones[tone];
  return (
    <View style={[styles.chip, large && styles.large, { backgroundColor: tint }]}>
      {icon ? <Icon name={icon} size={large ? 18 : 14} color={color} /> : null}
      <Text variant={large ? 'strong' : 'caption'} color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...layout.row,
    gap: 5,
    maxWidth: '100%',
    // Fully round at one line, and still clear of the words at three.
    borderRadius: radii.section,
    paddingHorizontal: 9,
    paddingVertical: 4,
  },
  large: { paddingHorizontal: 11, paddingVertical: 6 },
  label: { flexShrink: 1 },
});
