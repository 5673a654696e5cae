import { createByteSource, type NamedByteSource } from '../../src/domain/byteSource';
import type { Unsubscribe } from '../../src/domain/clock';
import type { SharedFile } from '../../src/services';

export async function pickBrowserFile(): Promise<NamedByteSource | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.[0];
  if (!file) return null;
  return { name: file.name, ...createByteSource(new Uint8Array(await file.arrayBuffer())) };
}

export function downloadBrowserFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  return Promise.resolve();
}

export function observePageVisibility(listener: (isVisible: boolean) => void): Unsubscribe {
  const reportVisibility = () => listener(document.visibilityState === 'visible');
  document.addEventListener('visibilitychange', reportVisibility);
  return () => document.removeEventListener('visibilitychange', reportVisibility);
}
