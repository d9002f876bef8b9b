import { type ReactNode, useState } from 'react';
import { Keyboard, Linking, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import type { LocalFile } from '../../sync/commands';
import { ActionSheet, Button, Notice, Skeleton, Stack } from '../Common';
import { Photo, type PhotoLocation, photoStyles } from './Photo';
import { type PhotoOrigin, pickPhoto } from './pickPhoto';

const FAILURE_HINTS = {
  library: 'Throughline has no access to your photos. Allow it in Settings, or post without a photo.',
  camera: 'Throughline has no access to the camera. Allow it in Settings, or post without a photo.',
  unreadable: 'That photo could not be added. Try another, or post without one.',
};

interface PhotoInputProps {
  value: PhotoLocation | null;
  /** Offers the library and the camera on mount, unless there is a photo already. */
  autoFocus?: boolean;
  onChange(file: LocalFile | null): unknown;
}

export function PhotoInput({ value, autoFocus = false, onChange }: PhotoInputProps): ReactNode {
  const [isMenuOpen, setIsMenuOpen] = useState(autoFocus && !value);
  const [failure, setFailure] = useState<keyof typeof FAILURE_HINTS | null>(null);
  const [addPhoto, isAdding] = useAction(async (origin: PhotoOrigin) => {
    setFailure(null);
    const result = await pickPhoto(origin).catch(() => setFailure('unreadable'));
    if (result === 'permission_denied') setFailure(origin);
    else if (typeof result === 'object') await onChange(result);
  });

  function openMenu(): void {
    Keyboard.dismiss();
    setIsMenuOpen(true);
  }

  if (value) {
    return (
      <Stack gap={4}>
        <View style={photoStyles.frame}>
          <Photo location={value} contentFit="contain" />
        </View>
        <Button variant="text" isCompact icon="close" label="Remove photo" onPress={() => onChange(null)} />
      </Stack>
    );
  }
  if (isAdding) return <Skeleton cardCount={1} />;
  return (
    <Stack>
      <Button variant="outline" icon="image-plus" label="Add a photo" onPress={openMenu} />
      {failure && <Notice color="warning" text={FAILURE_HINTS[failure]} />}
      {failure && failure !== 'unreadable' && (
        <Button variant="text" isCompact label="Open Settings" onPress={() => Linking.openSettings()} />
      )}
      {isMenuOpen && (
        <ActionSheet
          title="Add a photo"
          actions={[
            { label: 'Choose from library', icon: 'image-outline', onPress: () => addPhoto('library') },
            { label: 'Take a photo', icon: 'camera-outline', onPress: () => addPhoto('camera') },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Stack>
  );
}
