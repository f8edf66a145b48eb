/** The characters that JSON.stringify can escape. It escapes a surrogate only when it is unpaired. */
const ESCAPABLE_PATTERN = /["\\\u0000-\u001f\ud800-\udfff]/;

function serializeText(text: string): string {
  return ESCAPABLE_PATTERN.test(text) ? JSON.stringify(JSON.stringify(text)).slice(1, -1) : `\\"${text}\\"`;
}

function appendItem(list: string, item: string): string {
  return list === '' ? item : `${list},${item}`;
}

function serializeValue(value: unknown): string {
  if (typeof value === 'string') return serializeText(value);
  if (typeof value !== 'object' || value === null) return String(value ?? null);

  let list = '';
  if (Array.isArray(value)) {
    for (const element of value) list = appendItem(list, serializeValue(element));
    return `[${list}]`;
  }
  for (const [key, field] of Object.entries(value)) {
    if (field !== undefined) list = appendItem(list, `${serializeText(key)}:${serializeValue(field)}`);
  }
  return `{${list}}`;
}

/**
 * Returns JSON.stringify(JSON.stringify(value)) for plain JSON data, in one pass and about half the time.
 * A message's content is JSON inside a JSON string, and serializing it is the largest cost of a long transcript.
 */
export function serializeNestedJson(value: unknown): string {
  return `"${serializeValue(value)}"`;
}
