import Ionicons from '@expo/vector-icons/Ionicons';
import { colors } from '../../constants/theme';

/** Always decoration: the control around it carries the label. */
export function Icon({ name, size = 20, color = colors.ink }) {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}
