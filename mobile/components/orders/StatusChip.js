import { STATUS_TONES } from '../../constants/appearances';
import { useTexts } from '../../hooks';
import { Chip } from '../common';

export function StatusChip({ status }) {
  const { t } = useTexts();
  return <Chip tone={STATUS_TONES[status]} label={t(`status.${status}`)} />;
}
