import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/layout';
import { TYPE } from '@/constants/type';
import { useLocalization } from '@/contexts/LocalizationContext';
import { usePlace } from '@/contexts/PlaceContext';
import type { MosqueImport } from '@/hooks/useMosqueImport';
import { formatRefusal } from '@/services/mosque/importMessages';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Loading } from '../ui/Loading';
import { Notice } from '../ui/Notice';

interface Props {
  importer: MosqueImport;
  pastedText: string;
  onChangePastedText(text: string): void;
}

export function ImportSource({ importer, pastedText, onChangePastedText }: Props): ReactNode {
  const navigation = useNavigation();
  const localization = useLocalization();
  const { t } = localization;
  const { place } = usePlace();
  const { result, isReading } = importer;
  return (
    <>
      {result?.status === 'refused' && (
        <Banner
          message={formatRefusal(localization, result.reason, place)}
          actions={[
            { label: t('mosque.match.title'), onPress: () => navigation.navigate('MosqueMatch') },
          ]}
        />
      )}
      <Notice icon="file-table-outline" body={t('mosque.import.help')}>
        <Button
          isSingleUse
          label={t('mosque.import.pick')}
          disabled={isReading}
          onPress={importer.importFile}
        />
        {isReading && <Loading />}
      </Notice>
      <Field
        multiline
        label={t('mosque.import.paste')}
        value={pastedText}
        onChangeText={onChangePastedText}
        style={styles.pasteField}
      />
      <Button
        isSingleUse
        look="outlined"
        label={t('mosque.import.readPasted')}
        disabled={isReading || pastedText === ''}
        onPress={() => importer.importText(pastedText)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pasteField: { ...TYPE.caption, height: 120, paddingVertical: SPACE.sm, textAlignVertical: 'top' },
});
