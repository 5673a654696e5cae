import type { SettingValues } from '../../../src/domain/settings/settingValues';
import { createFlashContent, type FlashContent } from '../controller/dataflash';
import { FIRMWARE_VERSIONS } from '../controller/liveData';
import type { ControllerSetup } from '../simulatorOptions';
import { createDemoFlash } from './demoFlash';

/** A controller that has been set up holds the demo flights, unless `setup` supplies content. */
export function createInitialFlash(
  setup: ControllerSetup,
  values: SettingValues,
  cellCount: number,
): FlashContent {
  if (setup.isControllerEmpty) return createFlashContent();
  if (setup.createFlashContent) return setup.createFlashContent(values);
  const firmwareVersion = FIRMWARE_VERSIONS[setup.apiVersion];
  return createDemoFlash({ values, firmwareVersion, cellCount });
}
