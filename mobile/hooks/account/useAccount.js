import { useDispatch, useSelector } from 'react-redux';
import { useDialog } from '../../context/DialogContext';
import { signOut } from '../../store/session/signOut';
import { useBusy } from '../common/useBusy';
import { useTexts } from '../common/useTexts';

export function useAccount() {
  const dispatch = useDispatch();
  const ask = useDialog();
  const { t } = useTexts();
  const [signingOut, run] = useBusy();

  function confirm({ unsent, active, presenceOn }) {
    const warnings = [
      unsent && t('settings.unsent', { count: unsent }),
      active && t('settings.active', { count: active }),
      presenceOn && t('settings.presenceStaysOn'),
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
