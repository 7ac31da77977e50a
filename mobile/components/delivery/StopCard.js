import { stopsOf } from '@courier-delivery/rules';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radii, tones } from '../../constants/theme';
import { useTexts } from '../../hooks/common/useTexts';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { StopDot } from '../orders/StopDot';
import { OrderCode } from './OrderCode';

function GuestNote({ text }) {
  return (
    <View style={styles.note}>
      <Icon name="chatbubble-ellipses" size={18} color={tones.warn.color} />
      <Text selectable variant="strong" style={layout.fill}>
        {text}
      </Text>
    </View>
  );
}

/** The venue or the guest. On the way the address leads; once there, the code, the name and the note. */
export function StopCard({ order, kind }) {
  const { t } = useTexts();
  const { venue, status } = order;
  const pickup = kind === 'pickup';
  const there = status === (pickup ? 'at_venue' : 'at_guest');
  const { name, address } = stopsOf(order).find((stop) => stop.kind === kind);
  const venueType = t(`venue.${venue.type}`);
  const note = !pickup && order.guestNote ? <GuestNote text={order.guestNote} /> : null;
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
        {there ? name : address}
      </Text>
      {there && note}
      <Text selectable variant="strong" color={colors.mutedOnGrey}>
        {there ? [pickup && venueType, address].filter(Boolean).join(' · ') : name}
      </Text>
      {!there && note}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
  label: { ...layout.row, gap: 8 },
  note: { ...layout.row, gap: 8, padding: 10, borderRadius: radii.section, backgroundColor: tones.warn.tint },
});
