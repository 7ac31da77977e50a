import { OFFER_SORTS, VENUE_TYPES } from '@courier-delivery/rules';
import { useOfferChoices, useTexts } from '../../hooks';
import { Button, ChoiceRow, Label, RadioGroup, Sheet } from '../common';

export function OfferChoicesSheet({ onClose }) {
  const { t } = useTexts();
  const { sort, venueTypes, chooseSort, toggleVenueType } = useOfferChoices();
  return (
    <Sheet
      title={t('offers.sortAndFilter')}
      onClose={onClose}
      footer={<Button kind="primary" label={t('common.done')} onPress={onClose} />}
    >
      <Label>{t('offers.sortBy')}</Label>
      <RadioGroup
        label={t('offers.sortBy')}
        options={OFFER_SORTS}
        labelOf={(option) => t(`offers.sort.${option}`)}
        value={sort}
        onChange={chooseSort}
      />
      <Label>{t('offers.venues')}</Label>
      {VENUE_TYPES.map((type) => (
        <ChoiceRow
          key={type}
          role="checkbox"
          label={t(`venue.${type}`)}
          checked={venueTypes.includes(type)}
          onPress={() => toggleVenueType(type)}
        />
      ))}
    </Sheet>
  );
}
