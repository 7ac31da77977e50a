import { delaysOthers } from '@courier-delivery/rules';
import { useTexts } from '../../hooks';
import { Chip } from '../common';

/** A second bag from one counter is good news only if no order in hand pays for it. */
export function SameVenueChip({ assessment }) {
  const { t } = useTexts();
  if (!assessment.sameVenue) return null;
  const isHarmless = assessment.verdict !== null && !delaysOthers(assessment);
  return <Chip tone={isHarmless ? 'good' : 'neutral'} icon="git-merge" label={t('offers.sameVenue')} />;
}
