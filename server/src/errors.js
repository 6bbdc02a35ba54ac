/** A refusal whose message is fit to show. `http/sendError.js` gives each kind its status. */
export class AppError extends Error {
  constructor(
    kind,
    message,
    {code = kind, field, path, retryAfter, cause} = {},
  ) {
    super(message, {cause});
    Object.assign(this, {kind, code, field, path, retryAfter});
  }
}

/** Something that the operator must put right before a command can run. */
export class SetupError extends Error {}

export const invalid = (field, message, details) =>
  new AppError('invalid', message, {field, ...details});

export const unauthenticated = (message = 'Sign in to continue.') =>
  new AppError('unauthenticated', message);

export const forbidden = (message, details) =>
  new AppError('forbidden', message, details);

/** Also for what exists but is not visible: the two must look alike. */
export const notFound = thing =>
  new AppError('not_found', `This ${thing} is not available.`);

export const conflict = (message, details) =>
  new AppError('conflict', message, details);

export const tooLarge = (message, details) =>
  new AppError('too_large', message, details);

export const wrongFileType = (message, details) =>
  new AppError('wrong_file_type', message, details);

export const overLimit = (message, details) =>
  new AppError('over_limit', message, details);

export const unavailable = (service, cause) =>
  new AppError(
    'unavailable',
    `${service} is not available right now. Try again in a moment.`,
    {cause},
  );

/** Returns the record, or throws 404 when there is none. */
export function found(record, thing) {
  if (!record) {
    throw notFound(thing);
  }
  return record;
}
