// A one-layer Llama with random weights, in llama.cpp's GGUF format. It writes
// nonsense, but a real server loads it and holds it to a JSON schema.
const WIDTH = 32;
const ALIGNMENT = 32;

const TYPE = {uint32: 4, int32: 5, float32: 6, bool: 7, string: 8, array: 9};
const TOKEN_TYPE = {normal: 1, unknown: 2, control: 3, byte: 6};

const bytesOf = TypedArray => value => Buffer.from(TypedArray.of(value).buffer);
const uint32 = bytesOf(Uint32Array);
const uint64 = value => bytesOf(BigUint64Array)(BigInt(value));
const string = text =>
  Buffer.concat([uint64(Buffer.byteLength(text)), Buffer.from(text)]);
const WRITE = {
  float32: bytesOf(Float32Array),
  uint32,
  int32: uint32,
  bool: bytesOf(Uint8Array),
  string,
};

const field = (key, type, value) =>
  Array.isArray(value)
    ? [
        string(key),
        uint32(TYPE.array),
        uint32(TYPE[type]),
        uint64(value.length),
        ...value.map(WRITE[type]),
      ]
    : [string(key), uint32(TYPE[type]), WRITE[type](value)];

const TOKENS = [
  ['<unk>', TOKEN_TYPE.unknown],
  ['<s>', TOKEN_TYPE.control],
  ['</s>', TOKEN_TYPE.control],
  ['▁', TOKEN_TYPE.normal],
  ...Array.from({length: 256}, (_, byte) => [
    `<0x${byte.toString(16).toUpperCase().padStart(2, '0')}>`,
    TOKEN_TYPE.byte,
    String.fromCharCode(byte),
  ]),
];

const FIELDS = [
  field('general.architecture', 'string', 'llama'),
  field('llama.context_length', 'uint32', 8192),
  field('llama.embedding_length', 'uint32', WIDTH),
  field('llama.feed_forward_length', 'uint32', WIDTH),
  field('llama.block_count', 'uint32', 1),
  field('llama.attention.head_count', 'uint32', 1),
  field('llama.attention.layer_norm_rms_epsilon', 'float32', 1e-5),
  field('tokenizer.ggml.model', 'string', 'llama'),
  field('tokenizer.ggml.add_space_prefix', 'bool', false),
  field(
    'tokenizer.ggml.tokens',
    'string',
    TOKENS.map(([text]) => text),
  ),
  field(
    'tokenizer.ggml.token_type',
    'int32',
    TOKENS.map(([, type]) => type),
  ),
];

function weights() {
  let seed = 1;
  const noise = () => {
    seed = (seed * 16807) % 2147483647;
    return (seed / 2147483647 - 0.5) / 100;
  };
  const matrix = (rows, firstColumn = noise) => ({
    shape: [WIDTH, rows],
    values: Array.from({length: WIDTH * rows}, (_, at) =>
      at % WIDTH === 0 ? firstColumn(at / WIDTH) : noise(),
    ),
  });
  const norm = {shape: [WIDTH], values: Array(WIDTH).fill(1)};
  // A lean towards a few letters, quotes and commas, so that strings end soon
  // and lists go on.
  const lean = token => Number(/^[a-h1-9",{]$/.test(TOKENS[token][2]));

  return Object.entries({
    token_embd: matrix(TOKENS.length, () => 1),
    output_norm: norm,
    output: matrix(TOKENS.length, lean),
    'blk.0.attn_norm': norm,
    'blk.0.ffn_norm': norm,
    ...Object.fromEntries(
      'attn_q attn_k attn_v attn_output ffn_gate ffn_up ffn_down'
        .split(' ')
        .map(part => [`blk.0.${part}`, matrix(WIDTH)]),
    ),
  });
}

export function tinyModel() {
  const tensors = weights();
  const data = tensors.map(([, {values}]) =>
    Buffer.from(Float32Array.from(values).buffer),
  );
  const header = Buffer.concat([
    Buffer.from('GGUF'),
    uint32(3),
    uint64(tensors.length),
    uint64(FIELDS.length),
    ...FIELDS.flat(),
    ...tensors.flatMap(([name, {shape}], index) => [
      string(`${name}.weight`),
      uint32(shape.length),
      ...shape.map(uint64),
      uint32(0), // 32-bit floats
      uint64(Buffer.concat(data.slice(0, index)).length),
    ]),
  ]);
  const padding = Buffer.alloc(
    (ALIGNMENT - (header.length % ALIGNMENT)) % ALIGNMENT,
  );
  return Buffer.concat([header, padding, ...data]);
}
