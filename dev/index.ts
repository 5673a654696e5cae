import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '../src/App';
import {
  downloadBrowserFile,
  observePageVisibility,
  pickBrowserFile,
} from './fakes/browserFeatures';
import { createFakeServices } from './fakes/createFakeServices';

const services = createFakeServices({
  pickFile: pickBrowserFile,
  shareFile: downloadBrowserFile,
  observeForeground: observePageVisibility,
});

registerRootComponent(() => createElement(App, { services }));
