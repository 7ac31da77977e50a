import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radii } from '../../constants/theme';
import { useOrdersInSequence } from '../../hooks/orders/useOrders';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Countdown } from './Countdown';

/** The other orders in hand with their countdowns, each one tap away. */
export function OtherOrders({ orderId }) {
  const navigation = useNavigation();
  const others = useOrdersInSequence().filter((order) => order.id !== orderId);
  if (others.length === 0) return null;
  return (
    <View style={styles.row}>
      {others.map((order) => (
        <Touchable
          key={order.id}
          testID={`switch-to-${order.id}`}
          onPress={() => navigation.setParams({ orderId: order.id })}
          style={styles.order}
        >
          <Text variant="strong" color={colors.mutedOnGrey}>
            {order.code}
          </Text>
          <Countdown order={order} variant="heading" />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.wrap, gap: 8 },
  order: {
    ...layout.row,
    gap: 6,
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingHorizontal: 12,
    borderRadius: radii.section,
    backgroundColor: colors.card,
  },
});
