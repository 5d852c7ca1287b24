import { useState } from 'react';
import { useRuntime } from '../../context/runtime';
import { createCalendarFeed, revokeCalendarFeed } from '../../services/spreadsheets';
import { useCommand } from '../shared/useCommand';

const REPLACE = {
  title: 'Make a new link?',
  message: 'Your earlier link cannot be shown again. Calendars that use it will stop updating.',
  action: 'Make new link',
};

const REVOKE = {
  title: 'Turn off your link?',
  message: 'Every calendar that uses it will stop updating.',
  action: 'Turn off',
  destructive: true,
};

interface CalendarLink {
  /** Known only for a link that was made on this screen. */
  url: string | undefined;
  busy: boolean;
  subscribe: () => Promise<void>;
  share: () => Promise<void>;
  revoke: () => Promise<void>;
}

export function useCalendarLink(hasLink: boolean): CalendarLink {
  const { device, messages, serverUrl } = useRuntime();
  const { busy, run } = useCommand();
  const [url, setUrl] = useState<string>();

  async function withLink(handOver: (url: string) => void): Promise<void> {
    if (url) return handOver(url);
    if (hasLink && !(await device.confirm(REPLACE))) return;
    run(createCalendarFeed, ({ path }) => {
      const made = serverUrl + path;
      setUrl(made);
      handOver(made);
    });
  }

  function openInCalendar(link: string): void {
    device
      .openUrl(link.replace(/^https?/, 'webcal'))
      .catch(() =>
        messages.sayFailed(
          'No app here takes the link. Share it, and add it on your calendar’s website.',
        ),
      );
  }

  function shareLink(link: string): void {
    device.shareText(link).catch(() => messages.sayFailed('The link could not be shared.'));
  }

  async function revoke(): Promise<void> {
    if (!(await device.confirm(REVOKE))) return;
    run(revokeCalendarFeed, () => {
      setUrl(undefined);
      messages.sayDone('Your link is off.');
    });
  }

  return {
    url,
    busy,
    subscribe: () => withLink(openInCalendar),
    share: () => withLink(shareLink),
    revoke,
  };
}
