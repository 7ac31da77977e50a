import { RefreshControl } from 'react-native';
import { colors } from '../../constants/theme';
import { useRefresh } from '../../hooks';

/** A scroll view's `refreshControl`, for the orders or for `reload`. Android hands it the list as children. */
export function PullToRefresh({ reload, ...props }) {
  const { refreshing, refresh } = useRefresh(reload);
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
