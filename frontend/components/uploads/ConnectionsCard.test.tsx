import { PHONE_ACCOUNT_URL } from '@smart-trainer/core/account/uploads';
import { router, Stack, Tabs } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { openAuthSessionAsync } from 'expo-web-browser';
import { expo } from '@/app.json';
import { api } from '@/services/api';
import { useRecords } from '@/stores/records';
import ConnectionsCard from './ConnectionsCard';
import UploadsCard from './UploadsCard';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('@/services/records', () => ({ syncNow: async () => {}, sendRideNow: async () => {} }));

const APPROVAL_PAGE = 'http://127.0.0.1/oauth/authorize';

const ROUTES = {
  _layout: () => <Stack />,
  '(tabs)/_layout': () => <Tabs />,
  '(tabs)/index': () => null,
  '(tabs)/account': ConnectionsCard,
  'summary/[id]': () => <UploadsCard ride={{ uploads: [] } as never} />,
};

const pressConnect = () =>
  act(async () => fireEvent.press(screen.getByRole('button', { name: /with Strava/ })));

async function connectFrom(path: string, browserResult: object) {
  const { standing } = useRecords.getState();
  const connections = { strava: 'disconnected', wahoo: 'unavailable' } as const;
  useRecords.setState({ standing: { ...standing, connections } });
  jest.spyOn(api, 'post').mockResolvedValue({ data: { url: APPROVAL_PAGE } });
  jest.mocked(openAuthSessionAsync).mockResolvedValue(browserResult as never);
  renderRouter(ROUTES);
  act(() => router.navigate(path as never));
  await pressConnect();
}

test("the server's way back is the app's own scheme", () => {
  expect(PHONE_ACCOUNT_URL).toBe(`${expo.scheme}://account`);
});

test.each(['/account', '/summary/1'])(
  'from %s a phone connects in the system browser, and Account tells each outcome',
  async (path) => {
    const url = `${PHONE_ACCOUNT_URL}?provider=strava&outcome=denied`;
    await connectFrom(path, { type: 'success', url });
    expect(api.post).toHaveBeenCalledWith('/connections/strava/start', { returnTo: 'phone' });
    expect(openAuthSessionAsync).toHaveBeenCalledWith(APPROVAL_PAGE, PHONE_ACCOUNT_URL);
    expect(screen).toHavePathname('/account');
    const denial = /Strava was not connected, because you did not/;
    expect(screen.getByText(denial)).toBeTruthy();
    await pressConnect();
    expect(screen.getByText(denial)).toBeTruthy();
  },
);

test('closing the browser leaves the rider where they were, free to try again', async () => {
  await connectFrom('/summary/1', { type: 'cancel' });
  expect(screen).toHavePathname('/summary/1');
  expect(screen.getByRole('button', { name: 'Connect with Strava', busy: false })).toBeTruthy();
});
