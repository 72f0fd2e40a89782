import { screen } from '@testing-library/react-native';
import { getWheel, renderRunningApp } from '../support/main-page';
import { createClimb } from '../support/phone';
import { pressControl } from '../support/render-app';

const NEXT_LEG = {
  altitudeFt: 1230,
  headingDeg: 120,
  speedMps: 6,
  durationS: 2,
};

/** The host elements below `root` that `action` mounted or gave new props. */
async function listRenderedElements(root, action) {
  const listHostElements = () =>
    root.findAll(({ type }) => typeof type === 'string');
  const previousProps = new Set(listHostElements().map(({ props }) => props));
  await action();
  return listHostElements().filter(({ props }) => !previousProps.has(props));
}

async function renderAppWithVisitedPages(settings = {}) {
  const app = await renderRunningApp(settings);
  await app.playLegs(...createClimb(20));
  for (const name of ['Graph', 'Back to Main', 'Map', 'Back to Main'])
    await pressControl(name);
  return app;
}

const getPage = (index) =>
  screen.UNSAFE_root.findAll(({ type }) => type.name === 'PagerPage')[index];

it('a fix renders the page that is on screen', async () => {
  const app = await renderAppWithVisitedPages();
  const elements = await listRenderedElements(getPage(1), () =>
    app.playLegs(NEXT_LEG),
  );
  expect(elements.length).toBeGreaterThan(0);
});

it.each([
  ['Graph', 0],
  ['Map', 2],
])('a fix renders nothing on the hidden %s page', async (_name, pageIndex) => {
  const app = await renderAppWithVisitedPages();
  const elements = await listRenderedElements(getPage(pageIndex), () =>
    app.playLegs(NEXT_LEG),
  );
  expect(elements).toHaveLength(0);
});

it.each(['Map', 'Settings'])(
  'a fix renders nothing on Main while %s is open',
  async (name) => {
    const app = await renderAppWithVisitedPages();
    await pressControl(name);
    const elements = await listRenderedElements(getPage(1), () =>
      app.playLegs(NEXT_LEG),
    );
    expect(elements).toHaveLength(0);
  },
);

it('a fix renders nothing in the background', async () => {
  const app = await renderAppWithVisitedPages();
  await pressControl('BG-OFF', 'switch');
  await app.setAppState('background');
  const elements = await listRenderedElements(screen.UNSAFE_root, () =>
    app.playLegs(NEXT_LEG),
  );
  expect(elements).toHaveLength(0);
});

it.each([
  ['Lower bound', 100],
  ['Altitude', 100],
  ['Altitude', 1],
])(
  'a fix does not render the %s wheel with band %i',
  async (name, bandSize) => {
    const app = await renderAppWithVisitedPages({ bandSize });
    const elements = await listRenderedElements(getWheel(name), () =>
      app.playLegs(NEXT_LEG),
    );
    expect(elements).toHaveLength(0);
  },
);

it("the clock's tick renders only the local and the elapsed time", async () => {
  const app = await renderAppWithVisitedPages();
  const elements = await listRenderedElements(screen.UNSAFE_root, () =>
    app.advanceClock(1000),
  );
  expect(elements.map(({ props }) => props.children)).toEqual([
    '07:03:21',
    '0:03:21',
  ]);
});
