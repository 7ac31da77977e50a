import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { colors } from '../../constants/theme';
import { useTexts } from '../../hooks';
import { daysFromTo, mondayOf, monthOf, plusDays } from '../../utils/days';
import { Card, Pager, Text } from '../common';
import { CalendarDay } from './CalendarDay';

// The library's own header has neither our language nor labelled arrows.
const NoHeader = () => null;
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 2 };

export function MonthCalendar({ day, today, shiftDays, onSelectDay, onMoveMonth }) {
  const { t, format } = useTexts();
  const markedDates = Object.fromEntries(
    [...shiftDays, today, day].map((each) => [
      each,
      { marked: shiftDays.includes(each), today: each === today, selected: each === day },
    ]),
  );
  return (
    <Card style={styles.card}>
      <Pager
        title={format.month(day)}
        previous={{ label: t('schedule.previous'), onPress: () => onMoveMonth(-1) }}
        next={{ label: t('schedule.next'), onPress: () => onMoveMonth(1) }}
      />
      <View aria-hidden style={styles.weekdays}>
        {daysFromTo(mondayOf(day), plusDays(mondayOf(day), 6)).map((weekday) => (
          <Text key={weekday} variant="label" color={colors.muted} fill centred>
            {format.weekdayInitial(weekday)}
          </Text>
        ))}
      </View>
      <Calendar
        key={monthOf(day)}
        current={day}
        firstDay={1}
        hideExtraDays
        customHeader={NoHeader}
        dayComponent={CalendarDay}
        markedDates={markedDates}
        onDayPress={({ dateString }) => onSelectDay(dateString)}
        theme={THEME}
        style={styles.calendar}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, padding: 4, paddingBottom: 12 },
  weekdays: { flexDirection: 'row' },
  calendar: { paddingLeft: 0, paddingRight: 0 },
});
