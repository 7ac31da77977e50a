import { AvailableList } from '../components/offers/AvailableList';
import { HeldOrderList } from '../components/orders/HeldOrderList';
import { OrdersHeader } from '../components/orders/OrdersHeader';
import { Screen } from '../components/Screen';
import { useFirstTab } from '../hooks';

export function OrdersScreen({ navigation, route }) {
  const firstTab = useFirstTab();
  const tab = route.params?.tab ?? firstTab;
  const selectTab = (selected) => navigation.setParams({ tab: selected });
  const open = (orderId) => navigation.navigate('OrderDetail', { orderId });

  return (
    <Screen header={<OrdersHeader tab={tab} onSelectTab={selectTab} />}>
      {tab === 'available' ? (
        <AvailableList onOpen={open} />
      ) : (
        <HeldOrderList onOpen={open} onSeeAvailable={() => selectTab('available')} />
      )}
    </Screen>
  );
}
