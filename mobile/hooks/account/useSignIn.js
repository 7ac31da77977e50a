import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { reportError } from '../../store/device/links';
import { signIn } from '../../store/session/signIn';
import { readUnsentWork } from '../../store/session/unsentWork';
import { selectOffline } from '../../store/state/device';

export function useSignIn() {
  const dispatch = useDispatch();
  const offline = useSelector(selectOffline);
  const endedBecause = useSelector((state) => state.session.endedBecause);
  const [problem, setProblem] = useState(null);
  const { control, handleSubmit, setFocus, formState } = useForm({
    defaultValues: { login: '', password: '' },
  });

  const submit = handleSubmit(async ({ login, password }) => {
    setProblem(null);
    setProblem(await dispatch(signIn({ login: login.trim(), password })));
  });

  // Being offline has its own banner. When that goes, the sign-in that got no answer still needs its words.
  const submitting = formState.isSubmitting;
  const shown = problem === 'unanswered' && offline ? null : problem;
  return { control, submit, setFocus, submitting, problem: shown, offline, endedBecause };
}

/** What signed-out couriers have left in their outboxes. A sign-out that goes out takes its steps along. */
export function useUnsentWork() {
  const dispatch = useDispatch();
  const unsentSignOuts = useSelector((state) => state.device.unsentSignOuts);
  // A sign-in that finds the account inactive changes what its steps wait for.
  const endedBecause = useSelector((state) => state.session.endedBecause);
  const [work, setWork] = useState([]);
  useEffect(() => {
    let isNewest = true;
    dispatch(readUnsentWork())
      .then((found) => isNewest && setWork(found))
      .catch((error) => dispatch(reportError(error)));
    return () => {
      isNewest = false;
    };
  }, [dispatch, unsentSignOuts, endedBecause]);
  return work;
}
