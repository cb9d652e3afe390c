import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createAppServices } from '@/createAppServices';

import { configureVideoElements } from './fakes/configureVideoElements';
import { remoteCommands } from './fakes/createMediaSession';
import { createPreviewAdapters } from './fakes/createPreviewAdapters';
import { deviceEffects } from './fakes/deviceEffects';
import { loadFonts } from './fakes/loadFonts';
import { preventClippedViewScrolling } from './fakes/preventClippedViewScrolling';

async function startPreview() {
  configureVideoElements();
  preventClippedViewScrolling();
  const [adapters] = await Promise.all([createPreviewAdapters(), loadFonts()]);
  const services = createAppServices(adapters);
  registerRootComponent(() => <App services={services} />);

  await services.ready;
  return { services, deviceEffects, remoteCommands };
}

declare global {
  /** For the end-to-end tests and the browser's console. It is set once the app has started. */
  var preview: Awaited<ReturnType<typeof startPreview>>;
}

void startPreview().then((preview) => {
  globalThis.preview = preview;
});
