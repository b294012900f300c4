import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import React, {useMemo} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {useServiceState} from '../context/ServicesContext';
import {AboutScreen} from '../screens/AboutScreen';
import {DownloadsScreen} from '../screens/DownloadsScreen';
import {EventDetailScreen} from '../screens/EventDetailScreen';
import {GalleryScreen} from '../screens/GalleryScreen';
import {HelpScreen} from '../screens/HelpScreen';
import {NoteEditorScreen} from '../screens/NoteEditorScreen';
import {PlaceDetailScreen} from '../screens/PlaceDetailScreen';
import {ReviewFormScreen} from '../screens/ReviewFormScreen';
import {SettingsScreen} from '../screens/SettingsScreen';
import {SetupScreen} from '../screens/SetupScreen';
import {useTheme} from '../theme/useTheme';
import {ROUTES} from './routeNames';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator();

function useNavigationTheme() {
  const {isDark, colors} = useTheme();
  return useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: {...baseTheme.colors, background: colors.page},
    };
  }, [isDark, colors]);
}

/** `stackOptions` are added to the options of every screen in the stack. */
export function RootNavigator({stackOptions}) {
  const {colors} = useTheme();
  const isSetupComplete = useServiceState(
    'settings',
    settings => settings.isSetupComplete,
  );
  const screenOptions = {
    headerShown: false,
    animation: useReducedMotion() ? 'none' : 'default',
    contentStyle: {backgroundColor: colors.page},
    ...stackOptions,
  };

  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <Stack.Navigator screenOptions={screenOptions}>
        {isSetupComplete ? (
          <Stack.Screen name={ROUTES.tabs} component={TabNavigator} />
        ) : (
          <Stack.Screen name={ROUTES.setup} component={SetupScreen} />
        )}
        <Stack.Screen name={ROUTES.placeDetail} component={PlaceDetailScreen} />
        <Stack.Screen name={ROUTES.eventDetail} component={EventDetailScreen} />
        <Stack.Screen name={ROUTES.gallery} component={GalleryScreen} />
        <Stack.Screen name={ROUTES.noteEditor} component={NoteEditorScreen} />
        <Stack.Screen name={ROUTES.reviewForm} component={ReviewFormScreen} />
        <Stack.Screen name={ROUTES.downloads} component={DownloadsScreen} />
        <Stack.Screen name={ROUTES.settings} component={SettingsScreen} />
        <Stack.Screen name={ROUTES.about} component={AboutScreen} />
        <Stack.Screen name={ROUTES.help} component={HelpScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
