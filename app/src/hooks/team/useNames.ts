import type { MemberName } from '@dutylane/domain/team/member';
import { useMemo } from 'react';
import type { Option } from '../../components/fields/ChoiceField';
import * as teamApi from '../../services/team';
import { useRead } from '../shared/useRead';

interface Names {
  /** In order of name. */
  people: MemberName[];
  nameOf: (uid: string) => string;
  activeOptions: Option[];
}

export function useNames(): Names {
  const items = useRead(teamApi.names).data?.items;
  return useMemo(() => {
    const people = items ?? [];
    const names = new Map(people.map((person) => [person.uid, person.displayName]));
    return {
      people,
      nameOf: (uid) => names.get(uid) ?? 'A colleague',
      activeOptions: people
        .filter((person) => person.active)
        .map(({ uid, displayName }) => ({ value: uid, label: displayName })),
    };
  }, [items]);
}
