import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useLocale } from '@/i18n/locale';

export function AboutSection(): ReactNode {
  const { settings } = useLocale().messages;

  return (
    <View>
      <Text variant="strongCaption" color="mutedText" style={styles.line}>
        {settings.version(Constants.expoConfig?.version ?? '')}
      </Text>
      <Text variant="caption" color="mutedText" style={styles.line}>
        {settings.privacy}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ line: { textAlign: 'center' } });
