import { Platform, ScrollView } from 'react-native';
import { layout } from '../../constants/theme';

/** A screen's scrolling column of cards. In a browser it takes focus, so that a keyboard can scroll it. */
export function Page({ style, ...props }) {
  return (
    <ScrollView
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={style ?? layout.page}
      {...props}
    />
  );
}
