import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

test('the production entry point renders Sign-in', async () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://throughline.example';
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../index');
  const [, getRootComponent] = registerComponent.mock.calls.findLast(([appKey]) => appKey === 'main');
  const RootComponent = getRootComponent();
  render(<RootComponent />);
  expect(await screen.findByRole('button', { name: 'Sign in' }, { timeout: 60_000 })).toBeOnTheScreen();
  expect(screen.getByLabelText('Work e-mail')).toHaveDisplayValue('');
});
