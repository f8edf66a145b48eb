import { formatCount, formatDate, formatDateTime, formatQuote, getInitials, joinLabels } from './formatting';

// The day after daylight-saving time starts.
const NOW = new Date('2026-03-09T00:30');

const toTimestamp = (localTime) => new Date(localTime).toISOString();

describe('formatDate', () => {
  it('omits the current year', () => {
    expect(formatDate(toTimestamp('2026-01-01T00:00'), NOW)).toBe('Jan 1');
  });

  it('includes any other year, by local time', () => {
    expect(formatDate(toTimestamp('2025-12-31T23:59'), NOW)).toBe('Dec 31, 2025');
  });
});

describe('formatDateTime', () => {
  it.each([
    ['2026-03-09T00:00', 'Today, 12:00 AM'],
    ['2026-03-08T23:59', 'Yesterday, 11:59 PM'],
    ['2026-03-07T23:59', 'Mar 7, 11:59 PM'],
    ['2026-03-10T09:05', 'Mar 10, 9:05 AM'],
  ])('formats %s as %j', (localTime, expectedText) => {
    expect(formatDateTime(toTimestamp(localTime), NOW)).toBe(expectedText);
  });
});

describe('formatCount', () => {
  it.each([
    [0, '0 runs'],
    [1, '1 run'],
    [2, '2 runs'],
  ])('formats %i as %j', (count, expectedText) => {
    expect(formatCount(count, 'run')).toBe(expectedText);
  });
});

describe('getInitials', () => {
  it.each([
    ['Owen', 'O'],
    [' my team lead', 'MT'],
    ['élodie (finance)', 'ÉF'],
    ['😀 2nd shift', '2S'],
    ['😀', ''],
  ])('abbreviates %j as %j', (name, expectedInitials) => {
    expect(getInitials(name)).toBe(expectedInitials);
  });
});

describe('formatQuote', () => {
  it('adds typographic quotation marks', () => {
    expect(formatQuote('No.')).toBe('“No.”');
  });
});

describe('joinLabels', () => {
  it('skips absent labels', () => {
    expect(joinLabels(['Live', false, undefined, '', 'Retry'], ' · ')).toBe('Live · Retry');
  });
});
