import type { ReactElement } from 'react';
import { useOnline } from '../../context/runtime';
import { Button, type ButtonProps } from '../shared/Button';
import { NeedsConnection } from './NeedsConnection';

/** A button for something that is never queued. Offline it is disabled, and says why. */
export function OnlineButton({
  what,
  disabled,
  ...button
}: ButtonProps & { what: string }): ReactElement {
  const online = useOnline();
  return (
    <>
      <NeedsConnection what={what} />
      <Button {...button} disabled={disabled || !online} />
    </>
  );
}
