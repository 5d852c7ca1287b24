import { createStore } from 'zustand/vanilla';
import type { Device, Unsubscribe } from '../device/device';

const CHECK_EVERY_MS = 10_000;

interface FollowingParts {
  device: Pick<Device, 'onNetworkChange'>;
  /** Sends the server any request, to learn whether it answers. */
  probe: () => void;
  catchUp: () => void;
}

/** Online means that our server answered the latest request. A Wi-Fi login page is offline. */
export class Connection {
  readonly store = createStore(() => ({ online: true }));

  get isOnline(): boolean {
    return this.store.getState().online;
  }

  setOnline(online: boolean): void {
    if (online !== this.isOnline) this.store.setState({ online });
  }

  /**
   * Probes while offline, and catches up afterwards. It catches up once for each check at most:
   * otherwise a request that always fails, beside one that works, would set off an endless loop.
   */
  follow({ device, probe, catchUp }: FollowingParts): Unsubscribe {
    let isBehind = false;
    let mayCatchUp = true;

    const catchUpIfDue = (): void => {
      if (!this.isOnline) {
        isBehind = true;
      } else if (isBehind && mayCatchUp) {
        isBehind = false;
        mayCatchUp = false;
        catchUp();
      }
    };
    const check = (): void => {
      mayCatchUp = true;
      if (this.isOnline) catchUpIfDue();
      else probe();
    };

    const checking = setInterval(check, CHECK_EVERY_MS);
    const subscriptions = [
      this.store.subscribe(catchUpIfDue),
      device.onNetworkChange((connected) => (connected ? check() : this.setOnline(false))),
    ];
    return () => {
      clearInterval(checking);
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }
}
