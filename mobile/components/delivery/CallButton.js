import { usePhoneCall, useTexts } from '../../hooks';
import { Button, IconButton } from '../common';

/** Calls the order's `guest` or `venue`, or `dispatch`. It shows only where the number is known. */
export function CallButton({ whom, order, iconOnly, ...props }) {
  const { t } = useTexts();
  const dial = usePhoneCall(whom, order);
  if (!dial) return null;

  const call = { icon: 'call', label: t(`call.${whom}`), onPress: dial };
  return iconOnly ? <IconButton filled {...call} /> : <Button {...call} {...props} />;
}
