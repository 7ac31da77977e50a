import { View } from 'react-native';
import { layout } from '../../constants/theme';
import { useTexts } from '../../hooks/common/useTexts';
import { Card, Chip, Hint, Text } from '../common';

/** Pay for cancelled orders is in the amount, though they are not deliveries. */
function Settled({ settled, currency }) {
  const { t, format } = useTexts();
  if (!(settled > 0)) return null;
  return <Hint>{t('earnings.settled', { amount: format.money(settled, currency) })}</Hint>;
}

export function DayTotals({ day }) {
  const { t, format } = useTexts();
  return (
    <View accessible testID={`earnings-${day.date}`} style={layout.row}>
      <View style={layout.fill}>
        <Text variant="strong">{format.shortDay(day.date)}</Text>
        <Hint>
          {`${t('earnings.deliveries', { count: day.deliveries })} · ${format.hours(day.presenceMinutes)}`}
        </Hint>
        <Settled {...day} />
      </View>
      <Text variant="heading">{format.money(day.amount, day.currency)}</Text>
    </View>
  );
}

export function WeekTotals({ week }) {
  const { t, format } = useTexts();
  return (
    <Card testID="week-totals" label={t('earnings.total')}>
      <Text variant="title">{format.money(week.amount, week.currency)}</Text>
      <Settled {...week} />
      <View style={layout.wrap}>
        <Chip
          large
          tone="brand"
          icon="bag-check"
          label={t('earnings.deliveries', { count: week.deliveries })}
        />
        <Chip large icon="time" label={format.hours(week.presenceMinutes)} />
      </View>
    </Card>
  );
}
