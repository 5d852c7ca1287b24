import type { TimeOffType } from '@dutylane/domain/time-off/type';
import * as timeOffApi from '../../services/time-off';
import { useRead } from '../shared/useRead';

interface Types {
  all: TimeOffType[];
  find: (id: string | null) => TimeOffType | undefined;
}

export function useTypes(): Types {
  const all = useRead(timeOffApi.types).data?.items ?? [];
  return { all, find: (id) => all.find((type) => type.id === id) };
}
