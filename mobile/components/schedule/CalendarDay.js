import { StyleSheet, View } from 'react-native';
import { colors, layout, radii } from '../../constants/theme';
import { useTexts } from '../../hooks';
import { Text, Touchable } from '../common';

/** react-native-calendars' `dayComponent`. */
export function CalendarDay({ date, marking = {}, onPress }) {
  const { t, format } = useTexts();
  const { marked, selected, today } = marking;
  const day = format.longDay(date.dateString);
  return (
    <Touchable
      testID={`day-${date.dateString}`}
      aria-label={marked ? t('schedule.withShift', { day }) : day}
      onPress={() => onPress(date)}
      style={[styles.day, marked && styles.marked, today && styles.today, selected && styles.selected]}
    >
      <Text variant="strong" maxFontSizeMultiplier={1.4}>
        {date.day}
      </Text>
      {marked && <View testID="shift-mark" style={styles.dot} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: { ...layout.centred, minWidth: 40, minHeight: 40, borderRadius: radii.section },
  marked: { backgroundColor: colors.brandTint },
  today: { borderWidth: 2, borderColor: colors.ink },
  selected: { backgroundColor: colors.brand },
  dot: { position: 'absolute', bottom: 3, width: 5, height: 5, borderRadius: 3, backgroundColor: colors.ink },
});
