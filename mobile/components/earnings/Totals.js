import { useTexts } from '../../hooks';
import { Card, Chip, Fill, Hint, Row, Text } from '../common';

/** Pay for cancelled orders is in the amount, though they are not deliveries. */
function Settled({ settled, currency }) {
  const { t, format } = useTexts();
  if (!(settled > 0)) return null;
  return <Hint>{t('earnings.settled', { amount: format.money(settled, currency) })}</Hint>;
}

export function DayTotals({ day }) {
  const { t, format } = useTexts();
  return (
    <Row accessible testID={`earnings-${day.date}`}>
      <Fill>
        <Text variant="strong">{format.shortDay(day.date)}</Text>
        <Hint>
          {`${t('earnings.deliveries', { count: day.deliveries })} · ${format.hours(day.presenceMinutes)}`}
        </Hint>
        <Settled {...day} />
      </Fill>
      <Text variant="heading">{format.money(day.amount, day.currency)}</Text>
    </Row>
  );
}

export function WeekTotals({ week }) {
  const { t, format } = useTexts();
  const deliveries = t('earnings.deliveries', { count: week.deliveries });
  return (
    <Card testID="week-totals" label={t('earnings.total')}>
      <Text variant="title">{format.money(week.amount, week.currency)}</Text>
      <Settled {...week} />
      <Row wrap>
        <Chip large tone="brand" icon="bag-check" label={deliveries} />
        <Chip large icon="time" label={format.hours(week.presenceMinutes)} />
      </Row>
    </Card>
  );
}
