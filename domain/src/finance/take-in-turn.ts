/** Takes an amount from each in turn, as far as it goes. */
export function takeInTurn<Source>(sources: readonly Source[], roomOf: (source: Source) => number, wanted: number) {
  return sources.flatMap((source) => {
    const amount = Math.min(roomOf(source), wanted);
    wanted -= amount;
    return amount > 0 ? { source, amount } : [];
  });
}
