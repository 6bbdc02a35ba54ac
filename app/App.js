import './src/i18n';
import {useEffect} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {ErrorBoundary, OverlayHost} from './src/components/base';
import {SessionProvider} from './src/contexts/SessionContext';
import {watchLinks} from './src/logic/shares/incoming';
import {RootNavigator} from './src/navigation/RootNavigator';

export const App = () => {
  useEffect(watchLinks, []);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <SessionProvider>
          <ErrorBoundary>
            <RootNavigator />
            <OverlayHost />
          </ErrorBoundary>
        </SessionProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
