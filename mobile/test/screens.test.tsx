import { fork } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { act, isHiddenFromAccessibility, render, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { Linking } from 'react-native';
import { createApp } from '../App';
import { createDeviceAdapters } from '../src/adapters/deviceAdapters';
import { memberScreens } from '../src/navigation/screens';
import { TABS } from '../src/navigation/Tabs';
import { SyncEngine } from '../src/sync/SyncEngine';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  getLastNotificationResponse: () => null,
}));
jest.mock('socket.io-client', () => ({ io: () => ({ on() {}, onAny() {}, connect() {}, disconnect() {} }) }));

/** Jest has no native networking, so axios sends through Node. */
async function sendNodeRequest(config) {
  const [response] = await once(
    request(axios.getUri(config), { method: config.method, headers: config.headers.toJSON() }).end(
      config.data,
    ),
    'response',
  );
  return { config, status: response.statusCode, headers: response.headers, data: await text(response) };
}

let serverProcess;
let sample;

beforeAll(async () => {
  axios.defaults.adapter = sendNodeRequest;
  serverProcess = fork(`${__dirname}/sampleServer.mts`, { execArgv: ['--import', 'tsx'] });
  [sample] = await once(serverProcess, 'message');
});

afterAll(async () => {
  serverProcess.disconnect();
  await once(serverProcess, 'exit');
});

const measuredViews = new WeakSet();

/** The Board and the charts draw only after they know their size. */
function sendLayoutEvents() {
  for (const view of screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && props.onLayout)) {
    if (!measuredViews.has(view))
      view.props.onLayout({ nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 600 } } });
    measuredViews.add(view);
  }
}

function listShownTexts() {
  const texts = screen.UNSAFE_root.findAll(
    (node) => node.type === 'Text' && !isHiddenFromAccessibility(node),
  ).flatMap(({ children }) => children);
  const labels = screen
    .queryAllByLabelText(/./)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
  return [...texts, ...labels].filter((value) => typeof value === 'string');
}

/** A browser shows a string outside a Text, and React Native does not. */
function listStringsOutsideText() {
  return screen.UNSAFE_root.findAll(({ type }) => type === 'View')
    .flatMap(({ children }) => children)
    .filter((child) => typeof child === 'string');
}

/** Responses of the real server arrive outside act(), which React reports too. */
function listReactErrors() {
  return console.error.mock.calls.filter(([message]) => !String(message).includes('act(...)'));
}

async function expectScreenRenders(path, expectedText, tokens) {
  const restoreSession = jest.spyOn(SyncEngine.prototype, 'restoreSession');
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`throughline:/${path}`);
  const App = createApp({
    ...createDeviceAdapters(sample.url),
    tokenStorage: { loadTokens: async () => tokens },
  });
  render(<App />);
  try {
    await waitFor(
      () => {
        sendLayoutEvents();
        expect(listReactErrors()).toEqual([]);
        expect(`${path}: ${listShownTexts().join(' | ')}`).toContain(expectedText);
      },
      { timeout: 30_000 },
    );
    expect(listStringsOutsideText()).toEqual([]);
  } finally {
    await act(() => restoreSession.mock.contexts.at(-1).getSession()?.closeSession());
    screen.unmount();
  }
}

test('every screen has a deep link in the sample company', () => {
  expect(new Set(sample.links.map(({ screenName }) => screenName))).toEqual(
    new Set([...TABS, ...memberScreens].map(({ name }) => name)),
  );
});

test('every screen renders from its deep link, with the device adapters and no React error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await expectScreenRenders('/invitation?code=ABC', 'Invitation code', null);
  await expectScreenRenders('/reset-password', 'Work e-mail', null);
  for (const { path, expectedText } of sample.links)
    await expectScreenRenders(path, expectedText, sample.tokens);
}, 600_000);
