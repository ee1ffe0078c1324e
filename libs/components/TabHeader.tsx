import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from './Header';
import { IconButton } from './IconButton';

/** The header of a tab. `children` are the tab's own icon buttons. */
export function TabHeader({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Header title={title} hasLargeTitle hasBackButton={false}>
      {children}
      <IconButton
        icon="cog-outline"
        label={t('settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </Header>
  );
}
