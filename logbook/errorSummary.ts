const STACK_FRAME = /^ {4}at .+:\d+:\d+\)?$/;

/** A native rejection is not always an `Error`, but it has a `code`. */
export const codeOf = (error: unknown): unknown =>
  typeof error === 'object' && error !== null && 'code' in error
    ? error.code
    : undefined;

/** An error's class, code and stack. Its message is left out, since it may quote a name or a number. */
export const errorSummary = (error: unknown): string => {
  if (!(error instanceof Error)) {
    return `${typeof error} ${codeOf(error) ?? ''}`.trim();
  }
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter(line => STACK_FRAME.test(line));
  return [
    `${error.constructor.name} ${codeOf(error) ?? ''}`.trim(),
    ...frames,
  ].join('\n');
};
