import { screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { getBubbleTexts, getComposer, renderScriptedConversation, START_NODE } from '../support/conversationSteps';

describe('a conversation with the keyboard open', () => {
  beforeEach(async () => {
    jest.mocked(useKeyboardState).mockImplementation((selector) => selector({ isVisible: true }));
    await renderScriptedConversation();
  });

  it('hides the choices', () => {
    expect(screen.queryByLabelText('Suggested replies')).not.toBeOnTheScreen();
  });

  it('keeps the last line and the composer', () => {
    expect(getBubbleTexts()).toEqual([START_NODE.counterpartLine]);
    expect(getComposer()).toBeOnTheScreen();
  });
});
