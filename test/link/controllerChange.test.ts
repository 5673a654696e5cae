import { TRAINER_380 } from '../../dev/simulator/helicopter/trainer380';
import { connectFakeLink } from '../support/connectFakeLink';

test("a dongle checks its controller's identity after a request without a reply", async () => {
  const { link, runUntilSettled, simulator } = await connectFakeLink({ role: 'dongle' });
  simulator.injectFault({ kind: 'controllerTimeout' });
  await expect(runUntilSettled(link.readStatus())).rejects.toMatchObject({ code: 'timeout' });

  simulator.controller = simulator.createController({
    ...simulator.setup,
    helicopter: TRAINER_380,
  });

  await expect(runUntilSettled(link.readStatus())).rejects.toMatchObject({
    code: 'wrongController',
  });
});

test("a dongle checks its controller's identity after a slow reply", async () => {
  const { link, runUntilSettled, simulator } = await connectFakeLink({ role: 'dongle' });
  simulator.injectFault({ kind: 'lateReply', delayMs: 2700 });
  await runUntilSettled(link.readStatus());

  simulator.controller = simulator.createController({
    ...simulator.setup,
    helicopter: TRAINER_380,
  });

  await expect(runUntilSettled(link.readStatus())).rejects.toMatchObject({
    code: 'wrongController',
  });
});
