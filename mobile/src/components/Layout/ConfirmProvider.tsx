import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Dialog } from 'react-native-paper';
import { ConfirmContext, type ConfirmOptions } from '../../hooks/useConfirm';
import { radii } from '../../theme';
import { Button, Inline, Overlay, OverlayHost, Stack, Text } from '../Common';

export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const [request, setRequest] = useState<(ConfirmOptions & { resolve(isConfirmed: boolean): void }) | null>(
    null,
  );
  const confirmAction = (options: ConfirmOptions): Promise<boolean> =>
    new Promise((resolve) => setRequest({ ...options, resolve }));

  function closeDialog(isConfirmed: boolean): void {
    setRequest(null);
    request?.resolve(isConfirmed);
  }

  function chooseAlternative(): unknown {
    closeDialog(false);
    return request?.alternative?.onPress();
  }

  return (
    <ConfirmContext value={confirmAction}>
      <OverlayHost>
        {children}
        {request && (
          <Overlay>
            <Dialog visible onDismiss={() => closeDialog(false)} style={styles.dialog}>
              <Stack role="alertdialog" aria-label={request.title} gap={12} style={styles.content}>
                <Text role="heading" size={20} weight="bold">
                  {request.title}
                </Text>
                {request.message ? <Text color="textMuted">{request.message}</Text> : null}
                <Inline justify="flex-end" gap={4} wrap>
                  <Button
                    variant="text"
                    label={request.cancelLabel ?? 'Cancel'}
                    onPress={() => closeDialog(false)}
                  />
                  {request.alternative && (
                    <Button variant="text" label={request.alternative.label} onPress={chooseAlternative} />
                  )}
                  <Button
                    variant={request.isDestructive ? 'danger' : 'primary'}
                    label={request.confirmLabel}
                    onPress={() => closeDialog(true)}
                  />
                </Inline>
              </Stack>
            </Dialog>
          </Overlay>
        )}
      </OverlayHost>
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '90%',
    maxWidth: 420,
    marginHorizontal: 0,
    borderRadius: radii.sheet,
  },
  content: { paddingHorizontal: 20, paddingBottom: 16 },
});
