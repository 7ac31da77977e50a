import { StyleSheet, View } from 'react-native';
import { useTexts } from '../../hooks';
import { joinParts } from '../../utils/userText';
import { CardFooter, Fill, Hint, Row, Text } from '../common';
import { StopDot } from '../orders/StopDot';

/** One line of the sum. */
function TimeRow({ label, hint, time, children }) {
  return (
    <Row gap={10}>
      {children}
      <Fill>
        <Text variant="strong">{label}</Text>
        <Hint>{hint}</Hint>
      </Fill>
      <Text variant="strong">{time}</Text>
    </Row>
  );
}

function VisitRow({ visit, offer, isStacked }) {
  const { t, format } = useTexts();
  const { kind, name, address, orders, rideMinutes, stayMinutes } = visit;
  const codes = orders.map(({ id, code }) => (id === offer.id ? t('rate.thisOrder') : code));
  const place = kind === 'pickup' ? name : address;
  const ride = rideMinutes > 0 && t('rate.ride', { time: format.duration(rideMinutes) });
  const stay = t(`rate.stay.${kind}`, { time: format.duration(stayMinutes) });
  return (
    <TimeRow
      label={joinParts([place, isStacked && codes.join(', ')])}
      hint={joinParts([ride, stay], ', ')}
      time={format.duration(rideMinutes + stayMinutes)}
    >
      <StopDot kind={kind} />
    </TimeRow>
  );
}

/** How an offer's pay per hour is made up, stop by stop. With orders in hand, that is the whole trip. */
export function RateSum({ offer, verdict }) {
  const { t, format } = useTexts();
  const { visits, addedMinutes, fillsWait, payPerHour } = verdict;
  const isStacked = visits.some(({ orders }) => orders.some(({ id }) => id !== offer.id));
  const tripMinutes = visits.reduce((sum, visit) => sum + visit.rideMinutes + visit.stayMinutes, 0);
  const added = format.duration(addedMinutes);
  return (
    <View testID="rate" style={styles.rows}>
      {visits.map((visit) => (
        <VisitRow key={visit.number} visit={visit} offer={offer} isStacked={isStacked} />
      ))}
      <CardFooter style={styles.sum}>
        {isStacked && !fillsWait && (
          <TimeRow label={t('rate.without')} time={`−${format.duration(tripMinutes - addedMinutes)}`} />
        )}
        <TimeRow label={t('rate.added')} hint={fillsWait && t('rate.fillsWait')} time={added} />
        <Text variant="strong">
          {t('rate.result', {
            pay: format.money(offer.payout, offer.currency),
            time: added,
            rate: format.perHour(payPerHour, offer.currency),
          })}
        </Text>
      </CardFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 10, paddingBottom: 10 },
  sum: { flexDirection: 'column', flexWrap: 'nowrap', alignItems: 'stretch' },
});
