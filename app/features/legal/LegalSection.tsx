import {useTranslation} from 'react-i18next';

import {useRootNavigation} from '../../navigation/useRootNavigation';
import {MenuRow} from '../../ui/MenuRow';
import {MenuSection} from '../../ui/MenuSection';

const DOCUMENTS = [
  {document: 'imprint', icon: 'document-text-outline'},
  {document: 'privacyNotice', icon: 'shield-checkmark-outline'},
  {document: 'accessibilityStatement', icon: 'accessibility-outline'},
] as const;

export function LegalSection() {
  const {t} = useTranslation();
  const navigation = useRootNavigation();

  return (
    <MenuSection title={t('more.legal')}>
      {DOCUMENTS.map(({document, icon}) => (
        <MenuRow
          key={document}
          icon={icon}
          label={t(`legal.documents.${document}`)}
          onPress={() => navigation.navigate('LegalText', {document})}
        />
      ))}
      <MenuRow
        icon="layers-outline"
        label={t('legal.credits.title')}
        onPress={() => navigation.navigate('DataCredits')}
      />
      <MenuRow
        icon="trash-outline"
        label={t('legal.deletion.title')}
        onPress={() => navigation.navigate('DeleteMyData')}
      />
    </MenuSection>
  );
}
