import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { signIn } from '../../store/session/signIn';
import { selectOffline } from '../../store/state/device';
import { selectSignedIn } from '../../store/state/session';

export function useSignIn() {
  const dispatch = useDispatch();
  const offline = useSelector(selectOffline);
  const expired = useSelector((state) => state.session.expired);
  const [problem, setProblem] = useState(null);
  const { control, handleSubmit, setFocus, formState } = useForm({
    defaultValues: { login: '', password: '' },
  });

  const submit = handleSubmit(async ({ login, password }) => {
    setProblem(null);
    const outcome = await dispatch(signIn({ login: login.trim(), password }));
    // Being offline has its own banner, which goes by itself.
    if (outcome !== 'offline') setProblem(outcome);
  });

  return { control, submit, setFocus, submitting: formState.isSubmitting, problem, offline, expired };
}

export const useSignedIn = () => useSelector(selectSignedIn);
