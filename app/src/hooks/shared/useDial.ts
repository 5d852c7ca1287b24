import { useRuntime } from '../../context/runtime';

/** Opens the phone's dialler on a number. An extension is dialled after a pause. */
export function useDial(): (phone: string) => void {
  const { device, messages } = useRuntime();
  return (phone) => {
    const number = phone.replace(/x|ext/i, ',').replace(/[^\d+,]/g, '');
    device
      .openUrl(`tel:${number}`)
      .catch(() => messages.sayFailed(`This device cannot make calls. The number is ${phone}.`));
  };
}
