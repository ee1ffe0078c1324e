/** Matches the `ChangeRejectedError` with `reason`, in `toThrow` or `rejects.toEqual`. */
export function matchRejection(reason: string) {
  return expect.objectContaining({ name: 'ChangeRejectedError', reason });
}
