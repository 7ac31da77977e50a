import { useNavigation } from '@react-navigation/native';
import { useOutside } from '../../hooks/common/useOutside';
import { useTexts } from '../../hooks/common/useTexts';
import { useOfferChoices } from '../../hooks/offers/useOfferChoices';
import { useOffersState, useSetAsideCount } from '../../hooks/offers/useOffers';
import { useRefresh } from '../../hooks/orders/useOrdersOverview';
import { EmptyState } from '../common/EmptyState';

/** Says why no offer is shown, and what to do about it. */
export function NoOffers({ onShowSetAside }) {
  const { t } = useTexts();
  const navigation = useNavigation();
  const state = useOffersState();
  const count = useSetAsideCount();
  const { clearFilters } = useOfferChoices();
  const { openSystemSettings } = useOutside();
  const { refresh } = useRefresh();

  const actions = {
    presenceOff: { label: t('offers.goToSettings'), onPress: () => navigation.navigate('Settings') },
    locationNeeded: { label: t('common.openSettings'), onPress: openSystemSettings },
    filtered: { label: t('offers.clearFilters'), onPress: clearFilters },
    allSetAside: { label: t('offers.showSetAside', { count }), onPress: () => onShowSetAside(true) },
  };
  return <EmptyState state={state} action={actions[state]} onRetry={refresh} />;
}
