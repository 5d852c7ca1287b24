import { expect, onTestFinished, test, vi } from 'vitest';
import { Connection } from '../../app/src/stores/connection';
import { MemoryDevice } from '../../dev/offline/memory-device';

vi.useFakeTimers();

function followedConnection() {
  const parts = { device: new MemoryDevice(), probe: vi.fn(), catchUp: vi.fn() };
  const connection = new Connection();
  onTestFinished(connection.follow(parts));
  return { connection, ...parts };
}

function dropAndReturn(connection, times) {
  for (let time = 0; time < times; time++) {
    connection.setOnline(false);
    connection.setOnline(true);
  }
}

test('nothing is probed while online', () => {
  const { probe } = followedConnection();

  vi.advanceTimersByTime(60_000);

  expect(probe).not.toHaveBeenCalled();
});

test('the server is probed every ten seconds while offline', () => {
  const { device, probe } = followedConnection();

  device.reportNetwork(false);
  vi.advanceTimersByTime(30_000);

  expect(probe).toHaveBeenCalledTimes(3);
});

test('requests that fail and work by turns set off one catch-up', () => {
  const { connection, catchUp } = followedConnection();

  dropAndReturn(connection, 50);

  expect(catchUp).toHaveBeenCalledOnce();
});

test('a catch-up that was held back follows at the next check', () => {
  const { connection, catchUp } = followedConnection();
  dropAndReturn(connection, 2);

  vi.advanceTimersByTime(60_000);

  expect(catchUp).toHaveBeenCalledTimes(2);
});
