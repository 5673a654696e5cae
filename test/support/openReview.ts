import { pressControl, waitForText } from './renderApp';

/** From Model home of a connected model, once the automatic backup has read every setting. */
export async function disconnectFromModel() {
  await waitForText('Backed up today');
  await pressControl('Disconnect');
}

/** From the front screen. */
export async function openReview(modelName = 'Red 700') {
  await pressControl(`Options for ${modelName}`);
  await pressControl('Review');
  await waitForText('Review — read-only');
}
