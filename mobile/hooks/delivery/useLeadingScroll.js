import { hasArrived } from '@courier-delivery/rules';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { radii } from '../../constants/theme';
import { usePlaceInTrip } from './useNextStop';

const SHORT_PHONE_HEIGHT = 720;

/** Brings each new stage into view. At a stop, a short phone gives the map's room to the code and the note. */
export function useLeadingScroll(order) {
  const { status } = order;
  const { door, wayBack } = usePlaceInTrip(order.id);
  const isThere = hasArrived(order) && door !== 'left' && !wayBack;
  const focused = useIsFocused();
  const page = useRef(null);
  const [mapHeight, setMapHeight] = useState(0);
  const isShortPhone = useWindowDimensions().height < SHORT_PHONE_HEIGHT;
  const y = isShortPhone && isThere ? Math.max(0, mapHeight - radii.sheet) : 0;
  useEffect(() => {
    if (focused) page.current.scrollTo({ y, animated: false });
  }, [status, door, y, focused]);
  return { page, isShortPhone, onMapLayout: ({ nativeEvent }) => setMapHeight(nativeEvent.layout.height) };
}
