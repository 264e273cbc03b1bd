import { useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip, ChipWrap } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { useRestartApp } from '@/hooks/useServices';
import { THEMES } from '@/theme/themes';

import type { DevEnvironment } from '../DevEnvironment';
import { listDevActions } from './listDevActions';

/** A handle on the left edge of the screen that opens the controls of the fakes. */
export function DevMenu({ environment }: { environment: DevEnvironment }) {
  const restartApp = useRestartApp();
  const [isOpen, setIsOpen] = useState(false);
  const [status, setStatus] = useState('If a change does not appear, restart the app.');

  async function runAction(name: string, action: () => unknown) {
    setStatus(`${name}…`);
    await action();
    setStatus(`${name}: done`);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label="Developer menu"
        hitSlop={12}
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <Icon name="construct" size={12} color="background" />
      </Pressable>
      <Modal visible={isOpen} onRequestClose={() => setIsOpen(false)}>
        <ScrollView contentContainerStyle={styles.content}>
          <AppText variant="title">Developer menu</AppText>
          {Object.entries(listDevActions(environment)).map(([title, actions]) => (
            <View key={title} style={styles.section}>
              <AppText variant="label">{title}</AppText>
              <ChipWrap>
                {Object.entries(actions).map(([label, action]) => (
                  <Chip key={label} label={label} onPress={() => runAction(`${title}, ${label}`, action)} />
                ))}
              </ChipWrap>
            </View>
          ))}
        </ScrollView>
        <View style={styles.footer}>
          <AppText variant="secondary">{status}</AppText>
          <Button label="Restart the app" variant="secondary" onPress={restartApp} />
          <Button label="Close" onPress={() => setIsOpen(false)} />
        </View>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '45%',
    paddingVertical: 16,
    paddingHorizontal: 1,
    borderTopRightRadius: 8,
    borderBottomRightRadius: 8,
    backgroundColor: THEMES.light.colors.textSecondary,
  },
  content: { padding: 16, paddingTop: 64, gap: 16 },
  section: { gap: 8 },
  footer: { padding: 16, paddingBottom: 32, gap: 8 },
});
