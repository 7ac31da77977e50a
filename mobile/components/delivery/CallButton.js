import { useDispatchPhone, useLinks, useTexts } from '../../hooks';
import { Button, IconButton } from '../common';

/** Calls the order's `guest` or `venue`, or `dispatch`. It shows only where the number is known. */
export function CallButton({ whom, order, iconOnly, ...props }) {
  const { t } = useTexts();
  const { openDialler } = useLinks();
  const dispatchPhone = useDispatchPhone();
  const numbers = { guest: order?.guestPhone, venue: order?.venue.phone, dispatch: dispatchPhone };
  if (!numbers[whom]) return null;

  const call = { icon: 'call', label: t(`call.${whom}`), onPress: () => openDialler(numbers[whom]) };
  return iconOnly ? <IconButton filled {...call} /> : <Button {...call} {...props} />;
}
