import {StyleSheet, Text, View} from 'react-native';
import sharedStyles from '../../../assets/styles';

/** A label and its value, read as one item. `spokenValue` has units in full. */
const FigureRow = ({label, value, spokenValue = value, labelStyle, style}) => (
  <View
    accessible
    role="group"
    aria-label={`${label}: ${spokenValue}`}
    style={[sharedStyles.splitRow, style]}
  >
    <Text style={[sharedStyles.body, labelStyle]}>{label}</Text>
    <Text style={[sharedStyles.body, styles.value]}>{value}</Text>
  </View>
);

const styles = StyleSheet.create({
  value: {fontWeight: '600', fontVariant: ['tabular-nums']},
});

export default FigureRow;
