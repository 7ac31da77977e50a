import { useDispatchPhone, useLinks, useTexts } from '../../hooks';
import { Button } from '../common';

/** Calls the order's `guest` or `venue`, or `dispatch`. It shows only where the number is known. */
export function CallButton({ whom, order, ...props }) {
  const { t } = useTexts();
  const { openDialler } = useLinks();
  const number = { guest: order?.guestPhone, venue: order?.venue.phone, dispatch: useDispatchPhone() }[whom];
  if (!number) return null;
  return <Button icon="call" label={t(`call.${whom}`)} onPress={() => openDialler(number)} {...props} />;
}
