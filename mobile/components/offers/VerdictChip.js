import { VERDICT_LOOKS } from '../../constants/appearances';
import { useTexts } from '../../hooks';
import { Chip } from '../common';

export function VerdictChip({ verdict, lines }) {
  const { t } = useTexts();
  return (
    <Chip
      large
      lines={lines}
      {...VERDICT_LOOKS[verdict.kind]}
      label={t(`verdict.${verdict.kind}`, verdict)}
    />
  );
}
