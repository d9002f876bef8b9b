import type { Post } from '@throughline/domain/entities';
import { Image, type ImageContentFit, type ImageSource } from 'expo-image';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAdapters, useAppSelector, useIsOnline, useSession } from '../../hooks/useSession';
import type { LocalFile } from '../../sync/commands';
import { colors, radii } from '../../theme';
import { Icon, Stack, Text } from '../Common';

/** A file on the device, or the `image_path` of an uploaded one. */
export type PhotoLocation = LocalFile | string;

/** Returns the photo of a post, which is a local file while the write that sets it is queued. */
export function usePostPhoto(post: Post): PhotoLocation | null {
  const attachment = useAppSelector(
    (state) =>
      state.queue.pending.findLast(
        (command) => command.recordId === post.id && (command.attachment || 'image_path' in command.values),
      )?.attachment,
  );
  return attachment ?? post.image_path;
}

/** Returns a source with a current access token, and a new one after a reconnect. */
function useRemoteSource(imagePath: string | null): ImageSource | undefined {
  const { api } = useSession();
  const { apiUrl } = useAdapters();
  const isOnline = useIsOnline();
  const [source, setSource] = useState<ImageSource>();
  useEffect(() => {
    if (!imagePath) return;
    const effect = { isCancelled: false };
    void api
      .getAccessToken()
      // An expired token cannot be refreshed offline, and a cached image needs none.
      .catch(() => '')
      .then((token) => {
        if (effect.isCancelled) return;
        const newSource = {
          uri: apiUrl.replace(/\/$/, '') + imagePath,
          cacheKey: imagePath,
          headers: { Authorization: `Bearer ${token}` },
        };
        // Losing the connection must not reload an image that is already shown.
        setSource((previous) => (!isOnline && previous?.cacheKey === imagePath ? previous : newSource));
      });
    return () => {
      effect.isCancelled = true;
    };
  }, [api, apiUrl, imagePath, isOnline]);
  return source?.cacheKey === imagePath ? source : undefined;
}

/** Fills its parent. */
export function Photo({
  location,
  contentFit = 'cover',
}: {
  location: PhotoLocation;
  contentFit?: ImageContentFit;
}): ReactNode {
  const { fileStore } = useAdapters();
  const isRemote = typeof location === 'string';
  const remoteSource = useRemoteSource(isRemote ? location : null);
  const source = isRemote ? remoteSource : fileStore.resolveUri(location);
  const [failedSource, setFailedSource] = useState<typeof source>();
  if (!source) return null;
  if (source === failedSource) {
    return (
      <Stack align="center" justify="center" grow>
        <Icon name="image-off-outline" size={32} />
        <Text size={14} color="textMuted">
          The photo could not be loaded
        </Text>
      </Stack>
    );
  }
  return (
    <Image
      source={source}
      accessibilityLabel="Photo"
      contentFit={contentFit}
      // A contained photo can be zoomed, which needs its full resolution.
      allowDownscaling={contentFit === 'cover'}
      onError={() => setFailedSource(source)}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const photoStyles = StyleSheet.create({
  // A fixed aspect ratio keeps a list from moving when a photo loads.
  frame: {
    width: '100%',
    aspectRatio: 3 / 2,
    borderRadius: radii.input,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
});
