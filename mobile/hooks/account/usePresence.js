import { isActive } from '@courier-delivery/rules';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { startPresence, stopPresence } from '../../store/session/presence';
import { selectOffline } from '../../store/state/device';
import { selectOnDuty, selectOwnCopies } from '../../store/state/orderSelectors';
import { limitSeen, selectEndedAtLimit, selectIsDutyPhone } from '../../store/state/session';
import { useBusy } from '../common/useBusy';

/** Whether each reason for a refused switch still holds. */
const CAUSES = {
  // By the server's count, which is the one that refuses.
  activeOrders: (state) => selectOwnCopies(state).some((order) => isActive(order.status)),
  offline: selectOffline,
  locationNeeded: ({ device }) => device.locationDenied,
};
const isCauseOver = (problem, state) => problem in CAUSES && !CAUSES[problem](state);
/** Nothing tells when the server's trouble is over. */
const FAILING_MS = 10_000;

export function usePresence() {
  const dispatch = useDispatch();
  const store = useStore();
  const presence = useSelector((state) => state.session.presence);
  const on = presence !== null;
  const [refusal, setRefusal] = useState(null);
  const { busy, run } = useBusy();

  const holds = useSelector((state) => refusal?.on === on && !isCauseOver(refusal.problem, state));
  if (refusal && !holds) setRefusal(null);
  useFocusEffect(useCallback(() => () => setRefusal(null), []));
  useEffect(() => {
    if (refusal?.problem !== 'failing') return undefined;
    const timer = setTimeout(() => setRefusal(null), FAILING_MS);
    return () => clearTimeout(timer);
  }, [refusal]);

  const change = (action) =>
    run(async () => {
      setRefusal(null);
      const problem = await dispatch(action);
      if (!problem) return;
      // A switch that stays put must say something, even if its cause is already over.
      setRefusal({ on, problem: isCauseOver(problem, store.getState()) ? 'failing' : problem });
    });

  const toggle = () => change(on ? stopPresence() : startPresence());
  const takeDuty = () => change(startPresence());
  return { presence, problem: refusal?.problem, busy, toggle, takeDuty };
}

function selectDutyNotice(state) {
  if (selectOnDuty(state) && !selectIsDutyPhone(state)) return 'otherPhone';
  return selectEndedAtLimit(state) && !state.session.hasSeenLimit ? 'limit' : null;
}

export function useDutyNotice() {
  const dispatch = useDispatch();
  return { kind: useSelector(selectDutyNotice), dismissLimit: () => dispatch(limitSeen()) };
}

/** What the duty lacks: denied, approximate, failed or unsupported. Else running, or null if there is none. */
export const useTrackingState = () =>
  useSelector((state) => {
    const { locationDenied, locationAccess, dutyTask, position } = state.device;
    if (!selectOnDuty(state)) return null;
    if (locationDenied) return 'denied';
    // A browser doesn't say how precise its permission is, so there the fix has to.
    const isCoarseInBrowser = dutyTask === 'unsupported' && position?.coarse;
    if (locationAccess === 'approximate' || isCoarseInBrowser) return 'approximate';
    return dutyTask === 'stopped' ? null : dutyTask;
  });
