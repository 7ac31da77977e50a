import { StyleSheet, View } from 'react-native';
import { layout, sizes } from '../../constants/theme';
import { Countdown } from './Countdown';
import { StageRow } from './StageRow';

/** The stages and the countdown in one line, for a screen that is about something else. */
export function ProgressStrip({ order }) {
  return (
    <View style={styles.strip}>
      <View style={layout.fill}>
        <StageRow status={order.status} />
      </View>
      <Countdown order={order} variant="heading" />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { ...layout.row, paddingHorizontal: sizes.gutter, paddingBottom: 8 },
});
