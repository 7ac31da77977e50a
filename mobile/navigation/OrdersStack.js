import { createStackNavigator } from '@react-navigation/stack';
import { layout } from '../constants/theme';
import { OrderDetailScreen } from '../screens/OrderDetailScreen';
import { OrdersScreen } from '../screens/OrdersScreen';
import { PickupCheckScreen } from '../screens/PickupCheckScreen';
import { ProblemReportScreen } from '../screens/ProblemReportScreen';
import { RouteMapScreen } from '../screens/RouteMapScreen';

const Stack = createStackNavigator();
// On the web, a card scrolls only if it is told to fill the screen.
const OPTIONS = { headerShown: false, cardStyle: layout.fill };

export function OrdersStack() {
  return (
    <Stack.Navigator screenOptions={OPTIONS}>
      <Stack.Screen name="OrderList" component={OrdersScreen} />
      <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
      <Stack.Screen name="PickupCheck" component={PickupCheckScreen} />
      <Stack.Screen name="RouteMap" component={RouteMapScreen} />
      <Stack.Screen
        name="ProblemReport"
        component={ProblemReportScreen}
        getId={({ params }) => params.orderId}
      />
    </Stack.Navigator>
  );
}
