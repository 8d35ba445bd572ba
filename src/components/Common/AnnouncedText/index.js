import {useEffect} from 'react';
import {AccessibilityInfo, Text} from 'react-native';

/** A string that screen readers speak when it appears or changes. */
const AnnouncedText = ({children: text, ...textProps}) => {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);

  return <Text {...textProps}>{text}</Text>;
};

export default AnnouncedText;
