import { render, screen } from '@testing-library/react-native';
import { Keyboard, Text } from 'react-native';

import { Dialog } from './Dialog';
import { ThemeProvider } from './ThemeProvider';

function Page({ isDialogOpen }) {
  return (
    <ThemeProvider>
      <Text>Page</Text>
      {isDialogOpen && (
        <Dialog title="Title" onDismiss={() => {}}>
          <Text>Content</Text>
        </Dialog>
      )}
    </ThemeProvider>
  );
}

async function openDialog() {
  render(<Page isDialogOpen />);
  await screen.findByText('Content');
}

it('hides the page from screen readers', async () => {
  await openDialog();

  expect(screen.queryByText('Page')).toBeNull();
});

it('returns the page to screen readers when it closes', async () => {
  await openDialog();

  screen.rerender(<Page isDialogOpen={false} />);

  expect(screen.getByText('Page')).toBeOnTheScreen();
});

it('dismisses the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await openDialog();

  expect(dismissKeyboard).toHaveBeenCalled();
});

it('limits its height in points, since iOS would take a percentage of the content', async () => {
  await openDialog();

  expect(screen.getByTestId('modal-surface')).toHaveStyle({ maxHeight: expect.any(Number) });
});
