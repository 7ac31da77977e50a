import { useNavigation } from '@react-navigation/native';
import { useReturn, useTexts } from '../../hooks';
import { joinParts } from '../../utils/userText';
import { Button, Card, Row } from '../common';
import { Place } from '../orders/Place';
import { CallButton } from './CallButton';

/** The way back with a cancelled order's goods. It stays until the courier says that they are back. */
export function ReturnCard({ order }) {
  const { id: orderId, code, venue } = order;
  const { t } = useTexts();
  const navigation = useNavigation();
  const { markReturned } = useReturn(orderId);
  return (
    <Card testID={`return-${orderId}`} label={t('goodsBack.title')}>
      <Place lead={venue.address} rest={joinParts([code, venue.name])} />
      <Row wrap>
        <Button
          icon="navigate"
          label={t('map.route')}
          onPress={() => navigation.navigate('RouteMap', { orderId })}
          grow
        />
        <CallButton whom="venue" order={order} grow />
      </Row>
      <Button icon="checkmark" label={t('goodsBack.done')} onPress={markReturned} />
    </Card>
  );
}
