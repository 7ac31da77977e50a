import { useTexts } from '../../hooks/common/useTexts';
import { useGoneReason } from '../../hooks/offers/useOffers';
import { Chip } from '../common/Chip';

export function GoneChip({ orderId }) {
  const { t } = useTexts();
  const reason = useGoneReason(orderId);
  const known = reason === 'taken' || reason === 'cancelled';
  return <Chip large lines={1} icon="close-circle" label={t(`offers.gone.${known ? reason : 'other'}`)} />;
}
