import { StyleSheet, View } from 'react-native';
import { colors, layout, radii, tones } from '../../constants/theme';
import { useTexts } from '../../hooks/common/useTexts';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { StopDot } from '../orders/StopDot';
import { OrderCode } from './OrderCode';

/** The venue or the guest. On the way the address leads; once there, the code and the name. */
export function StopCard({ order, kind }) {
  const { t } = useTexts();
  const { venue, status } = order;
  const pickup = kind === 'pickup';
  const there = status === (pickup ? 'at_venue' : 'at_guest');
  const [name, address] = pickup ? [venue.name, venue.address] : [order.guestLabel, order.guestAddress];
  return (
    <Card style={styles.card}>
      {there && <OrderCode code={order.code} />}
      <View style={styles.label}>
        <StopDot kind={kind} />
        <Text role="heading" variant="label" color={colors.muted} style={layout.fill}>
          {pickup ? `${t('detail.pickup')} · ${t(`venue.${venue.type}`)}` : t('detail.handover')}
        </Text>
      </View>
      <View>
        <Text selectable variant="action">
          {there ? name : address}
        </Text>
        <Text selectable variant="strong" color={colors.mutedOnGrey}>
          {there ? address : name}
        </Text>
      </View>
      {!pickup && order.guestNote ? (
        <View style={styles.note}>
          <Icon name="chatbubble-ellipses" size={18} color={tones.warn.color} />
          <Text selectable variant="strong" style={layout.fill}>
            {order.guestNote}
          </Text>
        </View>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  label: { ...layout.row, gap: 8 },
  note: { ...layout.row, gap: 8, padding: 10, borderRadius: radii.section, backgroundColor: tones.warn.tint },
});
