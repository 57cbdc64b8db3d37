import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePlace } from '@/contexts/PlaceContext';
import { FIVE_PRAYERS } from '@/domain/prayer/prayers';
import type { MosqueMatchForm } from '@/hooks/useMosqueMatch';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';

export function MatchFields({ form }: { form: MosqueMatchForm }): ReactNode {
  const { t, place } = useLocalization();
  const placeName = place(usePlace().place);
  return FIVE_PRAYERS.map((prayer) => {
    const error = form.errors[prayer];
    return (
      <View key={prayer}>
        <Field
          label={t(`prayers.${prayer}`)}
          // The pad has no colon, but 615 and 6.15 are both read as 6:15.
          keyboardType="decimal-pad"
          selectTextOnFocus
          value={form.getText(prayer)}
          error={error && t(`mosque.match.${error}`, { place: placeName })}
          onChangeText={(text) => form.setText(prayer, text)}
        />
        {error === 'maybeCongregation' && (
          <Button
            isSingleUse
            look="plain"
            icon="check"
            label={t('mosque.match.confirmStart')}
            onPress={() => form.confirmStart(prayer)}
          />
        )}
      </View>
    );
  });
}
