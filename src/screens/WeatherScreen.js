import React, {useState} from 'react';
import {ScrollView} from 'react-native';
import {DeferredMount} from '../components/common/Deferred';
import {Header, HeaderSelector, HeaderTitle} from '../components/common/Header';
import {IconButton} from '../components/common/IconButton';
import {PageContent} from '../components/common/PageContent';
import {StatusBarBackground} from '../components/common/StatusBarBackground';
import {TownSheet} from '../components/common/TownSheet';
import {GuideUnavailable} from '../components/downloads/GuideUnavailable';
import {ClimateChart} from '../components/weather/ClimateChart';
import {ForecastSection} from '../components/weather/ForecastSection';
import {TodayWeather} from '../components/weather/TodayWeather';
import {useLocale} from '../context/LocaleContext';
import {useIsOnline} from '../hooks/useIsOnline';
import {useTabBarLayout} from '../hooks/useTabBarLayout';
import {useTownForecast} from '../hooks/useTownForecast';
import {useWeatherTown} from '../hooks/useWeatherTown';
import {joinParts} from '../localization/joinParts';

export function WeatherScreen() {
  const {t, getLocalized} = useLocale();
  const isOnline = useIsOnline();
  const {clearance} = useTabBarLayout();
  const {towns, town, climate, isNearest, selectedTownId, selectTown} =
    useWeatherTown();
  const forecast = useTownForecast(town?.id);
  const [isChoosingTown, setIsChoosingTown] = useState(false);

  return (
    <>
      <ScrollView
        bounces={false}
        contentContainerStyle={{paddingBottom: clearance}}>
        <Header>
          <HeaderTitle
            title={t('tabs.weather')}
            selector={
              town && (
                <HeaderSelector
                  icon="map-marker"
                  label={joinParts(
                    getLocalized(town, 'name'),
                    isNearest && t('weather.nearestTown'),
                  )}
                  onPress={() => setIsChoosingTown(true)}
                />
              )
            }
            actions={
              town && (
                <IconButton
                  icon="refresh"
                  label={t('common.refresh')}
                  variant="onHeader"
                  disabled={!isOnline || forecast.isRefreshing}
                  onPress={forecast.refresh}
                />
              )
            }
          />
          {town && (
            <TodayWeather
              town={town}
              row={forecast.rows[0]}
              climate={climate}
            />
          )}
        </Header>
        <PageContent>
          {town ? (
            <DeferredMount>
              <ForecastSection forecast={forecast} climate={climate} />
              <DeferredMount>
                <ClimateChart climate={climate} />
              </DeferredMount>
            </DeferredMount>
          ) : (
            <GuideUnavailable scene="peak" message={t('weather.needsGuide')} />
          )}
        </PageContent>
      </ScrollView>
      <StatusBarBackground />
      <TownSheet
        isVisible={isChoosingTown}
        title={t('location.chooseTown')}
        defaultLabel={t('weather.nearestTownOption')}
        towns={towns}
        selectedTownId={selectedTownId}
        onSelect={selectTown}
        onClose={() => setIsChoosingTown(false)}
      />
    </>
  );
}
