import { useDispatch, useSelector } from 'react-redux';
import { useDialog } from '../../context/DialogContext';
import { signOut } from '../../store/session/signOut';
import { useBusy } from '../common/useBusy';
import { useTexts } from '../common/useTexts';

export function useAccount() {
  const dispatch = useDispatch();
  const ask = useDialog();
  const { t, format } = useTexts();
  const { busy: signingOut, run } = useBusy();

  function confirm({ steps, reportChanges, active, assigned, returns, presenceOn }) {
    const unsent = steps + reportChanges;
    const warnings = [
      unsent && t('settings.unsent', { count: unsent, what: format.unsent({ steps, reportChanges }) }),
      active && t('settings.active', { count: active }),
      assigned && t('settings.assigned', { count: assigned }),
      returns && t('settings.returns', { count: returns }),
      presenceOn && t(active ? 'settings.presenceStaysOn' : 'settings.presenceEndsLater'),
    ];
    return ask({
      title: t('settings.signOutTitle'),
      lines: warnings.filter(Boolean),
      confirm: t('settings.signOutAnyway'),
      cancel: t('common.cancel'),
    });
  }

  return {
    courier: useSelector((state) => state.session.courier),
    signingOut,
    signOut: () => run(() => dispatch(signOut(confirm))),
  };
}
