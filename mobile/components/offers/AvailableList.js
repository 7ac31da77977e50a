import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useLinks, useOfferChoices, useOfferListState, useRefresh, useTexts } from '../../hooks';
import { Page, PullToRefresh, StateMessage } from '../common';
import { OfferChoicesSheet } from './OfferChoicesSheet';
import { OfferRows } from './OfferRows';
import { OfferToolbar } from './OfferToolbar';

/** Says why no offer is shown, and what to do about it. */
function NoOffers({ onShowSetAside }) {
  const { t } = useTexts();
  const navigation = useNavigation();
  const { state, setAsideCount: count } = useOfferListState();
  const { clearFilters } = useOfferChoices();
  const { openSystemSettings } = useLinks();
  const { refresh } = useRefresh();

  const actions = {
    presenceOff: { label: t('offers.goToSettings'), onPress: () => navigation.navigate('Settings') },
    locationNeeded: { label: t('common.openSettings'), onPress: openSystemSettings },
    filtered: { label: t('offers.clearFilters'), onPress: clearFilters },
    allSetAside: { label: t('offers.showSetAside', { count }), onPress: () => onShowSetAside(true) },
  };
  return <StateMessage state={state} action={actions[state]} onRetry={refresh} />;
}

export function AvailableList({ onOpen }) {
  const { hasList } = useOfferListState();
  const { sort, venueTypes } = useOfferChoices();
  const [showingSetAside, showSetAside] = useState(false);
  const [choosing, setChoosing] = useState(false);
  const noOffers = <NoOffers onShowSetAside={showSetAside} />;
  if (!hasList) return <Page refreshControl={<PullToRefresh />}>{noOffers}</Page>;

  return (
    <>
      <OfferRows
        // A change that the courier asked for starts the list afresh.
        key={`${showingSetAside} ${sort} ${venueTypes}`}
        showingSetAside={showingSetAside}
        onOpen={onOpen}
        header={
          <OfferToolbar
            showingSetAside={showingSetAside}
            onShowSetAside={showSetAside}
            onChoose={() => setChoosing(true)}
          />
        }
        empty={showingSetAside ? <StateMessage state="noneSetAside" /> : noOffers}
      />
      {choosing && <OfferChoicesSheet onClose={() => setChoosing(false)} />}
    </>
  );
}
