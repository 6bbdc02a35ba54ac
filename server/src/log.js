import pino from 'pino';

const MAX_CAUSES = 4;

// Only these fields of an error are logged: drivers attach queries, rows and
// request headers to the others.
const describe = ({name, message, code, stack, cause}, depth = 0) => ({
  name,
  message,
  code,
  stack,
  cause:
    cause instanceof Error && depth < MAX_CAUSES
      ? describe(cause, depth + 1)
      : undefined,
});

export const createLog = ({LOG_LEVEL}) =>
  pino(
    {level: LOG_LEVEL, base: undefined, serializers: {err: describe}},
    // In batches, since a write for each request slows the feed. Exiting flushes the rest.
    pino.destination({sync: false, minLength: 8192, periodicFlush: 250}),
  );
