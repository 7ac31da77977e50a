import { stopsOf } from '@courier-delivery/rules';
import { StyleSheet, View } from 'react-native';
import { layout, radii, tones } from '../../constants/theme';
import { useReadiness, useTexts } from '../../hooks';
import { Card, Chip, Icon, Label, Row, Text } from '../common';
import { Place } from '../orders/Place';
import { StopDot } from '../orders/StopDot';
import { CallButton } from './CallButton';
import { OrderCode } from './OrderCode';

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

/** The venue or the guest. The address leads, except at the counter, where the code and the name do. */
export function StopCard({ order, kind }) {
  const { t } = useTexts();
  const { venue, status } = order;
  const pickup = kind === 'pickup';
  const there = status === (pickup ? 'at_venue' : 'at_guest');
  const readiness = useReadiness(order);
  const { name, address } = stopsOf(order).find((stop) => stop.kind === kind);
  const venueType = t(`venue.${venue.type}`);
  const [lead, rest] =
    there && pickup ? [name, `${venueType} · ${address}`] : [address, name ?? t('detail.nameLater')];
  const note = !pickup && order.guestNote ? <GuestNote text={order.guestNote} large={there} /> : null;
  return (
    <Card gap={4}>
      {there ? (
        <OrderCode code={order.code} />
      ) : (
        <Row gap={8}>
          <StopDot kind={kind} />
          <Label fill>{pickup ? `${t('detail.pickup')} · ${venueType}` : t('detail.handover')}</Label>
        </Row>
      )}
      <Place lead={lead} rest={rest}>
        {there && note}
      </Place>
      {!there && note}
      {pickup && ['accepted', 'at_venue'].includes(status) && readiness?.kind === 'readyIn' && (
        <Row wrap>
          <Chip tone="warn" icon="hourglass" label={t('offers.readyIn', readiness)} />
        </Row>
      )}
      <CallButton whom={pickup ? 'venue' : 'guest'} order={order} style={styles.call} />
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { ...layout.row, gap: 8, padding: 10, borderRadius: radii.section, backgroundColor: tones.warn.tint },
  call: { marginTop: 6 },
});
