import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLinkTrouble, useNotices, useTexts } from '../../hooks';
import { Banner, Steady } from '../common';
import { WORDINGS } from './wordings';

/** The newest notice is at the top and the link's at the foot, so a long one hides neither. */
export function Notices() {
  const texts = useTexts();
  const notices = useNotices();
  const linkTrouble = useLinkTrouble();
  const list = useRef(null);
  const keys = notices.map(({ key }) => key);
  const [newestKey] = keys;
  useEffect(() => {
    list.current?.scrollTo({ y: 0, animated: false });
  }, [newestKey]);

  if (notices.length === 0 && !linkTrouble) return null;
  return (
    <View style={styles.notices}>
      {notices.length > 0 && (
        <ScrollView ref={list} tabIndex={0} style={styles.list}>
          <Steady place={`${keys} ${Boolean(linkTrouble)}`} style={styles.column}>
            {notices.map(({ key, type, details, dismiss }) => (
              <Banner key={key} {...WORDINGS[type](details, texts)} onDismiss={dismiss} />
            ))}
          </Steady>
        </ScrollView>
      )}
      {linkTrouble && <Banner {...WORDINGS.connection(linkTrouble, texts)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { maxHeight: '40%', gap: 6, paddingHorizontal: 12, paddingVertical: 6 },
  list: { flexGrow: 0, flexShrink: 1 },
  column: { gap: 6 },
});
