// ─── Phone tests: links, a meeting's camera, a share, and every screen ───────

import { device, isIos, outside } from './native/device';
import { capturing, streams } from './native/mediaStreams';
import { handedOver } from './native/otherModules';
import { connections, sending } from './native/peerConnections';
import type { Office } from './outside';
import { killApp, openDialpad, openLink, signIn, startJavaScript } from './phone';
import { allShown, library, press, see, until, views } from './screen';

const APP_URL = 'https://phone.alder.example';
const DATA_WAIT_MS = 2000;

let office: Office;
let ids: Record<string, string>;

const navigator = () => require('#src/navigation/navigationRef').navigationRef;
const currentRoute = () => navigator().current?.getCurrentRoute();

/** The sources of the live tracks that the video views are drawing. */
const pictures = () =>
  views('RTCVideoView')
    .flatMap(({ props }) => [...(streams.get(props.streamURL) ?? [])])
    .filter(({ isDisposed }) => !isDisposed)
    .map(({ source }) => source);

const expectCamera = (...camera: string[]) =>
  until(() => {
    expect(pictures()).toEqual(camera);
    expect(capturing()).toEqual(['microphone', ...camera]);
    expect(sending()).toEqual(['microphone', ...camera]);
  });

beforeAll(async () => {
  office = await outside.addOffice();
  ids = await outside.addThingsToOpen(office);
  await signIn(office);
});

test('every screen opens from its link', async () => {
  const routes: Record<string, { path: string }> = {
    ...require('#src/navigation/tabs').TABS,
    ...require('#src/navigation/routeTable').ADMIN_ROUTES,
  };
  await openDialpad();

  for (const [name, { path }] of Object.entries(routes)) {
    // A screen whose item is not among the ids shows that the item has gone.
    const link = `dialfinch://${path.replace(/:(\w+)\??/g, (_, key) => ids[key] ?? ids.id)}`;
    // A screen may pass on to another once it is drawn, and a tab is chosen only then.
    let beforeDrawing;
    await library().act(async () => {
      await openLink(link);
      beforeDrawing = currentRoute().name;
    });
    expect([beforeDrawing, currentRoute().name]).toContain(name);

    // Its data is given time to come, but a screen that needs more than ids may never get any.
    await outside
      .eventually(() => allShown('Loading').length === 0, DATA_WAIT_MS)
      .catch(() => undefined);
    await until(() => expect(allShown('This couldn’t be shown')).toHaveLength(0));
    await library().act(async () => navigator().resetRoot({ routes: [{ name: 'Tabs' }] }));
  }
});

test('a fax’s pages are shown in a WebView', async () => {
  await openLink(`dialfinch://fax/${ids.faxId}`);
  await until(() => expect(views('RNCWebView')).toHaveLength(1));
});

test('Settings links to the privacy policy', async () => {
  await openLink('dialfinch://settings');
  await press('Privacy policy');
  expect(device.openedAddresses).toEqual([process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL]);
});

test('a meeting’s camera goes off, flips and gives way to the screen, and every stream is let go', async () => {
  const meeting = await outside.addMeeting(office.colleague, { inviteeIds: [office.owner.id] });
  await openDialpad();
  await openLink(`${APP_URL}/meeting/${meeting.id}`);
  await press('Join meeting');
  await until(() => expect(pictures()).toEqual(['user']));
  await press('Join now');
  await expectCamera('user');

  await press('Camera');
  await expectCamera();
  await press('Camera');
  await expectCamera('user');
  await press('Meeting options');
  await see('Flip');
  expect(allShown('Share screen')).toHaveLength(isIos ? 0 : 1);
  await press('Flip');
  await expectCamera('environment');

  if (!isIos) {
    await press('Meeting options');
    await press('Share screen');
    await until(() =>
      expect([capturing(), sending()]).toEqual(Array(2).fill(['microphone', 'screen'])),
    );
    await press('Stop sharing');
    await expectCamera('environment');
  }

  await outside.meetDirectly(office, meeting);
  await until(() => expect(pictures()).toEqual(['remote', 'environment']));

  await press('Leave');
  await until(() => expect([...capturing(), ...streams.keys(), ...connections.keys()]).toEqual([]));
});

test('an e-mailed link is followed in an app that a call had already woken', async () => {
  await killApp();
  startJavaScript();
  await openLink(`${APP_URL}/voicemail/${ids.voicemailId}`);

  await see(/^Call back/);
  expect(currentRoute()).toMatchObject({
    name: 'Voicemail',
    params: { voicemailId: ids.voicemailId },
  });
});

test('a document shared to a killed app is attached to a new fax', async () => {
  await killApp();
  startJavaScript();
  const { File, Paths } = require('expo-file-system');
  const copy = new File(Paths.cache, 'shared.pdf');
  copy.write('%PDF-1.7');
  handedOver.files = [
    { contentUri: copy.uri, originalName: 'Lease.pdf', contentMimeType: 'application/pdf' },
  ];
  await openLink('dialfinch://expo-sharing');

  await see('Lease.pdf');
  expect(currentRoute().name).toBe('NewFax');
  expect(handedOver.files).toEqual([]);
});

test('an invitation’s link starts the app on choosing a password', async () => {
  await killApp();
  await openLink(`${APP_URL}/password?code=unused`);

  expect(await see('Choose a password')).toBeDefined();
});

test('a link in the app’s own scheme starts the app on its screen', async () => {
  await killApp();
  await openLink('dialfinch://new-fax');

  await until(() => expect(currentRoute().name).toBe('NewFax'));
});
