import pino from 'pino';

// Only these fields of an error are logged: drivers attach queries, rows and
// request headers to the others.
const err = ({name, message, code, stack}) => ({name, message, code, stack});

export const createLog = ({LOG_LEVEL}) =>
  pino(
    {level: LOG_LEVEL, base: undefined, serializers: {err}},
    // In batches, since a write for each request slows the feed. Exiting flushes the rest.
    pino.destination({sync: false, minLength: 8192, periodicFlush: 250}),
  );
