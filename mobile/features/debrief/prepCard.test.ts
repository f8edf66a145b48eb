import { buildPrepCard, formatPrepCard } from './prepCard';
import { buildDebrief, buildExchanges, CUSTOM_SCENARIO_FIELDS } from '../../../tests/support/databaseRecords';

/** A user turn is clear unless its entry says otherwise. The first one is the key turn, with a suggested line. */
function buildCard(entries) {
  const turns = buildExchanges(entries.map((entry) => ({ choiceTag: 'clear', ...entry })));
  const debrief = buildDebrief({ suggestedLine: 'A better line.' });
  return buildPrepCard({ scenario: CUSTOM_SCENARIO_FIELDS, turns, debrief });
}

function getLinesBySection(entries) {
  const { sections } = buildCard(entries);
  return Object.fromEntries(sections.map((section) => [section.title, section.entries.map(({ text }) => text)]));
}

describe('buildPrepCard', () => {
  it('keeps a clear line in the words of the user, and omits the empty sections', () => {
    expect(getLinesBySection([{ text: 'This is about Saturdays.' }])).toEqual({
      'My opening': ['This is about Saturdays.'],
    });
  });

  it('replaces any other line with its suggested line', () => {
    expect(getLinesBySection([{ choiceTag: 'soft' }])).toEqual({ 'My opening': ['A better line.'] });
  });

  it('omits a line that is not clear and has no suggested line', () => {
    expect(getLinesBySection([{}, { phase: 'facts', choiceTag: 'blaming' }])).not.toHaveProperty('My facts');
  });

  it('uses only the first line as the opening', () => {
    expect(getLinesBySection([{ text: 'First.' }, { text: 'Second.' }])).toEqual({ 'My opening': ['First.'] });
  });

  it('keeps a fact that answers a tactic among the facts', () => {
    expect(getLinesBySection([{ phase: 'facts', tactic: 'denial', text: 'First.' }])).toEqual({
      'My facts': ['First.'],
    });
  });

  it('moves a request that answers a tactic to the pushback, unless it is the first or the last', () => {
    const linesBySection = getLinesBySection([
      { phase: 'agreement', tactic: 'denial', text: 'First.' },
      { phase: 'agreement', tactic: 'guilt', text: 'Second.' },
      { phase: 'agreement', tactic: 'bargaining', text: 'Third.' },
    ]);
    expect(linesBySection).toEqual({ 'Pushback to expect': ['Second.'], "What I'm asking for": ['First.', 'Third.'] });
  });

  it('lists one answer per tactic', () => {
    const linesBySection = getLinesBySection([
      { phase: 'listening', tactic: 'guilt', text: 'First.' },
      { phase: 'listening', tactic: 'guilt', text: 'Second.' },
    ]);
    expect(linesBySection).toEqual({ 'Pushback to expect': ['First.'] });
  });

  it('lists a line that the user repeated in a phase once', () => {
    const linesBySection = getLinesBySection([
      { phase: 'agreement', text: 'I need it by Friday.' },
      { phase: 'agreement', text: 'I need it by Friday' },
    ]);
    expect(linesBySection).toEqual({ "What I'm asking for": ['I need it by Friday.'] });
  });
});

describe('formatPrepCard', () => {
  it('formats every section as plain text', () => {
    const card = buildCard([
      { phase: 'opening', text: 'This is about Saturdays.' },
      { phase: 'facts', text: 'I covered six.' },
      { phase: 'listening', tactic: 'guilt', text: 'I hear you.' },
      { phase: 'agreement', text: 'Find cover by Friday.' },
    ]);
    expect(formatPrepCard(card).split('\n\n')).toEqual([
      'Weekend cover',
      'My goal\nI can no longer cover Saturday shifts.',
      'My opening\n- This is about Saturdays.',
      'My facts\n- I covered six.',
      'Pushback to expect\n- They say: Line 4\n  I say: I hear you.',
      "What I'm asking for\n- Find cover by Friday.",
    ]);
  });
});
