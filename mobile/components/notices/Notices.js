import { ScrollView, StyleSheet } from 'react-native';
import { useNotices, useTexts } from '../../hooks';
import { Banner, Steady } from '../common';
import { WORDINGS } from './wordings';

export function Notices() {
  const texts = useTexts();
  const notices = useNotices();
  if (notices.length === 0) return null;
  return (
    <ScrollView tabIndex={0} style={styles.notices}>
      <Steady place={notices.map(({ key }) => key).join()} style={styles.column}>
        {notices.map(({ key, type, details, dismiss }) => (
          <Banner key={key} {...WORDINGS[type](details, texts)} onDismiss={dismiss} />
        ))}
      </Steady>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  notices: { flexGrow: 0, maxHeight: '40%' },
  column: { gap: 6, paddingHorizontal: 12, paddingVertical: 6 },
});
