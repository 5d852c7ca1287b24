import type { ReactElement } from 'react';
import { OceanBackdrop } from '../../components/frames/OceanBackdrop';

export function NoServerScreen(): ReactElement {
  return (
    <OceanBackdrop caption="This copy of the app was built without a secure (HTTPS) server address. Ask your company for a new one." />
  );
}
