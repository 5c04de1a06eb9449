/** Caches `parse` for each distinct text. Most cells of a file repeat an earlier one. */
export function memoizeByText<Result extends NonNullable<unknown> | null>(
  parse: (text: string) => Result
): (text: string) => Result {
  const cache = new Map<string, Result>();

  return text => {
    let result = cache.get(text);

    if (result === undefined) {
      result = parse(text);
      cache.set(text, result);
    }

    return result;
  };
}
