import { useDispatch, useSelector } from 'react-redux';
import { useDialog } from '../../context/DialogContext';
import { stopPresence } from '../../store/session/presence';
import { signOut } from '../../store/session/signOut';
import { useBusy } from '../common/useBusy';
import { useTexts } from '../common/useTexts';

export function useAccount() {
  const dispatch = useDispatch();
  const ask = useDialog();
  const { t, format } = useTexts();
  const { busy: signingOut, run } = useBusy();

  async function turnPresenceOff() {
    const problem = await dispatch(stopPresence());
    if (problem)
      await ask({
        title: t(`settings.problem.${problem}`),
        lines: [t('settings.stillSignedIn')],
        confirm: t('common.dismiss'),
      });
    return !problem;
  }

  async function confirm({ steps, reportChanges, active, assigned, returns, presence }) {
    const unsent = steps + reportChanges;
    const warnings = [
      unsent && t('settings.unsent', { count: unsent, what: format.unsent({ steps, reportChanges }) }),
      active && t('settings.active', { count: active }),
      assigned && t('settings.assigned', { count: assigned }),
      returns && t('settings.returns', { count: returns }),
      presence && t(`settings.presenceFate.${presence}`),
    ];
    const mayTurnOff = presence === 'staysOn' && active === 0;
    const answer = await ask({
      title: t('settings.signOutTitle'),
      lines: warnings.filter(Boolean),
      alternative: mayTurnOff ? t('settings.turnOffAndSignOut') : undefined,
      confirm: t('settings.signOutAnyway'),
      cancel: t('common.cancel'),
    });
    return answer === 'alternative' ? turnPresenceOff() : answer;
  }

  return {
    courier: useSelector((state) => state.session.courier),
    signingOut,
    signOut: () => run(() => dispatch(signOut(confirm))),
  };
}
