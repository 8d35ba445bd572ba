import {ThemeProvider} from '@rneui/themed';
import {useState} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import theme from './src/assets/styles/theme';
import {DevicesContext} from './src/context/DevicesContext';
import RootNavigator from './src/navigation/RootNavigator';
import {createAppStore} from './src/store';

const App = ({devices}) => {
  const [store] = useState(() => createAppStore(devices));

  return (
    <DevicesContext value={devices}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <ThemeProvider theme={theme}>
              <RootNavigator />
            </ThemeProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </DevicesContext>
  );
};

export default App;
