/** Dates, units and vendors come up again and again, so each distinct text is worked out once. */
export function remembering<Result>(workOut: (text: string) => Result): (text: string) => Result {
  const known = new Map<string, Result>();
  return (text) => {
    if (!known.has(text)) known.set(text, workOut(text));
    return known.get(text) as Result;
  };
}
