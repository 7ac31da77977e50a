import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { colors, layout } from '../../constants/theme';
import { useTexts } from '../../hooks/common/useTexts';
import { useReturns } from '../../hooks/orders/useOrders';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { CallButton } from './CallButton';

/** The way back with a cancelled order's goods. It stays until the courier says that they are back. */
export function ReturnCard({ order }) {
  const { id: orderId, code, venue } = order;
  const { t } = useTexts();
  const navigation = useNavigation();
  const { markReturned } = useReturns();
  return (
    <Card testID={`return-${orderId}`} label={t('goodsBack.title')}>
      <View>
        <Text selectable variant="action">
          {venue.address}
        </Text>
        <Text variant="strong" color={colors.mutedOnGrey}>{`${code} · ${venue.name}`}</Text>
      </View>
      <View style={layout.wrap}>
        <Button
          kind="secondary"
          icon="navigate"
          label={t('map.route')}
          onPress={() => navigation.navigate('RouteMap', { orderId })}
          style={styles.action}
        />
        <CallButton whom="venue" order={order} style={styles.action} />
      </View>
      <Button
        kind="secondary"
        icon="checkmark"
        label={t('goodsBack.done')}
        onPress={() => markReturned(orderId)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
