import type { Issue } from '@dutylane/domain/fleet/issue';
import { useMemo } from 'react';
import { useAccountStores } from '../../context/account';
import { useRuntime } from '../../context/runtime';
import { photosPath } from '../../services/issues';
import { useUnsent } from '../shared/useUnsent';

export interface IssuePhoto {
  source: { uri: string; headers?: Record<string, string> };
  isUnsent: boolean;
}

/** An issue's photos on the server, then those that still wait on this phone. */
export function useIssuePhotos(issue: Pick<Issue, 'id' | 'photoPaths'>): IssuePhoto[] {
  const { serverUrl, device } = useRuntime();
  const { token } = useAccountStores();
  const uploaded = useMemo(
    () =>
      issue.photoPaths.map((path) => ({
        source: { uri: serverUrl + path, headers: { Authorization: `Bearer ${token}` } },
        isUnsent: false,
      })),
    [issue.photoPaths, serverUrl, token],
  );
  const waiting = useUnsent().flatMap(({ path, photo }) =>
    photo && path === photosPath(issue.id)
      ? { source: { uri: device.photos.uriOf(photo) }, isUnsent: true }
      : [],
  );
  return [...uploaded, ...waiting];
}
