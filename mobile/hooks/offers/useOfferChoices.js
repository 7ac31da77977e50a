import { VENUE_TYPES } from '@courier-delivery/rules';
import { useDispatch, useSelector } from 'react-redux';
import { changeChoices } from '../../store/offers/choices';
import { SORTS } from '../../store/offers/selectors';
import { selectChoices } from '../../store/offers/slice';
import { toggled } from '../../utils/toggled';

export function useOfferChoices() {
  const dispatch = useDispatch();
  const { sort, venueTypes } = useSelector(selectChoices);
  return {
    sorts: SORTS,
    sort,
    venueTypes,
    chooseSort: (chosen) => dispatch(changeChoices({ sort: chosen })),
    toggleVenueType: (type) => dispatch(changeChoices({ venueTypes: toggled(venueTypes, type) })),
    clearFilters: () => dispatch(changeChoices({ venueTypes: VENUE_TYPES })),
  };
}
