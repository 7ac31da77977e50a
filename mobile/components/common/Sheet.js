import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout } from '../../constants/theme';
import { Page } from './Page';
import { Heading } from './Text';

/** A modal sheet at the foot of the screen, within a thumb's reach. */
export function Sheet({ title, onClose, footer, children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent aria-label={title} animationType="fade" onRequestClose={onClose}>
      <View style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={layout.fill} />
        <View style={[styles.sheet, { paddingBottom: 16 + bottom }]}>
          <Heading variant="figure">{title}</Heading>
          <Page style={styles.body}>{children}</Page>
          {footer}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  sheet: { ...layout.sheet, maxHeight: '92%', gap: 10, padding: 20 },
  body: { gap: 6 },
});
