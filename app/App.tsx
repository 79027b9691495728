import {AppNavigator} from './navigation/AppNavigator';
import type {PlatformServices} from './platform/PlatformServices';
import {AppProviders} from './providers/AppProviders';
import {ErrorBoundary} from './providers/ErrorBoundary';
import {FailureScreen} from './providers/FailureScreen';
import {RootEffects} from './providers/RootEffects';

/** The outer boundary catches a failed start, such as a migration on a full disk; the inner one a screen's error. */
export function App({platform}: {platform: PlatformServices}) {
  return (
    <ErrorBoundary
      renderFallback={retry => (
        <FailureScreen cause="startUp" platform={platform} onRetry={retry} />
      )}>
      <AppProviders platform={platform}>
        <RootEffects />
        <ErrorBoundary
          renderFallback={retry => (
            <FailureScreen cause="screen" platform={platform} onRetry={retry} />
          )}>
          <AppNavigator
            onReady={() => void platform.lifecycle.hideSplashScreen()}
          />
        </ErrorBoundary>
      </AppProviders>
    </ErrorBoundary>
  );
}
