import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { BOARD } from '@/constants/palette';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { Eid } from '@/domain/calendar/month';
import type { CivilDate } from '@/domain/time/civilDate';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Board } from './Board';

export function EidBoard({ eid, date }: { eid: Eid; date: CivilDate }): ReactNode {
  const { t, fullDate } = useLocalization();
  return (
    <Board title={t('ramadan.eidGreeting')} subtitle={fullDate(date)}>
      <View style={styles.occasion}>
        <Icon name="star-crescent" size={72} color={BOARD.gold} />
        <Text kind="label" centred color={BOARD.text}>
          {t(`calendar.occasions.${eid}`)}
        </Text>
      </View>
    </Board>
  );
}

const styles = StyleSheet.create({
  occasion: { alignItems: 'center', gap: SPACE.sm, paddingTop: SPACE.md },
});
