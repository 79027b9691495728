import {type Locale, LOCALES} from '@townbell/domain/municipality/locale';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useLocale} from '../../locales/useLocale';
import {useSetting} from '../../services/settings/useSetting';
import {MenuRow} from '../../ui/MenuRow';
import {ChoiceSheet} from '../../ui/sheets/ChoiceSheet';

/** Not translated, so that users find their language from any other. */
const LANGUAGE_NAMES: Record<Locale, string> = {en: 'English', de: 'Deutsch'};

export function LanguageRow() {
  const {t} = useTranslation();
  const locale = useLocale();
  const [localeOverride, setLocaleOverride] = useSetting('localeOverride');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <MenuRow
        icon="language-outline"
        label={t('more.language')}
        value={LANGUAGE_NAMES[locale]}
        onPress={() => setIsSheetVisible(true)}
      />
      <ChoiceSheet<Locale | 'device'>
        isVisible={isSheetVisible}
        title={t('more.language')}
        options={[
          {value: 'device', label: t('more.deviceLanguage')},
          ...LOCALES.map(value => ({value, label: LANGUAGE_NAMES[value]})),
        ]}
        value={localeOverride ?? 'device'}
        onChange={value => setLocaleOverride(value === 'device' ? null : value)}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
