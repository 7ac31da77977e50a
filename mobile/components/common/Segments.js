import { StyleSheet, View } from 'react-native';
import { colors, fonts, layout, radii, shadows } from '../../constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `segments` are `{key, label, count}`. */
export function Segments({ segments, selected, onSelect }) {
  return (
    <View role="tablist" style={styles.track}>
      {segments.map(({ key, label, count }) => (
        <Touchable
          key={key}
          role="tab"
          testID={`tab-${key}`}
          aria-label={`${label}, ${count}`}
          aria-selected={key === selected}
          onPress={() => onSelect(key)}
          style={[styles.segment, label.includes(' ') && styles.wrapping, key === selected && styles.raised]}
        >
          <Text
            variant="small"
            color={key === selected ? colors.ink : colors.mutedOnGrey}
            style={styles.label}
          >
            {label}
          </Text>
          <View style={[styles.bubble, key === selected && styles.litBubble]}>
            <Text variant="caption">{count}</Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    marginHorizontal: 12,
    marginBottom: 10,
    padding: 3,
    borderRadius: radii.section,
    backgroundColor: colors.page,
  },
  segment: {
    ...layout.row,
    flexGrow: 1,
    gap: 6,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: 13,
  },
  // A label of one word would break in the middle.
  wrapping: { flexShrink: 1 },
  raised: { backgroundColor: colors.card, ...shadows.raised },
  label: { flexShrink: 1, fontFamily: fonts.extraBold },
  bubble: {
    ...layout.centred,
    minWidth: 24,
    minHeight: 22,
    paddingHorizontal: 5,
    borderRadius: radii.round,
    backgroundColor: colors.line,
  },
  litBubble: { backgroundColor: colors.brand },
});
