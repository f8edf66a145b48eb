import { PHASES } from '@forthright/core';

import { parseScriptLines, parseTrainingLines } from './examples';

describe('parseTrainingLines', () => {
  it('applies each header to the lines below it', () => {
    expect(parseTrainingLines('a.txt', '[clear facts]\nIt was late.\n\n[soft opening]\nSorry.\n')).toMatchObject([
      { text: 'It was late.', label: 'clear', phase: 'facts' },
      { text: 'Sorry.', label: 'soft', phase: 'opening' },
    ]);
  });

  it('rotates the phases under a header without a phase', () => {
    expect(parseTrainingLines('a.txt', '[outOfDomain]\na\nb\nc\nd').map(({ phase }) => phase)).toEqual(PHASES);
  });

  it('accepts CRLF line endings', () => {
    expect(parseTrainingLines('a.txt', '[clear facts]\r\nNo.\r\n')).toMatchObject([{ text: 'No.', label: 'clear' }]);
  });

  it.each(['[kind facts]\nNo.', '[clear closing]\nNo.', 'No.'])('throws for the invalid header in %j', (content) => {
    expect(() => parseTrainingLines('a.txt', content)).toThrow(/^a\.txt: header .* is invalid/);
  });
});

describe('parseScriptLines', () => {
  it('labels a choice with its tag', () => {
    const content = JSON.stringify({ nodes: [{ phase: 'facts', choices: [{ text: 'Sorry.', tag: 'soft' }] }] });

    expect(parseScriptLines('a.json', content)).toMatchObject([{ text: 'Sorry.', label: 'soft', phase: 'facts' }]);
  });

  it('labels an alternativeLine as clear', () => {
    const content = JSON.stringify({ nodes: [{ phase: 'facts', choices: [], alternativeLine: 'It was late.' }] });

    expect(parseScriptLines('a.json', content)).toMatchObject([{ text: 'It was late.', label: 'clear' }]);
  });
});
