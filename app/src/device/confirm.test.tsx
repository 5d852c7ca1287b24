import { Alert } from 'react-native';
import { confirm } from './confirm';

const alert = jest.spyOn(Alert, 'alert').mockImplementation();

function ask(question) {
  const answer = confirm({
    title: 'Discard?',
    message: 'Not saved.',
    action: 'Discard',
    ...question,
  });
  const [, , buttons, { onDismiss }] = alert.mock.lastCall;
  return { answer, button: (text) => buttons.find((each) => each.text === text), onDismiss };
}

describe('a confirmation', () => {
  it('is yes when its action is pressed', async () => {
    const dialog = ask();

    dialog.button('Discard').onPress();

    expect(await dialog.answer).toBe(true);
  });

  it('is no when Go back is pressed', async () => {
    const dialog = ask();

    dialog.button('Go back').onPress();

    expect(await dialog.answer).toBe(false);
  });

  it('is no when Android’s back button closes it', async () => {
    const dialog = ask();

    dialog.onDismiss();

    expect(await dialog.answer).toBe(false);
  });

  it('marks a destructive action', () => {
    expect(ask({ destructive: true }).button('Discard').style).toBe('destructive');
  });
});
