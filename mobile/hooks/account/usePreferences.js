import { useDispatch, useSelector } from 'react-redux';
import { allowNotifications, setPreference } from '../../store/device/preferences';

/** The switch is on only if the system agrees. Without that, the preference still governs the chime in front. */
export function useNotificationSetting() {
  const dispatch = useDispatch();
  const wanted = useSelector(({ device }) => device.notifications);
  const access = useSelector(({ device }) => device.notificationAccess);
  const on = wanted && access === 'granted';
  const turnOff = () => dispatch(setPreference('notifications', false));

  function turnOn() {
    dispatch(setPreference('notifications', true));
    dispatch(allowNotifications());
  }
  return { on, blocked: wanted && access === 'refused', toggle: on ? turnOff : turnOn, turnOff };
}

export function useLanguageSetting() {
  const dispatch = useDispatch();
  const language = useSelector(({ device }) => device.language);
  return { language, choose: (chosen) => dispatch(setPreference('language', chosen)) };
}
