import { newPhone } from '../phone';

const DAY = 24 * 60 * 60 * 1000;
let shown, scheduler;

const remindIn = (days, body) =>
  scheduler.schedule(new Date(Date.now() + days * DAY), { title: 'Expiry Tracker', body });

beforeEach(() => {
  newPhone();
  shown = [];
  global.Notification = class {
    static permission = 'granted';
    constructor(_title, { body }) {
      shown.push(body);
    }
  };
  scheduler = require('../../src/device/reminders.web').reminderScheduler;
});

test("a reminder beyond setTimeout's limit waits for its day", async () => {
  await remindIn(26, '1 expired');
  jest.advanceTimersByTime(25.9 * DAY);
  expect(shown).toEqual([]);
  jest.advanceTimersByTime(0.2 * DAY);
  expect(shown).toEqual(['1 expired']);
});

test('after the computer sleeps, only the latest due reminder shows', async () => {
  await Promise.all([remindIn(2, '2 expired'), remindIn(1, '1 expired'), remindIn(9, '9 expired')]);
  jest.setSystemTime(Date.now() + 3 * DAY);
  jest.advanceTimersToNextTimer();
  expect(shown).toEqual(['2 expired']);
});

test('a cancelled reminder never shows', async () => {
  await remindIn(1, '1 expired');
  await scheduler.cancelAll();
  jest.advanceTimersByTime(2 * DAY);
  expect(shown).toEqual([]);
});
