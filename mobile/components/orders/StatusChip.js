import { STATUS_TONES } from '../../constants/appearances';
import { useStageName } from '../../hooks';
import { Chip } from '../common';

export function StatusChip({ order }) {
  return <Chip tone={STATUS_TONES[order.status]} label={useStageName(order)} />;
}
