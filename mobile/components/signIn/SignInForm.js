import { MAX_LOGIN_LENGTH, MAX_PASSWORD_LENGTH } from '@courier-delivery/rules';
import { useState } from 'react';
import { useSignIn, useTexts } from '../../hooks';
import { Banner, Button, IconButton, TextField } from '../common';
import { UnsentWork } from './UnsentWork';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };

export function SignInForm() {
  const { t } = useTexts();
  const { control, submit, setFocus, submitting, problem, offline, endedBecause } = useSignIn();
  const [revealed, setRevealed] = useState(false);
  const atMost = (limit) => ({ value: limit, message: t('signIn.tooLong', { limit }) });

  return (
    <>
      {offline && <Banner icon="cloud-offline" title={t('signIn.offline')} />}
      {endedBecause && !problem && <Banner title={t(`signIn.${endedBecause}`)} />}
      <UnsentWork />
      <TextField
        {...VERBATIM}
        control={control}
        name="login"
        label={t('signIn.login')}
        rules={{
          validate: (login) => login.trim() !== '' || t('signIn.loginMissing'),
          maxLength: atMost(MAX_LOGIN_LENGTH),
        }}
        autoComplete="username"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <TextField
        {...VERBATIM}
        control={control}
        name="password"
        label={t('signIn.password')}
        rules={{ required: t('signIn.passwordMissing'), maxLength: atMost(MAX_PASSWORD_LENGTH) }}
        secureTextEntry={!revealed}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => submitting || submit()}
        accessory={
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(revealed ? 'signIn.hidePassword' : 'signIn.showPassword')}
            onPress={() => setRevealed(!revealed)}
          />
        }
      />
      {problem ? <Banner tone="bad" title={t(`signIn.${problem}`)} /> : null}
      <Button
        large
        kind="primary"
        testID="sign-in"
        label={t('signIn.submit')}
        busy={submitting}
        onPress={() => submit()}
      />
    </>
  );
}
