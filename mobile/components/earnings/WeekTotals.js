import { View } from 'react-native';
import { layout } from '../../constants/theme';
import { useTexts } from '../../hooks/common/useTexts';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { Text } from '../common/Text';

export function WeekTotals({ week }) {
  const { t, format } = useTexts();
  return (
    <Card testID="week-totals" label={t('earnings.total')}>
      <Text variant="title">{format.money(week.amount, week.currency)}</Text>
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
