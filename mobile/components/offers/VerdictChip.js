import { VERDICT_LOOKS } from '../../constants/appearances';
import { useTexts } from '../../hooks';
import { Chip } from '../common';

export function VerdictChip({ verdict, lines }) {
  const { t } = useTexts();
  const label = t(`verdict.${verdict.kind}`, verdict);
  return <Chip large lines={lines} label={label} {...VERDICT_LOOKS[verdict.kind]} />;
}
