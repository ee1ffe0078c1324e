import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import type { RootStackParamList } from '../../libs/common/routes';
import { useTheme } from '../../libs/providers/ThemeProvider';
import { useAppSelector } from '../../libs/redux/hooks';
import { selectProfileStatus } from '../../libs/redux/profile';
import { AboutScreen } from '../screens/About/AboutScreen';
import { BackupScreen } from '../screens/Backup/BackupScreen';
import { CalendarScreen } from '../screens/Calendar/CalendarScreen';
import { CommitmentEditorScreen } from '../screens/CommitmentEditor/CommitmentEditorScreen';
import { CommitmentHistoryScreen } from '../screens/CommitmentHistory/CommitmentHistoryScreen';
import { DataUnavailableScreen } from '../screens/DataUnavailable/DataUnavailableScreen';
import { GuideDetailScreen } from '../screens/GuideDetail/GuideDetailScreen';
import { JournalSearchScreen } from '../screens/Journal/JournalSearchScreen';
import { JournalEditorScreen } from '../screens/JournalEditor/JournalEditorScreen';
import { OnboardingScreen } from '../screens/Onboarding/OnboardingScreen';
import { ResetScreen } from '../screens/Reset/ResetScreen';
import { ReviewScreen } from '../screens/Review/ReviewScreen';
import { RuleBuilderScreen } from '../screens/RuleBuilder/RuleBuilderScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { RestoreScreen } from '../screens/shared/Restore/RestoreScreen';
import { useStackOptions } from '../screens/shared/useStackOptions';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactNode {
  const { colors, colorScheme } = useTheme();
  const stackOptions = useStackOptions();
  const profileStatus = useAppSelector(selectProfileStatus);
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      documentTitle={{ enabled: false }}
      theme={{
        ...baseTheme,
        colors: { ...baseTheme.colors, background: colors.background },
      }}
    >
      <Stack.Navigator screenOptions={stackOptions}>
        {profileStatus === 'absent' && (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        {profileStatus === 'unavailable' && (
          <Stack.Screen
            name="DataUnavailable"
            component={DataUnavailableScreen}
          />
        )}
        {profileStatus === 'present' && (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Calendar" component={CalendarScreen} />
            <Stack.Screen name="RuleBuilder" component={RuleBuilderScreen} />
            <Stack.Screen name="Review" component={ReviewScreen} />
            <Stack.Screen
              name="CommitmentHistory"
              component={CommitmentHistoryScreen}
            />
            <Stack.Screen
              name="CommitmentEditor"
              component={CommitmentEditorScreen}
            />
            <Stack.Screen name="GuideDetail" component={GuideDetailScreen} />
            <Stack.Screen
              name="JournalEditor"
              component={JournalEditorScreen}
            />
            <Stack.Screen
              name="JournalSearch"
              component={JournalSearchScreen}
            />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Backup" component={BackupScreen} />
            <Stack.Screen name="Restore" component={RestoreScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
          </>
        )}
        {/* The key closes Reset when the screens under it are replaced, so it is never the only route. */}
        <Stack.Screen
          name="Reset"
          component={ResetScreen}
          navigationKey={profileStatus}
          options={{ animation: 'fade', gestureEnabled: false }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
