import { View } from 'react-native';
import { colors } from '../../constants/theme';
import { Text } from '../common';

/** Where to go, large, over who or what is there. `children` go between the two. */
export function Place({ lead, rest, children }) {
  return (
    <View style={{ gap: 4 }}>
      <Text selectable variant="action">
        {lead}
      </Text>
      {children}
      <Text selectable variant="strong" color={colors.mutedOnGrey}>
        {rest}
      </Text>
    </View>
  );
}
