import { View } from 'react-native';
import { colors, layout } from '../../constants/theme';
import { useTexts } from '../../hooks/common/useTexts';
import { Text } from '../common/Text';

export function DayTotals({ day }) {
  const { t, format } = useTexts();
  return (
    <View accessible testID={`earnings-${day.date}`} style={layout.row}>
      <View style={layout.fill}>
        <Text variant="strong">{format.shortDay(day.date)}</Text>
        <Text variant="small" color={colors.muted}>
          {`${t('earnings.deliveries', { count: day.deliveries })} · ${format.hours(day.presenceMinutes)}`}
        </Text>
      </View>
      <Text variant="heading">{format.money(day.amount, day.currency)}</Text>
    </View>
  );
}
