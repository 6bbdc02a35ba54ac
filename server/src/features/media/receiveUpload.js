import {callbackify, promisify} from 'node:util';
import multer from 'multer';
import {AppError, invalid, tooLarge, wrongFileType} from '../../errors.js';
import {refuseDeclaredOver} from '../../http/body.js';
import {spoolBody} from '../../http/spool.js';
import {IMAGE_TOO_LARGE, MAX_IMAGE_BYTES} from '../../rules.js';

const field = 'file';
const FORM_OVERHEAD_BYTES = 64 * 1024;
const JPEG_OR_PNG = /^(ffd8ff|89504e470d0a1a0a)/;

const storage = {
  // Multer ends the stream itself after a failure.
  _handleFile: callbackify((request, {stream}) =>
    spoolBody(request.res, stream.iterator({destroyOnReturn: false})),
  ),
  // A spooled body goes by itself.
  _removeFile: (_request, _file, done) => done(),
};

const receive = promisify(
  multer({
    storage,
    limits: {fileSize: MAX_IMAGE_BYTES, files: 1, fields: 10, fieldSize: 1024},
  }).single(field),
);

const noFile = () =>
  invalid(field, 'Send one image, as the multipart field "file".');

function explain(error) {
  if (error.code === 'LIMIT_FILE_SIZE') {
    throw tooLarge(IMAGE_TOO_LARGE, {field});
  }
  throw error instanceof AppError ? error : noFile();
}

/** A route's `readBody` for one image: its `file` has a `size` and `read()`. */
export async function receiveUpload(request, response) {
  refuseDeclaredOver(
    request,
    MAX_IMAGE_BYTES + FORM_OVERHEAD_BYTES,
    IMAGE_TOO_LARGE,
  );
  await receive(request, response).catch(explain);
  const {file} = request;
  if (!file) {
    throw noFile();
  }
  // Read here, so that the decoders of other formats never see an upload.
  const start = await file.read(8);
  if (!JPEG_OR_PNG.test(start.toString('hex'))) {
    throw wrongFileType('Use a JPEG or PNG image.', {field});
  }
  return {file};
}
