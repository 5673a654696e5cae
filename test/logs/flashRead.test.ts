import { createFlashContent } from '../../dev/simulator/controller/dataflash';
import { connectFakeLink } from '../support/connectFakeLink';

test.each(['usb', 'uart', 'crsfFast'] as const)(
  'a compressed flash read of the largest size fits the %s link',
  async (linkType) => {
    const content = createFlashContent(new Uint8Array(10_000).fill(2));
    const { link, runUntilSettled } = await connectFakeLink({
      linkType,
      createFlashContent: () => content,
    });

    const bytes = await runUntilSettled(link.flash.readFlash(0, 4096, { allowCompression: true }));

    expect(bytes.subarray(0, 512)).toEqual(new Uint8Array(512).fill(2));
  },
);
