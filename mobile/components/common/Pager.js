import { StyleSheet, View } from 'react-native';
import { layout } from '../../constants/theme';
import { IconButton } from './IconButton';
import { Heading } from './Text';

/** A period's name between two arrows. `previous` and `next` are `{label, onPress}`. */
export function Pager({ title, previous, next }) {
  return (
    <View style={styles.pager}>
      <IconButton icon="chevron-back" {...previous} />
      <Heading style={styles.title}>{title}</Heading>
      <IconButton icon="chevron-forward" {...next} />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { ...layout.row, gap: 0 },
  title: { flex: 1, textAlign: 'center' },
});
