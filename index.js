import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import { App } from '@/App';
import { createAppServices } from '@/createAppServices';
import { createNativeAdapters } from '@/platform/native/createNativeAdapters';

SplashScreen.preventAutoHideAsync();

// Android and Fast Refresh remount the root component, which must not create a second set of services.
const services = createAppServices(createNativeAdapters());
services.ready.finally(SplashScreen.hide);

registerRootComponent(() => <App services={services} />);
