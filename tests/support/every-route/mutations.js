import { stringify } from 'node:querystring';
import fc from 'fast-check';
import _ from 'lodash';
import { multipart } from './send.js';

const NIL = '00000000-0000-0000-0000-000000000000';
/** Letters of three bytes that do not compress, which is what overflows an index. */
export const dense = (length) =>
  String.fromCodePoint(..._.range(length).map((at) => 0x4e00 + ((at * at * 7919) % 20_000)));

const TEXTS = [
  ...[
    '',
    ' ',
    '\0',
    'abc\0def',
    'abcde\ud800',
    '\udfff',
    '\u202eabcde',
    'a\r\nBcc: b@test.example',
  ],
  ...['constructor', '__proto__', 'null', 'true', "'; --", '%_\\', '"a" OR b*', '<script>', '=1+1'],
  ...['../..', '%', '%00', '%ff', NIL, 'ffffffff-ffff-ffff-ffff-ffffffffffff', 'done', '٣٣٣'],
  ...['0', '-1', '1.5', '1e400', 'NaN', '9007199254740993', '9999999999.99', '99999999999.99'],
  ...['0000-01-01', '1900-01-01', '2027-02-30', '2199-12-31', '9999-12-31', '+275760-09-13'],
  ...['1900-01-01T00:00:00+23:59', '2199-12-31T23:59:59.999999999-23:59', '2027-03-10T24:00:60Z'],
  ...[30, 200, 1024, 5000].map(dense),
  ...['ﷺ'.repeat(200), '😀'.repeat(100), [...dense(100)].join(' '), '1,'.repeat(50_000)],
];
const NUMBERS = [0, -1, 0.5, 90, 2 ** 31 - 1, 2 ** 31, 2 ** 53, -(2 ** 63), 1e308, 5e-324];
const SHAPES = [null, true, [], {}, [null], [[]], [NIL, NIL], { id: NIL }, Array(1001).fill(NIL)];
export const DEEP_JSON = '['.repeat(1e5) + ']'.repeat(1e5);
/** JSON that no JavaScript value gives. */
const SOURCES = ['1e999', '-0', '{"__proto__":{"a":1}}', DEEP_JSON];

const anyOf = (values) => fc.constantFrom(...values);
const text = fc.oneof({ weight: 6, arbitrary: anyOf(TEXTS) }, fc.string({ unit: 'binary' }));
const number = anyOf(NUMBERS);
const value = fc.oneof(text, number, anyOf(SHAPES), fc.jsonValue());
const json = fc.oneof(
  { weight: 6, arbitrary: value.map((it) => JSON.stringify(it)) },
  anyOf(SOURCES),
);
const inUrl = (typed) => (typed.startsWith('%') ? typed : encodeURIComponent(typed.toWellFormed()));
const base64 = (source) => Buffer.from(source).toString('base64url');

const pathsIn = (node, path = []) => [
  path,
  ...(_.isObject(node)
    ? Object.keys(node).flatMap((key) => pathsIn(node[key], [...path, key]))
    : []),
];

// A mutation is `{what, apply(request)}`, where `apply` answers the parts that it replaces.
const mutation = (what, arbitraries, apply) =>
  fc.tuple(...arbitraries).map((drawn) => ({
    what: `${what} ${JSON.stringify(drawn).slice(0, 120)}`,
    apply: (request) => apply(request, ...drawn),
  }));

function withSource({ body }, path, source) {
  const marked = _.set(structuredClone({ body }), ['body', ...path], '<here>').body;
  return { payload: JSON.stringify(marked).replace('"<here>"', () => source) };
}

function withSearch({ query }, key, typed) {
  return { search: `${stringify(_.omit(query, key))}&${key}=${inUrl(typed)}` };
}

const cut = (bytes, share) => bytes.subarray(0, Math.floor((bytes.length * share) / 100));
const share = fc.nat(99);

function ofBody({ body }) {
  const paths = pathsIn(body);
  // A value of the right type gets further than the first check.
  const ofItsType = paths.flatMap((path) => {
    const sameType = { string: text, number }[typeof _.get(body, path)];
    const source = sameType?.map((it) => JSON.stringify(it));
    return source ? [mutation('field', [fc.constant(path), source], withSource)] : [];
  });
  return [
    ...ofItsType,
    mutation('field', [anyOf(paths), json], withSource),
    mutation('without', [anyOf(paths)], (valid, path) => ({ body: _.omit(valid.body, [path]) })),
    mutation('body cut at', [share], (valid, at) => ({
      payload: cut(Buffer.from(JSON.stringify(valid.body)), at),
    })),
  ];
}

const ofFile = () => [
  mutation('file cut at', [share], ({ file }, at) => ({ file: cut(file, at) })),
  mutation('form cut at', [share], ({ file }, at) => ({ payload: cut(multipart(file), at) })),
  mutation('file ending in', [share, text], ({ file }, at, end) => ({
    file: Buffer.concat([cut(file, at), Buffer.from(end)]),
  })),
  mutation('file name', [text], ({ file }, name) => ({
    payload: multipart(file, `name="file"; filename="${name}"`),
  })),
  mutation('encoded file name', [text], ({ file }, name) => ({
    payload: multipart(file, `name="file"; filename*=UTF-8''${inUrl(name)}`),
  })),
  mutation(
    'part',
    [anyOf(['name="file"', 'name="__proto__"; filename="a"', ''])],
    ({ file }, part) => ({
      payload: multipart(file, part),
    }),
  ),
];

const HEADERS = [
  'authorization',
  'x-council-id',
  'idempotency-key',
  'x-device-time',
  'content-type',
];
const TYPES = [
  'application/json',
  'text/plain',
  'multipart/form-data',
  'multipart/form-data; boundary=x',
];

const ofEnvelope = (method) => [
  mutation('header', [anyOf(HEADERS), text], (valid, name, typed) => ({
    headers: { [name]: typed.replace(/[^ -~]/g, 'é').slice(0, 8000) },
  })),
  ...(method === 'GET'
    ? []
    : [
        mutation(
          'whole body',
          [anyOf(TYPES), fc.oneof(json, anyOf(SOURCES))],
          (valid, type, payload) => ({
            headers: { 'content-type': type },
            payload,
          }),
        ),
      ]),
];

const cursor = fc.oneof(
  json,
  fc
    .tuple(fc.oneof(number, text), fc.oneof(fc.constant(NIL), value))
    .map((it) => JSON.stringify(it)),
);

/** Ways to spoil a valid request. `queryKeys` are all that its route declares. */
export function mutationsOf({ route, method }, request, queryKeys) {
  if (route === 'GET /live') return fc.oneof(...ofBody(request));
  return fc.oneof(
    ...ofEnvelope(method),
    ...Object.keys(request.params ?? {}).map((name) =>
      mutation(`param ${name}`, [text.filter(Boolean)], ({ params }, typed) => ({
        params: { ...params, [name]: inUrl(typed) },
      })),
    ),
    ...queryKeys.map((key) => mutation('query', [fc.constant(key), text], withSearch)),
    ...(queryKeys.length > 0
      ? [
          mutation('twice', [anyOf(queryKeys)], ({ query }, key) => ({
            query: { ...query, [key]: ['1', '2'] },
          })),
        ]
      : []),
    ...(queryKeys.includes('cursor')
      ? [
          mutation('cursor', [cursor], (valid, source) =>
            withSearch(valid, 'cursor', base64(source)),
          ),
        ]
      : []),
    ...(request.body ? ofBody(request) : []),
    ...(request.file ? ofFile() : []),
  );
}
