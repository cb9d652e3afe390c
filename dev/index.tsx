import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { TextComponentsContext } from '@/components/ui/TextComponentsContext';
import { createAppServices } from '@/createAppServices';

import { configureVideoElements } from './fakes/configureVideoElements';
import { remoteCommands } from './fakes/createMediaSession';
import { createPreviewAdapters } from './fakes/createPreviewAdapters';
import { deviceEffects } from './fakes/deviceEffects';
import { emulateFontScale } from './fakes/emulateFontScale';
import { loadFonts } from './fakes/loadFonts';
import { preventClippedViewScrolling } from './fakes/preventClippedViewScrolling';

async function startPreview() {
  configureVideoElements();
  preventClippedViewScrolling();
  const textComponents = emulateFontScale();
  const [adapters] = await Promise.all([createPreviewAdapters(), loadFonts()]);
  const services = createAppServices(adapters);
  registerRootComponent(() => (
    <TextComponentsContext value={textComponents}>
      <App services={services} />
    </TextComponentsContext>
  ));

  await services.ready.catch(console.error);
  return { services, deviceEffects, remoteCommands };
}

declare global {
  /** For the end-to-end tests and the browser's console. It is set once the launch has ended. */
  var preview: Awaited<ReturnType<typeof startPreview>>;
}

void startPreview().then((preview) => {
  globalThis.preview = preview;
});
