import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { OccasionDua } from '@/components/adhkar/OccasionDua';
import { AthanButtons } from '@/components/alerts/AthanButtons';
import { AthanScene } from '@/components/alerts/AthanScene';
import { AthanTitle } from '@/components/alerts/AthanTitle';
import { LedTime } from '@/components/clock/LedTime';
import { Text } from '@/components/ui/Text';
import { ATHAN } from '@/constants/palette';
import type { ScreenProps } from '@/constants/routes';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePlace } from '@/contexts/PlaceContext';
import { useServices } from '@/contexts/ServicesContext';
import { isTooLate, LATE_LIMIT } from '@/domain/alerts/alarm';
import { getAdjacentPrayers } from '@/domain/prayer/nextPrayer';
import { SKY_FROM } from '@/domain/prayer/skyPhase';
import { isEstimated } from '@/domain/prayer/timetable';
import { DAY } from '@/domain/time/instant';
import { useHijriCalendar } from '@/hooks/useHijriCalendar';
import { useNow } from '@/hooks/useNow';
import { ARABIC_ATHAN_NAME, ARABIC_PRAYER_NAMES } from '@/locales/fixed';

export default function AthanScreen({ navigation, route }: ScreenProps<'Athan'>): ReactNode {
  const { prayer, at, isTest, lastUsedAt } = route.params;
  const { playback } = useServices();
  const { t, direction, place: formatPlace } = useLocalization();
  const { place, timetable } = usePlace();
  const calendar = useHijriCalendar();
  const now = useNow();

  const time = getAdjacentPrayers(timetable, at - DAY / 2, [prayer]).next;
  // An athan for a prayer that had just passed fires after the prayer's own time.
  const displayedAt = Math.abs(time.at - at) <= LATE_LIMIT ? time.at : at;
  const isIftar = prayer === 'maghrib' && calendar.isRamadan(time.date);
  const isExpired = isTooLate(lastUsedAt, now);
  // The right-to-left languages read the Arabic name itself.
  const prayerName =
    direction === 'ltr' && t(prayer === 'fajr' ? 'athan.fajr' : `prayers.${prayer}`);

  useEffect(() => playback.stop, [playback]);
  useEffect(() => {
    if (!isExpired) return;
    const isAboveTabs = navigation.getState().index === 1;
    if (isAboveTabs) navigation.popTo('Tabs', { screen: 'home' });
    else navigation.goBack();
  }, [isExpired, navigation]);

  return (
    <View style={styles.screen} testID="athan-screen">
      <StatusBar style="light" />
      {isTest ? (
        <AthanScene phase="dusk">
          <AthanTitle arabicName={ARABIC_ATHAN_NAME} name={t('health.test')} />
          <Text centred color={ATHAN.text}>
            {t('athan.testNote')}
          </Text>
        </AthanScene>
      ) : (
        <AthanScene
          phase={SKY_FROM[prayer]}
          footer={
            <OccasionDua occasion={isIftar ? 'breakingFast' : 'afterAthan'} color={ATHAN.text} />
          }
        >
          <Text centred color={ATHAN.text}>
            {t(isTooLate(at, now) ? 'athan.past' : 'athan.now')}
          </Text>
          <AthanTitle
            arabicName={ARABIC_PRAYER_NAMES[prayer]}
            name={[prayerName, isIftar && t('ramadan.iftar')].filter(Boolean).join(' · ')}
          />
          <LedTime at={displayedAt} size={40} color={ATHAN.led} />
          <Text centred color={ATHAN.text}>
            {formatPlace(place)}
            {isEstimated(time) && ` · ≈ ${t('home.estimated')}`}
          </Text>
        </AthanScene>
      )}
      <AthanButtons navigation={navigation} route={route} />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: ATHAN.ground } });
