import { fullDateLabel } from '@dutylane/domain/calendar/labels';
import { localDate } from '@dutylane/domain/calendar/zone';
import type { ReactElement } from 'react';
import { NoDataScreen } from '../../components/frames/NoDataScreen';
import { OnlineButton } from '../../components/frames/OnlineButton';
import { Screen } from '../../components/frames/Screen';
import { Scroll } from '../../components/frames/Scroll';
import { Button } from '../../components/shared/Button';
import { Card } from '../../components/shared/Card';
import { Notice } from '../../components/shared/Notice';
import { RecordCard, RecordLine } from '../../components/shared/RecordCard';
import { Text } from '../../components/shared/Text';
import { useMembership } from '../../context/membership';
import { useOnline } from '../../context/runtime';
import { useRead } from '../../hooks/shared/useRead';
import { useCalendarLink } from '../../hooks/spreadsheets/useCalendarLink';
import { calendarFeed } from '../../services/spreadsheets';

const TITLE = 'Calendar feed';

export function CalendarFeedScreen(): ReactElement {
  const { company } = useMembership();
  const online = useOnline();
  const { data: feed, failure } = useRead(calendarFeed);
  const link = useCalendarLink(!!feed?.createdAt);
  if (!feed) return <NoDataScreen title={TITLE} failure={failure} />;

  const mustWait = link.busy || !online;
  const footer = (
    <>
      <OnlineButton
        what="Subscribing"
        label="Subscribe"
        icon="calendar"
        busy={link.busy}
        onPress={() => void link.subscribe()}
      />
      <Button
        look="secondary"
        label="Share link"
        icon="share-outline"
        disabled={mustWait}
        onPress={() => void link.share()}
      />
    </>
  );
  return (
    <Screen title={TITLE} footer={footer}>
      <Scroll>
        {!!feed.createdAt && (
          <RecordCard
            icon="link"
            tone="good"
            title="Your link is on"
            detail={`Made ${fullDateLabel(localDate(new Date(feed.createdAt), company.timezone))}`}
          >
            {!!link.url && (
              <Text selectable variant="detail">
                {link.url}
              </Text>
            )}
            <Button
              look="danger"
              label="Turn off link"
              disabled={mustWait}
              onPress={() => void link.revoke()}
            />
          </RecordCard>
        )}
        <Card>
          <RecordLine icon="calendar" title="Your shifts in your own calendar" />
          <Text>
            The link holds only your shifts, and no time off. Anyone who has it can see them.
          </Text>
          <Text variant="detail">
            For Google Calendar, share the link with yourself, then add it on the calendar’s website
            under “From URL”.
          </Text>
        </Card>
        <Notice text="A calendar can take hours to show a change. Dutylane always has the latest." />
      </Scroll>
    </Screen>
  );
}
