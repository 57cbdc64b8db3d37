import type { ReactNode } from 'react';
import appConfig from '@/app.json';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import type { ScreenProps } from '@/constants/routes';
import { useLocalization } from '@/contexts/LocalizationContext';
import { CREDITS } from '@/locales/fixed';
import { VOICES } from '@/services/audio/voices';

export default function AboutScreen({ navigation }: ScreenProps<'About'>): ReactNode {
  const { t, leftToRight } = useLocalization();
  return (
    <Screen title={t('about.title')} onBack={navigation.goBack}>
      <Section>
        <Row
          icon="mosque"
          title={t('app.name')}
          subtitle={t('about.version', { version: appConfig.expo.version })}
        />
      </Section>
      <Notice icon="shield-lock-outline" title={t('about.privacy')} body={t('about.promise')} />
      <Section title={t('about.credits')} note={t('about.texts')}>
        {CREDITS.map(([subject, credit]) => (
          <Row key={subject} title={t(`about.${subject}`)} subtitle={leftToRight(credit)} />
        ))}
        {VOICES.map(({ id, labelKey, credit }) => (
          <Row
            key={id}
            title={t('channels.athan', { voice: t(labelKey) })}
            subtitle={
              credit
                ? leftToRight(`${credit.author} (${credit.licence}), ${credit.page}`)
                : t('voices.synthesised')
            }
          />
        ))}
      </Section>
    </Screen>
  );
}
