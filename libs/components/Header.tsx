import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStylesHook, useTheme } from '../providers/ThemeProvider';
import { CONTENT_COLUMN, SPACING } from '../styles/layout';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ResetButton } from './ResetButton';

type HeaderProps = PropsWithChildren<{
  title?: string;
  hasLargeTitle?: boolean;
  hasBackButton?: boolean;
}>;

/** The header of every screen. `children` are icon buttons, and Reset always follows them. */
export function Header({
  title,
  hasLargeTitle = false,
  hasBackButton = true,
  children,
}: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      {hasBackButton && (
        <IconButton
          icon="chevron-left"
          label={t('back')}
          onPress={navigation.goBack}
        />
      )}
      <View style={styles.title}>
        {title !== undefined && (
          <AppText
            role="heading"
            variant={hasLargeTitle && !isLargeText ? 'title' : 'heading'}
            isScaleLimited
            numberOfLines={2}
          >
            {title}
          </AppText>
        )}
      </View>
      {children}
      <ResetButton />
    </View>
  );
}

const useStyles = createStylesHook(({ isCompact }) => ({
  header: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingTop: SPACING.headerTop,
    paddingBottom: isCompact ? 6 : 10,
  },
  title: { flex: 1, paddingLeft: 2 },
}));
