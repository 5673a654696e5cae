/** Gives a synchronous task an asynchronous interface: an exception becomes a rejection. */
export function runAsync<Result>(task: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(task()));
}
