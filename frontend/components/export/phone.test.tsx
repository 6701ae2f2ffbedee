import { writeRide } from '@smart-trainer/core/export/writers';
import { aRide } from '@smart-trainer/core/testing/records';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { unzipSync } from 'fflate';
import HistoryScreen from '@/screens/HistoryScreen';
import RideSummary from '@/components/summary/RideSummary';
import QuestionHost from '@/components/ui/QuestionHost';
import { disk } from '@/services/files/testing/phoneFiles';
import { loadRide } from '@/services/records';
import { overviewOf } from '@/services/sync/rides';
import { useRecords } from '@/stores/records';

jest.mock('expo-file-system', () => require('@/services/files/testing/phoneFiles'));
jest.mock('expo-sharing', () => require('@/services/files/testing/phoneFiles'));
jest.mock('@/services/records', () => ({ loadRide: jest.fn() }));

const rides = [aRide(60), aRide(70), aRide(80, { startedAt: '2027-01-05T17:00:00.000Z' })];
const load = jest.mocked(loadRide);
const findRide = async (id: string) => rides.find((ride) => ride.id === id)!;
const PATIENTLY = { timeout: 20_000 };

// Left by an earlier launch of the app.
disk.folders.add('file:///cache/outgoing');

beforeEach(() => {
  Object.assign(disk, { freeBytes: Infinity, shared: [] });
  load.mockReset().mockImplementation(findRide);
  useRecords.setState({ rides: rides.map(overviewOf) });
});

afterEach(() => {
  expect(disk.openHandles).toBe(0);
  disk.files.clear();
});

async function exportFromSummary() {
  render(<RideSummary overview={overviewOf(rides[0])} />);
  await screen.findByTestId('ride-chart', {}, PATIENTLY);
  await act(async () => fireEvent.press(screen.getByTestId('export-fit')));
}

async function exportAll() {
  render(
    <>
      <HistoryScreen />
      <QuestionHost />
    </>,
  );
  fireEvent.press(screen.getByTestId('export-all'));
  await act(async () => fireEvent.press(screen.getByText('ZIP of FIT files')));
}

/** Makes the second ride wait, and resolves once it is waiting, to what lets it go on. */
const holdSecondRide = () =>
  new Promise<() => void>((waiting) =>
    load
      .mockImplementationOnce(findRide)
      .mockImplementationOnce((id) => new Promise((done) => waiting(() => done(findRide(id))))),
  );

test("a ride's file goes to the share sheet, and an earlier launch's files are cleared", async () => {
  disk.files.set('file:///cache/outgoing/old.fit', Buffer.of(1));
  await exportFromSummary();
  await waitFor(() => expect(disk.shared).toHaveLength(1), PATIENTLY);

  const { name, mimeType, bytes } = writeRide(rides[0], 'fit');
  const uri = `file:///cache/outgoing/${name}`;
  expect(disk.shared).toEqual([{ uri, mimeType, bytes: Buffer.from(bytes) }]);
  expect([...disk.files.keys()]).toEqual([uri]);
  await waitFor(() => expect(screen.getByTestId('export-fit')).not.toBeBusy(), PATIENTLY);
});

test.each([exportFromSummary, exportAll])(
  'a full disk is named, and leaves no half file',
  async (start) => {
    disk.freeBytes = 100;
    await start();
    await screen.findByText('The file could not be saved. No space left on device', {}, PATIENTLY);
    expect([disk.files.size, disk.shared]).toEqual([0, []]);
  },
);

test('Export all writes each ride to disk before it reads the next', async () => {
  const held = holdSecondRide();
  await exportAll();
  await screen.findByText('1 of 3', {}, PATIENTLY);
  expect(load).toHaveBeenCalledTimes(2);
  expect([...disk.files.values()][0].length).toBeGreaterThan(500);

  const release = await held;
  await act(async () => release());
  await screen.findByText('3 rides exported', {}, PATIENTLY);
  expect(unzipSync(Uint8Array.from(disk.shared[0].bytes))).toEqual({
    '2027-01-06-1800-free-ride.fit': writeRide(rides[0], 'fit').bytes,
    '2027-01-06-1800-free-ride-2.fit': writeRide(rides[1], 'fit').bytes,
    '2027-01-05-1800-free-ride.fit': writeRide(rides[2], 'fit').bytes,
  });
});

test.each([
  ['Cancel', () => fireEvent.press(screen.getByText('Cancel'))],
  ['signing out', () => screen.unmount()],
])('%s stops Export all and deletes the unfinished ZIP', async (_, stop) => {
  const held = holdSecondRide();
  await exportAll();
  await screen.findByText('1 of 3', {}, PATIENTLY);
  stop();
  const release = await held;
  await act(async () => release());
  await waitFor(() => expect(disk.files.size).toBe(0), PATIENTLY);
  expect(disk.shared).toEqual([]);
  expect(load).toHaveBeenCalledTimes(2);
});

test('an unreadable ride is named, and the others are exported', async () => {
  load.mockRejectedValueOnce(new Error('Disk image is malformed.'));
  await exportAll();
  await screen.findByText('2 of 3 rides exported', {}, PATIENTLY);
  expect(screen.getByText(/Free ride, Wed 6 Jan 2027, 18:00\..*malformed/)).toBeVisible();
  expect(Object.keys(unzipSync(Uint8Array.from(disk.shared[0].bytes)))).toHaveLength(2);
});

test('when no ride can be read, no empty ZIP is handed over', async () => {
  load.mockRejectedValue(new Error('Disk image is malformed.'));
  await exportAll();
  await screen.findByText('0 of 3 rides exported', {}, PATIENTLY);
  expect([disk.files.size, disk.shared]).toEqual([0, []]);
});
