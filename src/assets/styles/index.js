import {StyleSheet} from 'react-native';
import containers from './partials/_Containers';
import text from './partials/_Text';

const sharedStyles = StyleSheet.create({...containers, ...text});

export default sharedStyles;
