import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import React from 'react';
import {useLocale} from '../context/LocaleContext';
import {useForecasts} from '../hooks/useForecasts';
import {EventsScreen} from '../screens/EventsScreen';
import {ExploreScreen} from '../screens/ExploreScreen';
import {MapScreen} from '../screens/MapScreen';
import {SavedScreen} from '../screens/SavedScreen';
import {WeatherScreen} from '../screens/WeatherScreen';
import {ROUTES} from './routeNames';
import {TabBar} from './TabBar';

const Tabs = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

/** Keeps the forecasts fresh whenever there is a connection, even if Weather is never opened. */
function ForecastPrefetch() {
  useForecasts();
  return null;
}

export function TabNavigator() {
  const {t} = useLocale();
  return (
    <>
      <ForecastPrefetch />
      <Tabs.Navigator
        tabBar={renderTabBar}
        screenOptions={{headerShown: false}}>
        <Tabs.Screen
          name={ROUTES.explore}
          component={ExploreScreen}
          options={{title: t('tabs.explore')}}
        />
        <Tabs.Screen
          name={ROUTES.map}
          component={MapScreen}
          options={{title: t('tabs.map')}}
        />
        <Tabs.Screen
          name={ROUTES.events}
          component={EventsScreen}
          options={{title: t('tabs.events')}}
        />
        <Tabs.Screen
          name={ROUTES.weather}
          component={WeatherScreen}
          options={{title: t('tabs.weather')}}
        />
        <Tabs.Screen
          name={ROUTES.saved}
          component={SavedScreen}
          options={{title: t('tabs.saved')}}
        />
      </Tabs.Navigator>
    </>
  );
}
