import { RefreshControl } from 'react-native';
import { colors } from '../../constants/theme';
import { useRefresh } from '../../hooks/orders/useOrdersOverview';

/** A scroll view's `refreshControl`. Android hands it the list as children, hence the props. */
export function PullToRefresh(props) {
  const { refreshing, refresh } = useRefresh();
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={colors.brand}
      colors={[colors.brand]}
      {...props}
    />
  );
}
