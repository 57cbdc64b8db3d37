import type { ReactNode } from 'react';
import { LANGUAGES } from '@/domain/language';
import { useSettings } from '@/hooks/useSettings';
import { LANGUAGE_NAMES } from '@/locales/fixed';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Section } from '../ui/Section';

export function LanguageList({ title }: { title?: string }): ReactNode {
  const [settings, change] = useSettings();
  return (
    <Section title={title} role="radiogroup">
      {LANGUAGES.map((language) => (
        <ChoiceRow
          key={language}
          title={LANGUAGE_NAMES[language]}
          chosen={language === settings.language}
          onPress={() => change({ language })}
        />
      ))}
    </Section>
  );
}
