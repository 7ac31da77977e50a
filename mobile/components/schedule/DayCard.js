import { View } from 'react-native';
import { colors, layout } from '../../constants/theme';
import { useTexts } from '../../hooks/common/useTexts';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { Text } from '../common/Text';
import { CardFooter } from '../common/CardFooter';

export function DayCard({ day, shifts = [], minutesLogged }) {
  const { t, format } = useTexts();
  return (
    <Card label={format.longDay(day)}>
      {shifts.map(({ id, startAt, endAt, zoneId }) => (
        <View key={id} style={layout.wrap}>
          <Text variant="heading">{`${format.time(startAt)} – ${format.time(endAt)}`}</Text>
          <Chip tone="brand" icon="location" label={t('schedule.zone', { zone: zoneId })} />
        </View>
      ))}
      {shifts.length === 0 && <Text color={colors.mutedOnGrey}>{t('schedule.noShiftThatDay')}</Text>}
      <CardFooter>
        <Text variant="small" color={colors.muted} style={layout.fill}>
          {t('schedule.logged')}
        </Text>
        <Text variant="heading">{format.hours(minutesLogged)}</Text>
      </CardFooter>
    </Card>
  );
}
