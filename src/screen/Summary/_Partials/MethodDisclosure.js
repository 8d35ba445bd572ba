import {useState} from 'react';
import {Text, View} from 'react-native';
import sharedStyles from '../../../assets/styles';
import Icon from '../../../components/Common/Icon';
import Touchable from '../../../components/Common/Touchable';
import summaryWording from '../../../variables/wording/summary';

const MethodDisclosure = () => {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        style={sharedStyles.row}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Text style={[sharedStyles.body, sharedStyles.link, sharedStyles.fill]}>
          {summaryWording.methodTitle}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {isExpanded && (
        <View style={sharedStyles.stack}>
          {summaryWording.methodSentences.map((sentence) => (
            <Text
              key={sentence}
              style={[sharedStyles.body, sharedStyles.muted]}
            >
              {sentence}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
};

export default MethodDisclosure;
