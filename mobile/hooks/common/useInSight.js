import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';

/** Whether this screen is the top one of an app that is in front. */
export function useInSight() {
  const focused = useIsFocused();
  return useSelector(({ device }) => device.inFront) && focused;
}
