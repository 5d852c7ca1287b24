import { yearOf } from '@dutylane/domain/calendar/dates';
import { type ReactElement, useState } from 'react';
import { useMembership } from '../../context/membership';
import { useRead } from '../../hooks/shared/useRead';
import { useTypes } from '../../hooks/time-off/useTypes';
import * as timeOffApi from '../../services/time-off';
import { NoData } from '../frames/NoData';
import { Card } from '../shared/Card';
import { SectionTitle } from '../shared/SectionTitle';
import { YearPicker } from '../shared/YearPicker';
import { BalanceMeter } from './BalanceMeter';

/** The member's own balances, a year at a time. */
export function Balances(): ReactElement {
  const { member, today } = useMembership();
  const [year, setYear] = useState(yearOf(today));
  const { data, failure } = useRead(timeOffApi.balances(member.uid, year));
  const types = useTypes();
  return (
    <>
      <SectionTitle title="Your balances" end={<YearPicker year={year} onChange={setYear} />} />
      <Card>
        {data?.items.map((balance) => (
          <BalanceMeter key={balance.typeId} balance={balance} type={types.find(balance.typeId)} />
        )) ?? <NoData compact failure={failure} />}
      </Card>
    </>
  );
}
