import type { ReactElement } from 'react';
import type { Failure } from '../../services/http';
import { NoData } from './NoData';
import { Screen } from './Screen';
import { Scroll } from './Scroll';

/** What a screen shows until it has the record that it is about. */
export function NoDataScreen({
  title,
  failure,
}: {
  title: string;
  failure: Failure | undefined;
}): ReactElement {
  return (
    <Screen title={title}>
      <Scroll>
        <NoData failure={failure} />
      </Scroll>
    </Screen>
  );
}
