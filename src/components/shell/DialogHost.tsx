import { useEffect } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

import { useAppStore } from '@/hooks/useServices';
import { t } from '@/i18n';
import { getDialogStore, type ChooseOptions, type ConfirmOptions } from '@/store/dialogStore';
import { spacing } from '@/theme/metrics';

import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

interface DialogContentProps<Options> {
  options: Options;
  onClose(result?: unknown): void;
}

function ConfirmContent({ options, onClose }: DialogContentProps<ConfirmOptions>) {
  const { message, confirmLabel, cancelLabel = t('common.cancel'), isDestructive } = options;
  return (
    <View style={styles.confirmation}>
      {!!message && (
        <AppText color="textSecondary" style={styles.message}>
          {message}
        </AppText>
      )}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => onClose(true)}
      />
      {cancelLabel !== null && <Button label={cancelLabel} variant="secondary" onPress={onClose} />}
    </View>
  );
}

function ChooseContent({ options, onClose }: DialogContentProps<ChooseOptions<unknown>>) {
  return (
    <ListGroup>
      {options.choices.map(({ value, label, description, icon, isDestructive }, index) => (
        <ListRow
          key={index}
          title={label}
          subtitle={description}
          icon={icon}
          isDestructive={isDestructive}
          aria-selected={value === options.selectedValue}
          trailing={value === options.selectedValue ? <Icon name="checkmark" color="accentText" /> : null}
          onPress={() => onClose(value)}
        />
      ))}
    </ListGroup>
  );
}

/** Shows the dialog that `useDialogs` requested. */
export function DialogHost() {
  const { request, isOpen, close } = useAppStore(getDialogStore, (state) => state);

  // Android calls the latest listener first. The sheet's own dates from its mount, so a screen's could precede it.
  useEffect(() => {
    if (!isOpen) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => subscription.remove();
  }, [close, isOpen]);

  if (!request) return null;
  const isConfirmation = request.type === 'confirm';
  return (
    <BottomSheet
      isOpen={isOpen}
      title={request.title}
      eyebrow={isConfirmation ? request.eyebrow : undefined}
      onClose={() => close()}
      usesNativeWindow={false}
    >
      {isConfirmation ? (
        <ConfirmContent options={request} onClose={close} />
      ) : (
        <ChooseContent options={request} onClose={close} />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  confirmation: { gap: spacing.sm },
  message: { marginHorizontal: spacing.xs, marginBottom: spacing.lg },
});
