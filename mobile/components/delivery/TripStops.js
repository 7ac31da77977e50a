import { dueAt, nextStopOf, readyAt } from '@courier-delivery/rules';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { colors, layout, sizes } from '../../constants/theme';
import { findVisit, usePlan, useTexts, useVisits } from '../../hooks';
import { Button, Card, Fill, Hint, Row, Text, Touchable } from '../common';
import { StopDot } from '../orders/StopDot';
import { MissedPromise } from './MissedPromise';
import { StopDetails } from './StopCard';
import { STOP_NUMBER_SIZE, StopNumber } from './StopNumber';
import { StopTime } from './StopTime';

const MINUTE = 60_000;

/** The wait for the bags at a counter, or how a door stands against its deadline. */
function Outlook({ visit }) {
  const { t, format } = useTexts();
  const say = (key, minutes, tone) => (
    <Text variant="caption" tone={tone}>
      {t(key, { time: format.duration(minutes) })}
    </Text>
  );

  if (visit.kind === 'pickup') {
    const waitMs = Math.max(...visit.orders.map(readyAt)) - visit.arriveAt;
    return waitMs >= MINUTE && say('trip.wait', Math.round(waitMs / MINUTE), 'warn');
  }
  const spareMs = Math.min(...visit.orders.map((order) => dueAt(order))) - visit.doneAt;
  if (spareMs < 0) return say('detail.lateBy', Math.ceil(-spareMs / MINUTE), 'bad');
  return say('trip.spare', Math.floor(spareMs / MINUTE), 'neutral');
}

/** A stop in one line. It opens an order that it serves, other than the `open` one. */
function StopRow({ visit, open, joinsAbove, joinsBelow }) {
  const { t } = useTexts();
  const navigation = useNavigation();
  const other = visit.orders.find(({ id }) => id !== open.id);
  const codes = visit.orders.map(({ code }) => code).join(', ');
  const Surface = other ? Touchable : View;
  const opening = other && { onPress: () => navigation.setParams({ orderId: other.id }) };

  return (
    <Surface testID={`stop-${visit.number}`} style={styles.row} {...opening}>
      {joinsAbove && <View style={[styles.line, styles.lineAbove]} />}
      {joinsBelow && <View style={[styles.line, styles.lineBelow]} />}
      <StopNumber visit={visit} />
      <View style={styles.words}>
        <Row gap={8}>
          <Text variant="strong" fill>
            {visit.kind === 'pickup' ? visit.name : visit.address}
          </Text>
          <StopTime visit={visit} />
        </Row>
        <View style={styles.details}>
          <Hint>{t(visit.isReturn ? `trip.again.${visit.kind}` : `trip.${visit.kind}`, { codes })}</Hint>
          <Outlook visit={visit} />
          <MissedPromise visit={visit} />
        </View>
      </View>
    </Surface>
  );
}

/** A door that was left has no number or time, but its bag is still in hand. */
function LeftDoorRow({ order }) {
  const { t } = useTexts();
  const navigation = useNavigation();
  return (
    <Touchable
      testID="left-door"
      style={styles.row}
      onPress={() => navigation.setParams({ orderId: order.id })}
    >
      <View style={styles.noNumber}>
        <StopDot kind="handover" />
      </View>
      <Fill>
        <Text variant="strong">{order.guestAddress}</Text>
        <Hint>{`${order.code} · ${t('trip.doorLeft')}`}</Hint>
      </Fill>
    </Touchable>
  );
}

/** The other orders at the open order's stop. At a door they have no row of their own to be opened from. */
function AlsoHere({ visit, open }) {
  const { t } = useTexts();
  const navigation = useNavigation();
  const others = visit.orders.filter(({ id }) => id !== open.id);
  if (others.length === 0) return null;
  if (visit.kind === 'pickup') {
    return <Hint>{t('trip.alsoHere', { codes: others.map(({ code }) => code).join(', ') })}</Hint>;
  }
  return others.map(({ id, code }) => (
    <Button
      key={id}
      label={t('trip.alsoHere', { codes: code })}
      onPress={() => navigation.setParams({ orderId: id })}
    />
  ));
}

/** The whole trip as numbered stops. The one that the open order needs next is given in full. */
export function TripStops({ order }) {
  const visits = useVisits();
  const own = findVisit(visits, nextStopOf(order));
  const isRow = (visit) => Boolean(visit) && visit !== own;
  const leftDoors = usePlan().stops.filter((stop) => stop.left && stop.order.id !== order.id);

  return (
    <Card testID="trip" gap={0} style={styles.card}>
      {visits.map((visit, index) =>
        visit === own ? (
          <View
            key="own"
            style={[styles.own, index > 0 && styles.ruleAbove, visit !== visits.at(-1) && styles.ruleBelow]}
          >
            <StopDetails order={order} kind={visit.kind} visit={visit} />
            <AlsoHere visit={visit} open={order} />
          </View>
        ) : (
          <StopRow
            key={visit.number}
            visit={visit}
            open={order}
            joinsAbove={isRow(visits[index - 1])}
            joinsBelow={isRow(visits[index + 1])}
          />
        ),
      )}
      {leftDoors.map((stop) => (
        <LeftDoorRow key={stop.order.id} order={stop.order} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 6 },
  own: { gap: 4, paddingVertical: 8, borderColor: colors.line },
  ruleAbove: { borderTopWidth: 1 },
  ruleBelow: { borderBottomWidth: 1 },
  row: { ...layout.row, gap: 10, minHeight: sizes.touch },
  noNumber: { width: STOP_NUMBER_SIZE, alignItems: 'center' },
  words: { flex: 1, paddingVertical: 3 },
  details: { ...layout.spread, alignItems: 'baseline', columnGap: 8 },
  line: {
    position: 'absolute',
    left: STOP_NUMBER_SIZE / 2 - 1,
    width: 2,
    height: '50%',
    backgroundColor: colors.line,
  },
  lineAbove: { top: 0 },
  lineBelow: { bottom: 0 },
});
