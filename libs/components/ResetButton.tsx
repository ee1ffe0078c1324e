import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from './Button';

export function ResetButton({ onOpen }: { onOpen?: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function handlePress(): void {
    Keyboard.dismiss();
    onOpen?.();
    navigation.navigate('Reset');
  }

  return (
    <Button
      label={t('reset')}
      icon="pause-circle-outline"
      variant="inverse"
      size="small"
      isScaleLimited
      onPress={handlePress}
    />
  );
}
