import { handoverStop, isPickedUp, isTakeable, pickupStop } from '@courier-delivery/rules';
import { StyleSheet, View } from 'react-native';
import { layout, radii, tones } from '../../constants/theme';
import { useReadiness, useTexts } from '../../hooks';
import { joinParts } from '../../utils/userText';
import { Card, Chip, Fill, Icon, Label, Row, Text } from '../common';
import { Place } from '../orders/Place';
import { StopDot } from '../orders/StopDot';
import { CallButton } from './CallButton';
import { MissedPromise } from './MissedPromise';
import { OrderCode } from './OrderCode';
import { StopNumber } from './StopNumber';
import { StopTime } from './StopTime';

function GuestNote({ text, large }) {
  return (
    <View style={styles.note}>
      <Icon name="chatbubble-ellipses" size={18} color={tones.warn.color} />
      <Text selectable variant={large ? 'action' : 'strong'} fill>
        {text}
      </Text>
    </View>
  );
}

function Heading({ kind, visit, label }) {
  return (
    <Row gap={10}>
      {visit ? <StopNumber visit={visit} /> : <StopDot kind={kind} />}
      <Label fill>{label}</Label>
      {visit && <StopTime visit={visit} />}
    </Row>
  );
}

function NotReady({ order }) {
  const { t } = useTexts();
  const readiness = useReadiness(order);
  if (readiness?.kind !== 'readyIn') return null;
  return (
    <Row wrap>
      <Chip tone="warn" icon="hourglass" label={t('offers.readyIn', readiness)} />
    </Row>
  );
}

/** The address leads, except at the counter, where the code and the name do. */
function Counter({ order, visit }) {
  const { t } = useTexts();
  const { name, address } = pickupStop(order);
  const isThere = order.status === 'at_venue' && visit?.isReached;
  const label = joinParts([t('detail.pickup'), t(`venue.${order.venue.type}`)]);
  return (
    <>
      <Heading kind="pickup" visit={visit} label={label} />
      {isThere && <OrderCode code={order.code} />}
      <Row>
        <Fill>{isThere ? <Place lead={name} rest={address} /> : <Place lead={address} rest={name} />}</Fill>
        <CallButton iconOnly whom="venue" order={order} />
      </Row>
      {!isTakeable(order.status) && !isPickedUp(order) && <NotReady order={order} />}
    </>
  );
}

function Door({ order, visit }) {
  const { t } = useTexts();
  const { name, address } = handoverStop(order);
  const isThere = order.status === 'at_guest' && visit?.isReached;
  // At the door the note leads, since it is often the way in.
  const note = order.guestNote ? <GuestNote text={order.guestNote} large={isThere} /> : null;
  return (
    <>
      <Heading kind="handover" visit={visit} label={t('detail.handover')} />
      {isThere && note}
      {isThere && <OrderCode code={order.code} />}
      <Row>
        <Fill>
          <Place lead={address} rest={name ?? t('detail.nameLater')} />
        </Fill>
        <CallButton iconOnly whom="guest" order={order} />
      </Row>
      {!isThere && note}
      {visit && <MissedPromise visit={visit} />}
    </>
  );
}

/** One of an order's two stops. With its `visit` in the trip, it has a number and a time. */
export function StopDetails({ order, kind, visit }) {
  const Stop = kind === 'pickup' ? Counter : Door;
  return (
    <View testID={visit && `stop-${visit.number}`} style={styles.stop}>
      <Stop order={order} visit={visit} />
    </View>
  );
}

export function StopCard(props) {
  return (
    <Card>
      <StopDetails {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  stop: { gap: 4 },
  note: { ...layout.row, gap: 8, padding: 10, borderRadius: radii.section, backgroundColor: tones.warn.tint },
});
