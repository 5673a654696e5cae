import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '../src/App';
import { systemClock } from '../src/domain/clock';
import {
  downloadBrowserFile,
  observePageVisibility,
  pickBrowserFile,
} from './fakes/browserFeatures';
import { createFakeServices } from './fakes/createFakeServices';
import { openPreviewDatabase } from './fakes/previewDatabase';
import { createPreviewHardware } from './fakes/previewHardware';

const services = createFakeServices({
  hardware: createPreviewHardware(systemClock, window.location.search),
  openDatabase: (location) => openPreviewDatabase(location, window.location.search),
  pickFile: pickBrowserFile,
  shareFile: downloadBrowserFile,
  observeForeground: observePageVisibility,
});

registerRootComponent(() => createElement(App, { services }));
