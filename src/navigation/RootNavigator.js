import {NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useEffect, useState} from 'react';
import {StatusBar} from 'react-native';
import sharedStyles from '../assets/styles';
import {spacing} from '../assets/styles/variables';
import {useDevices} from '../context/DevicesContext';
import useAppLifecycle from '../hook/useAppLifecycle';
import usePrefersReducedMotion from '../hook/usePrefersReducedMotion';
import Calibration from '../screen/Calibration';
import History from '../screen/History';
import Home from '../screen/Home';
import Live from '../screen/Live';
import Settings from '../screen/Settings';
import Setup from '../screen/Setup';
import Summary from '../screen/Summary';
import {ROUTE} from '../variables/routes';
import commonWording from '../variables/wording/common';

const SCREENS = {
  [ROUTE.home]: Home,
  [ROUTE.setup]: Setup,
  [ROUTE.calibration]: Calibration,
  [ROUTE.live]: Live,
  [ROUTE.summary]: Summary,
  [ROUTE.history]: History,
  [ROUTE.settings]: Settings,
};
const SCREEN_OPTIONS = {
  title: commonWording.appName,
  headerShown: false,
  cardStyle: sharedStyles.fill,
  // Keeps the iOS back swipe clear of the sliders and the chart.
  gestureResponseDistance: spacing.md,
};
const REDUCED_MOTION_OPTIONS = {...SCREEN_OPTIONS, animation: 'none'};

// The user sits out of reach of the phone on these screens.
const KEEP_AWAKE_ROUTES = [ROUTE.setup, ROUTE.calibration, ROUTE.live];

const Stack = createStackNavigator();

const RootNavigator = () => {
  const {keepAwake} = useDevices();
  const prefersReducedMotion = usePrefersReducedMotion();
  const [routeName, setRouteName] = useState(ROUTE.home);
  const shouldKeepAwake = KEEP_AWAKE_ROUTES.includes(routeName);

  useAppLifecycle();
  useEffect(() => {
    keepAwake.setEnabled(shouldKeepAwake);
  }, [keepAwake, shouldKeepAwake]);

  return (
    <NavigationContainer
      onStateChange={({routes, index}) => setRouteName(routes[index].name)}
    >
      <StatusBar
        barStyle={routeName === ROUTE.home ? 'light-content' : 'dark-content'}
      />
      <Stack.Navigator
        screenOptions={
          prefersReducedMotion ? REDUCED_MOTION_OPTIONS : SCREEN_OPTIONS
        }
      >
        {Object.entries(SCREENS).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;
