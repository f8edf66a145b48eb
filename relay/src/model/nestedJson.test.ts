import * as fc from 'fast-check';

import { serializeNestedJson } from './nestedJson';

function expectNativeResult(value: unknown) {
  expect(serializeNestedJson(value)).toBe(JSON.stringify(JSON.stringify(value)));
}

it('equals two JSON.stringify calls for any JSON value', () => {
  fc.assert(fc.property(fc.jsonValue({ stringUnit: 'binary-ascii' }), expectNativeResult), { numRuns: 1000 });
});

it('equals two JSON.stringify calls for every UTF-16 code unit', () => {
  expectNativeResult(Array.from({ length: 0x10000 }, (_, codeUnit) => String.fromCharCode(codeUnit)));
});

it('equals two JSON.stringify calls for undefined fields and elements', () => {
  expectNativeResult({ notes: undefined, facts: [undefined] });
});
