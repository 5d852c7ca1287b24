import { describe, expect, it, vi } from 'vitest';
import { Pusher } from './pusher';

const PUSHES = Array.from({ length: 100 }, (_, index) => ({
  uid: `member-${index}`,
  title: 'New shifts',
  body: '40 shifts, from Mon, Jun 7',
  target: { type: 'day', id: '2027-06-07' },
}));

const pusherWith = (send, logError = vi.fn()) => new Pusher({ send }, { error: logError });

describe('Pusher', () => {
  it('carries on after a send fails', async () => {
    const send = vi.fn().mockRejectedValueOnce(new Error('No answer'));

    pusherWith(send).sendInBackground(PUSHES);

    await vi.waitFor(() => expect(send).toHaveBeenCalledTimes(100));
  });

  it('logs a send that fails', async () => {
    const send = vi.fn().mockRejectedValueOnce(new Error('No answer'));
    const logError = vi.fn();

    pusherWith(send, logError).sendInBackground(PUSHES);

    await vi.waitFor(() => expect(logError).toHaveBeenCalledOnce());
  });

  it('finishes its sends before the server stops', async () => {
    const send = vi.fn();
    const pusher = pusherWith(send);
    pusher.sendInBackground(PUSHES);

    await pusher.untilAllSent();

    expect(send).toHaveBeenCalledTimes(100);
  });

  it('does not keep a stopping server waiting on a relay that is down', async () => {
    const send = vi.fn().mockRejectedValue(new Error('No answer'));
    const pusher = pusherWith(send);
    pusher.sendInBackground(PUSHES);

    await pusher.untilAllSent();

    expect(send).toHaveBeenCalledTimes(4);
  });
});
