import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radii } from '../../constants/theme';
import { isUnreachable, useOrdersInSequence, useTexts } from '../../hooks';
import { Fill, Hint, Text, Touchable } from '../common';
import { Countdown } from './Countdown';

/** The other orders in hand with what they need next, each one tap away. */
export function OtherOrders({ orderId }) {
  const { t } = useTexts();
  const navigation = useNavigation();
  const others = useOrdersInSequence().filter((order) => order.id !== orderId);
  if (others.length === 0) return null;
  return (
    <View style={styles.column}>
      {others.map((order) => (
        <Touchable
          key={order.id}
          testID={`switch-to-${order.id}`}
          onPress={() => navigation.setParams({ orderId: order.id })}
          style={styles.order}
        >
          <Fill>
            <Text variant="heading">{order.code}</Text>
            <Hint onGrey>
              {t(`needs.${isUnreachable(order) ? 'unreachable' : order.status}`, {
                venue: order.venue.name,
                address: order.guestAddress,
              })}
            </Hint>
          </Fill>
          <Countdown order={order} variant="heading" />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: 8 },
  order: {
    ...layout.row,
    gap: 6,
    paddingVertical: 8,
    paddingHorizontal: 16,
    borderRadius: radii.section,
    backgroundColor: colors.card,
  },
});
