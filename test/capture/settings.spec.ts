import { SETTINGS_KEY } from '@windlayer/data-access';
import { DEFAULT_SETTINGS } from '@windlayer/domain';
import {
  altitudeUnitToggled,
  boundsChanged,
  defaultBoundsChanged,
  noticeDismissed,
  queryAnswered,
  settingsChanged,
  speedUnitToggled,
} from '@windlayer/state';
import { createPhone } from '../support/phone';
import {
  flushPromises,
  launchApp,
  launchCapture,
  LEG,
  relaunchApp,
} from './launch-app';

const BOUNDS = { lowerFt: 500, upperFt: 1500 };

async function dispatchAndSave(app, action) {
  app.store.dispatch(action);
  await flushPromises();
}

describe('stored settings', () => {
  it.each(['{"speedUnit":', '', 'null', '[]', '42'])(
    'fall back to the defaults when their text is %j',
    async (json) => {
      const phone = await createPhone();
      await phone.settingsStorage.setItem(SETTINGS_KEY, json);

      const app = await launchApp(phone);

      expect(app.getState().settings).toEqual(DEFAULT_SETTINGS);
    },
  );

  it('keep their valid fields beside an invalid one', async () => {
    const phone = await createPhone({ speedUnit: 'kn', sampleIntervalS: 0 });

    const { settings } = (await launchApp(phone)).getState();

    expect(settings).toMatchObject({ speedUnit: 'kn', sampleIntervalS: 2 });
  });

  it('do not block the launch when the storage cannot be read', async () => {
    const phone = await createPhone();
    phone.settingsStorage.getItem = () => Promise.reject(new Error());

    const app = await launchApp(phone);

    expect(app.getNoticeKinds()).toEqual(['settingsReadFailed']);
  });

  it('raise one notice for a whole write outage', async () => {
    const app = await launchCapture();
    app.phone.settingsStorage.isDiskFull = true;
    await dispatchAndSave(app, speedUnitToggled());
    expect(app.getNoticeKinds()).toEqual(['settingsWriteFailed']);
    app.store.dispatch(noticeDismissed('settingsWriteFailed'));

    await dispatchAndSave(app, altitudeUnitToggled());

    expect(app.getNoticeKinds()).toEqual([]);
  });

  it('include a failed change in the next write', async () => {
    const app = await launchCapture();
    app.phone.settingsStorage.isDiskFull = true;
    await dispatchAndSave(app, speedUnitToggled());
    app.phone.settingsStorage.isDiskFull = false;

    await dispatchAndSave(app, altitudeUnitToggled());

    const { settings } = (await relaunchApp(app)).getState();
    expect(settings).toMatchObject({ speedUnit: 'kn', altUnit: 'm' });
  });
});

describe('a change of settings', () => {
  it('applies a new sample interval to the running capture', async () => {
    const app = await launchCapture();
    app.playLegs(LEG);

    app.store.dispatch(settingsChanged({ sampleIntervalS: 10 }));
    app.playLegs({ ...LEG, durationS: 5 }, { ...LEG, durationS: 5 });

    expect(app.getPointCount()).toBe(2);
  });

  it('ignores crossed bounds', async () => {
    const app = await launchApp(await createPhone(BOUNDS));

    app.store.dispatch(boundsChanged({ lowerFt: 1500, upperFt: 1500 }));

    expect(app.getState().settings).toMatchObject(BOUNDS);
  });

  it('captures outside the bounds', async () => {
    const app = await launchCapture();

    app.store.dispatch(boundsChanged(BOUNDS));
    app.playLegs({ ...LEG, altitudeFt: 3000 });

    expect(app.getState().flight.binCount).toBe(1);
  });

  it('clears the query result with the bounds', async () => {
    const app = await launchCapture();
    app.store.dispatch(queryAnswered({ kind: 'spdMax', bin: null }));

    app.store.dispatch(boundsChanged(BOUNDS));

    expect(app.getState().query).toBeNull();
  });

  it('moves bounds that were at the old defaults', async () => {
    const app = await launchCapture();

    app.store.dispatch(defaultBoundsChanged(BOUNDS));

    expect(app.getState().settings).toMatchObject(BOUNDS);
  });

  it('keeps custom bounds when the defaults change', async () => {
    const app = await launchApp(await createPhone(BOUNDS));

    app.store.dispatch(defaultBoundsChanged({ lowerFt: 0, upperFt: 9000 }));

    expect(app.getState().settings).toMatchObject(BOUNDS);
  });

  it('selects the nearest bin with band 1, which a new bin does not move', async () => {
    const app = await launchCapture();
    app.playLegs({ ...LEG, altitudeFt: 900 }, { ...LEG, altitudeFt: 1040 });

    app.store.dispatch(settingsChanged({ bandSize: 1 }));
    app.playLegs(LEG);

    expect(app.getState().settings.centreFt).toBe(1040);
  });
});
