import { stopsOf } from '@courier-delivery/rules';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radii, tones } from '../../constants/theme';
import { useTexts } from '../../hooks/common/useTexts';
import { useReadiness } from '../../hooks/offers/useOfferAssessment';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { StopDot } from '../orders/StopDot';
import { CallButton } from './CallButton';
import { OrderCode } from './OrderCode';

function GuestNote({ text, large }) {
  return (
    <View style={styles.note}>
      <Icon name="chatbubble-ellipses" size={18} color={tones.warn.color} />
      <Text selectable variant={large ? 'action' : 'strong'} style={layout.fill}>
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
    <Card style={styles.card}>
      {there ? (
        <OrderCode code={order.code} />
      ) : (
        <View style={styles.label}>
          <StopDot kind={kind} />
          <Text role="heading" variant="label" color={colors.muted} style={layout.fill}>
            {pickup ? `${t('detail.pickup')} · ${venueType}` : t('detail.handover')}
          </Text>
        </View>
      )}
      <Text selectable variant="action">
        {lead}
      </Text>
      {there && note}
      <Text selectable variant="strong" color={colors.mutedOnGrey}>
        {rest}
      </Text>
      {!there && note}
      {pickup && ['accepted', 'at_venue'].includes(status) && readiness?.kind === 'readyIn' && (
        <View style={layout.wrap}>
          <Chip tone="warn" icon="hourglass" label={t('offers.readyIn', readiness)} />
        </View>
      )}
      <CallButton whom={pickup ? 'venue' : 'guest'} order={order} style={styles.call} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
  label: { ...layout.row, gap: 8 },
  note: { ...layout.row, gap: 8, padding: 10, borderRadius: radii.section, backgroundColor: tones.warn.tint },
  call: { marginTop: 6 },
});
