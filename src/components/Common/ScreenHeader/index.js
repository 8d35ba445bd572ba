import {useNavigation} from '@react-navigation/native';
import {StyleSheet, Text, View} from 'react-native';
import sharedStyles from '../../../assets/styles';
import {MIN_TOUCH_SIZE, spacing} from '../../../assets/styles/variables';
import commonWording from '../../../variables/wording/common';
import IconButton from '../IconButton';

const ScreenHeader = ({title}) => {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        iconName="chevron-left"
        label={commonWording.back}
        onPress={() => navigation.goBack()}
      />
      <Text role="heading" style={[sharedStyles.subtitle, styles.title]}>
        {title}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', padding: spacing.xs},
  title: {flex: 1, marginRight: MIN_TOUCH_SIZE, textAlign: 'center'},
});

export default ScreenHeader;
