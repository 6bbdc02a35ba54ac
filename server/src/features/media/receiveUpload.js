import {createReadStream} from 'node:fs';
import {rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {buffer} from 'node:stream/consumers';
import {promisify} from 'node:util';
import multer from 'multer';
import {invalid, tooLarge, unavailable, wrongFileType} from '../../errors.js';
import {refuseDeclaredOver} from '../../http/body.js';
import {IMAGE_TOO_LARGE, MAX_IMAGE_BYTES} from '../../rules.js';

const field = 'file';
const FORM_OVERHEAD_BYTES = 64 * 1024;
const JPEG_OR_PNG = /^(ffd8ff|89504e470d0a1a0a)/;

// To disk, so that many uploads at once do not fill memory.
const receive = promisify(
  multer({
    dest: tmpdir(),
    limits: {fileSize: MAX_IMAGE_BYTES, files: 1, fields: 10, fieldSize: 1024},
  }).single(field),
);

const noFile = () =>
  invalid(field, 'Send one image, as the multipart field "file".');

function explain(error) {
  if (error.code === 'LIMIT_FILE_SIZE') {
    throw tooLarge(IMAGE_TOO_LARGE, {field});
  }
  throw error.syscall ? unavailable('Picture storage', error) : noFile();
}

/** A route's `readBody` for one image, kept in a temporary file until the answer is sent. */
export async function receiveUpload(request, response, {inBackground}) {
  refuseDeclaredOver(
    request,
    MAX_IMAGE_BYTES + FORM_OVERHEAD_BYTES,
    IMAGE_TOO_LARGE,
  );
  const answered = new Promise(resolve => response.once('close', resolve));
  await receive(request, response).catch(explain);
  const {file} = request;
  if (!file) {
    throw noFile();
  }
  // Read here, so that the decoders of other formats never see an upload.
  const start = await buffer(createReadStream(file.path, {end: 7})).finally(
    () => inBackground(answered.then(() => rm(file.path, {force: true}))),
  );
  if (!JPEG_OR_PNG.test(start.toString('hex'))) {
    throw wrongFileType('Use a JPEG or PNG image.', {field});
  }
  return {file};
}
