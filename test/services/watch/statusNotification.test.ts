import { computeDestination } from '../../../src/lib/geo/geodesy';
import { HOUR_MS } from '../../../src/lib/time';
import { sendCommand } from '../../support/phoneFaults';
import { listPresented } from '../../support/phoneQueries';
import { createWatchingIphone, createWatchingPhone } from '../../support/testPhone';
import { CENTRE, INSIDE_M, OUTSIDE_M } from '../../support/watchConstants';

const getStatusNotification = (phone) => listPresented(phone, 'status')[0];
const formatTime = (phone, timeMs) =>
  phone.getServices().stores.settings.getState().translator.formatDate(timeMs, 'time');

describe('the status notification', () => {
  test('is one silent notification with the alarm margin', async () => {
    const phone = await createWatchingPhone();
    await phone.feedFixes(2, 20);
    expect(listPresented(phone)).toMatchObject([{ title: expect.stringMatching(/^Room left 30\sm$/), sound: null }]);
  });

  test('gives the distance outside the circle', async () => {
    const phone = await createWatchingPhone();
    await phone.feedFixes(1, OUTSIDE_M);
    expect(getStatusNotification(phone).title).toMatch(/^10\sm outside/);
  });

  test('gives the time of the last usable fix', async () => {
    const phone = await createWatchingPhone();
    await phone.feedFixes(13, INSIDE_M);
    const fixTimeMs = phone.clock.getTimeMs();
    await phone.feedFixes(20, INSIDE_M, { accuracyM: 80 });
    expect(getStatusNotification(phone).body).toContain(`Position at ${formatTime(phone, fixTimeMs)}`);
  });

  test('shows no alarm margin while the watch is blind', async () => {
    const phone = await createWatchingPhone();
    await phone.feedFixes(25, INSIDE_M, { accuracyM: 80 });
    expect(getStatusNotification(phone).title).toBe('No GPS');
  });

  test('gives the end of a pause', async () => {
    const phone = await createWatchingPhone();
    await sendCommand(phone, 'pause', { reason: 'pause' });
    expect(getStatusNotification(phone).body).toContain(formatTime(phone, phone.clock.getTimeMs() + 1_800_000));
  });

  test('names a keep-out area that is nearer than the circle', async () => {
    const phone = await createWatchingPhone();
    const corners = [
      computeDestination(CENTRE, 20, 90),
      computeDestination(CENTRE, 60, 80),
      computeDestination(CENTRE, 60, 100),
    ];
    await sendCommand(phone, 'editZones', { zones: [{ id: 'rocks', name: 'Rocks', corners }] });
    expect(getStatusNotification(phone).title).toMatch(/^Room left 15\sm to .Rocks.$/);
  });

  test('gives the holding verdict', async () => {
    const phone = await createWatchingPhone();
    expect(getStatusNotification(phone).body).toContain('Too early to tell');
  });

  test('names a drag, although the boat is back inside', async () => {
    const phone = await createWatchingPhone();
    await phone.feedFixes(5, OUTSIDE_M);
    await phone.feedFixes(1, INSIDE_M);
    expect(getStatusNotification(phone)).toMatchObject({
      title: 'Dragging',
      body: expect.stringMatching(/^Room left 40/),
    });
  });

  test('says that the boat is not watched, and until when, while the phone is ashore', async () => {
    const phone = await createWatchingPhone();
    await sendCommand(phone, 'goAshore', { durationMs: HOUR_MS });
    const body = `Back by ${formatTime(phone, phone.clock.getTimeMs() + HOUR_MS)}`;
    expect(getStatusNotification(phone)).toMatchObject({ title: 'Boat not watched', body });
  });

  test('is not posted again for a small change of the margin', async () => {
    const phone = await createWatchingPhone();
    const notification = getStatusNotification(phone);
    await phone.feedFixes(3, 8);
    expect(getStatusNotification(phone)).toBe(notification);
  });

  test('follows a small change of the margin within a minute', async () => {
    const phone = await createWatchingPhone();
    await phone.feedFixes(12, 8);
    expect(getStatusNotification(phone).title).toMatch(/^Room left 42\sm$/);
  });

  test('is absent while the app is active on iOS', async () => {
    const phone = await createWatchingIphone();
    phone.state.setState({ isLocked: false });
    await phone.feedFixes(1, INSIDE_M);
    expect(listPresented(phone)).toEqual([]);
  });

  test('returns at the first fix on a locked iPhone', async () => {
    const phone = await createWatchingIphone();
    phone.state.setState({ isLocked: false });
    await phone.feedFixes(1, INSIDE_M);
    phone.state.setState({ isLocked: true });
    await phone.feedFixes(1, INSIDE_M);
    expect(listPresented(phone, 'status')).toHaveLength(1);
  });
});
