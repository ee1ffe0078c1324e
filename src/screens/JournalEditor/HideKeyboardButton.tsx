import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { IconButton } from '../../../libs/components/IconButton';

/** Shown while the keyboard is open. The iPhone keyboard has no key that closes it in a multiline input. */
export function HideKeyboardButton(): ReactNode {
  const { t } = useTranslation('journal');
  const [isKeyboardOpen, setIsKeyboardOpen] = useState(false);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsKeyboardOpen(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsKeyboardOpen(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return (
    isKeyboardOpen && (
      <IconButton
        icon="keyboard-close-outline"
        label={t('editor.hideKeyboard')}
        onPress={Keyboard.dismiss}
      />
    )
  );
}
