import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/theme';
import { useTexts } from '../../hooks/common/useTexts';
import { useMarkReturned } from '../../hooks/orders/useOrders';
import { Button, Card } from '../common';
import { Place } from '../orders/Place';
import { CallButton } from './CallButton';

/** The way back with a cancelled order's goods. It stays until the courier says that they are back. */
export function ReturnCard({ order }) {
  const { id: orderId, code, venue } = order;
  const { t } = useTexts();
  const navigation = useNavigation();
  const markReturned = useMarkReturned();
  return (
    <Card testID={`return-${orderId}`} label={t('goodsBack.title')}>
      <Place lead={venue.address} rest={`${code} · ${venue.name}`} />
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
