import { customScenarioSchema } from './customScenarioSchema';
import { CUSTOM_SCENARIO_FIELDS } from '../../../tests/support/databaseRecords';

const parseForm = (overrides) =>
  customScenarioSchema.safeParse({ ...CUSTOM_SCENARIO_FIELDS, pushbackNotes: '', ...overrides });
const getInvalidFields = (overrides) => parseForm(overrides).error?.issues.map(({ path }) => path.join()) ?? [];

describe('customScenarioSchema', () => {
  it.each([
    ['title', 3],
    ['personaName', 2],
    ['personaBrief', 2],
    ['goal', 20],
  ])('requires %s to have at least %i code points', (field, minCount) => {
    expect(getInvalidFields({ [field]: '😀'.repeat(minCount) })).toEqual([]);
    expect(getInvalidFields({ [field]: '😀'.repeat(minCount - 1) })).toEqual([field]);
  });

  it.each([
    ['title', 60],
    ['personaName', 100],
    ['personaBrief', 100],
    ['goal', 1000],
    ['pushbackNotes', 500],
  ])('limits %s to %i code points', (field, maxCount) => {
    expect(getInvalidFields({ [field]: '😀'.repeat(maxCount) })).toEqual([]);
    expect(getInvalidFields({ [field]: '😀'.repeat(maxCount + 1) })).toEqual([field]);
  });

  it('gives the range and the trimmed length in the error message', () => {
    const { error } = parseForm({ goal: 'Ten chars.'.padEnd(30) });
    expect(error.issues).toMatchObject([{ message: 'Use 20 to 1000 characters. You have 10.' }]);
  });

  it('trims text', () => {
    expect(parseForm({ title: ' Pay review\n' }).data.title).toBe('Pay review');
  });

  it('converts blank pushbackNotes to null', () => {
    expect(parseForm({ pushbackNotes: ' ' }).data.pushbackNotes).toBeNull();
  });

  it.each([
    ['category', 'praise'],
    ['difficulty', 4],
  ])('rejects the %s %j', (field, value) => {
    expect(getInvalidFields({ [field]: value })).toEqual([field]);
  });
});
