import { Image, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import logo from '../assets/logo.png';
import { Heading, Hint, Page } from '../components/common';
import { SignInForm } from '../components/signIn/SignInForm';
import { SignInLinks } from '../components/signIn/SignInLinks';
import { layout, radii } from '../constants/theme';
import { useTexts } from '../hooks';

export function SignInScreen() {
  const { t } = useTexts();
  return (
    <SafeAreaView style={layout.fill}>
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <Page style={styles.page}>
          <Image aria-hidden source={logo} style={styles.logo} />
          <View>
            <Heading variant="title">{t('signIn.title')}</Heading>
            <Hint onGrey>{t('signIn.subtitle')}</Hint>
          </View>
          <SignInForm />
          <SignInLinks />
        </Page>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { ...layout.page, justifyContent: 'center', paddingHorizontal: 20 },
  logo: { width: 72, height: 72, borderRadius: radii.button },
});
