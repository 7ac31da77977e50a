import { VENUE_TYPES } from '@courier-delivery/rules';
import { colors } from '../../constants/theme';
import { useTexts } from '../../hooks/common/useTexts';
import { SORTS } from '../../hooks/offers/useOfferAssessment';
import { useOfferChoices } from '../../hooks/offers/useOffers';
import { Button } from '../common/Button';
import { ChoiceRow } from '../common/ChoiceRow';
import { RadioGroup } from '../common/RadioGroup';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';

export function OfferChoicesSheet({ onClose }) {
  const { t } = useTexts();
  const { sort, venueTypes, chooseSort, toggleVenueType } = useOfferChoices();
  return (
    <Sheet
      title={t('offers.sortAndFilter')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <Text variant="label" color={colors.muted}>
        {t('offers.sortBy')}
      </Text>
      <RadioGroup
        label={t('offers.sortBy')}
        options={SORTS}
        labelOf={(option) => t(`offers.sort.${option}`)}
        value={sort}
        onChange={chooseSort}
      />
      <Text variant="label" color={colors.muted}>
        {t('offers.venues')}
      </Text>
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
