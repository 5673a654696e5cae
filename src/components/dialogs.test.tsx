import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { LinkError } from '../link/linkError';
import { ThemeProvider } from '../theme/ThemeProvider';
import { ConfirmDialog } from './ConfirmDialog';
import { PromptDialog } from './PromptDialog';

beforeEach(() => jest.useFakeTimers());

async function renderThemed(element) {
  render(
    <ThemeProvider mode="dark" accent="orange">
      {element}
    </ThemeProvider>,
  );
  await act(() => jest.runOnlyPendingTimersAsync());
}

function renderPrompt(props) {
  return renderThemed(
    <PromptDialog
      isVisible
      title="Rename"
      label="Name"
      initialValue="Red"
      onCancel={jest.fn()}
      {...props}
    />,
  );
}

async function submitText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Name'), text);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));
}

test('a prompt submits the trimmed text', async () => {
  const onSubmit = jest.fn();
  await renderPrompt({ onSubmit });

  await submitText('  Blue 500 ');

  expect(onSubmit).toHaveBeenCalledWith('Blue 500');
});

test('a prompt rejects blank text', async () => {
  const onSubmit = jest.fn();
  await renderPrompt({ onSubmit });

  await submitText('   ');

  expect(screen.getByText('This can’t be empty.')).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

test('a prompt keeps its text and shows the reason when the submission fails', async () => {
  await renderPrompt({ onSubmit: () => Promise.reject(new LinkError('transmitterOn', 'Refused')) });

  await submitText('Blue 500');

  expect(screen.getByText('Switch the transmitter off first.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Blue 500');
});

test('a press on the backdrop of a confirmation cancels it', async () => {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  await renderThemed(
    <ConfirmDialog
      isVisible
      title="Delete?"
      message="It is removed."
      confirmLabel="Delete"
      {...handlers}
    />,
  );

  fireEvent.press(screen.getByLabelText('Dismiss', { includeHiddenElements: true }));

  expect(handlers.onCancel).toHaveBeenCalledTimes(1);
  expect(handlers.onConfirm).not.toHaveBeenCalled();
});
