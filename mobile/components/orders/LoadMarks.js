import { summariseItems } from '@courier-delivery/rules';
import { useTexts } from '../../hooks';
import { Chip } from '../common';

/** Chips for how much there is to carry, and how carefully. */
export function LoadMarks({ items }) {
  const { t, format } = useTexts();
  const { units, grams, fragile, heavy } = summariseItems(items);
  return (
    <>
      <Chip label={t('units.items', { count: units })} />
      <Chip label={format.weight(grams)} />
      {fragile && <Chip tone="warn" icon="wine" label={t('offers.fragile')} />}
      {heavy && <Chip tone="warn" icon="barbell" label={t('offers.heavy')} />}
    </>
  );
}
