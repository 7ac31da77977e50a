import { View } from 'react-native';
import { layout } from '../../constants/theme';

/** Things side by side. With `wrap`, those that don't fit go on to another line. */
export const Row = ({ wrap, gap, style, ...props }) => (
  <View style={[wrap ? layout.wrap : layout.row, gap !== undefined && { gap }, style]} {...props} />
);

/** A column that takes the room that is left. */
export const Fill = (props) => <View style={layout.fill} {...props} />;
