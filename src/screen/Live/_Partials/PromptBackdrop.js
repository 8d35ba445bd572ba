import {useEffect, useState} from 'react';
import {Animated, StyleSheet} from 'react-native';
import {colors, radii} from '../../../assets/styles/variables';

const FADE_IN_MS = 1200;

/** Fades in on mount. Nothing moves, so it also suits reduced motion. */
const PromptBackdrop = () => {
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    Animated.timing(opacity, {
      toValue: 1,
      duration: FADE_IN_MS,
      useNativeDriver: true,
    }).start();
  }, [opacity]);

  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, styles.backdrop, {opacity}]}
    />
  );
};

const styles = StyleSheet.create({
  backdrop: {borderRadius: radii.card, backgroundColor: colors.bad},
});

export default PromptBackdrop;
