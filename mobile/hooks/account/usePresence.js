import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { startPresence, stopPresence } from '../../store/session/presence';
import { useBusy } from '../common/useBusy';

export function usePresence() {
  const dispatch = useDispatch();
  const presence = useSelector((state) => state.session.presence);
  const [problem, setProblem] = useState(null);
  const [busy, run] = useBusy();

  // By the time the courier is back on this screen, the reason may no longer hold.
  useFocusEffect(useCallback(() => () => setProblem(null), []));

  const toggle = () =>
    run(async () => {
      setProblem(null);
      setProblem(await dispatch(presence ? stopPresence() : startPresence()));
    });

  return { presence, problem, busy, toggle };
}
