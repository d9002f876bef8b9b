import { render, screen, userEvent } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { Portal } from 'react-native-paper';
import { PhotoInput } from '../src/components/Feed/PhotoInput';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  requestMediaLibraryPermissionsAsync: async () => ({ granted: false }),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

test.each([
  ['Choose from library', /no access to your photos/, ImagePicker.launchImageLibraryAsync],
  ['Take a photo', /no access to the camera/, ImagePicker.launchCameraAsync],
])('"%s" shows a hint when the permission is refused', async (label, expectedHint, launchPicker) => {
  const onChange = jest.fn();
  render(
    <Portal.Host>
      <PhotoInput value={null} autoFocus onChange={onChange} />
    </Portal.Host>,
  );
  await userEvent.press(await screen.findByText(label));
  expect(await screen.findByText(expectedHint)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  expect(launchPicker).not.toHaveBeenCalled();
  expect(onChange).not.toHaveBeenCalled();
});
