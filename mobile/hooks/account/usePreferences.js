import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { allowNotifications, setPreference } from '../../store/device/preferences';

export function useNotificationSetting() {
  const dispatch = useDispatch();
  const on = useSelector(({ device }) => device.notifications);
  const [blocked, setBlocked] = useState(false);

  async function toggle() {
    dispatch(setPreference('notifications', !on));
    setBlocked(!on && !(await dispatch(allowNotifications())));
  }
  return { on, blocked, toggle };
}

export function useLanguageSetting() {
  const dispatch = useDispatch();
  return {
    language: useSelector(({ device }) => device.language),
    choose: (language) => dispatch(setPreference('language', language)),
  };
}
