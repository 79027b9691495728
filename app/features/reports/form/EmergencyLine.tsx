import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {MIN_TOUCH_TARGET, spacing} from '../../../styles/tokens';
import {Icon} from '../../../ui/Icon';
import {getPhoneUrl} from '../../../ui/links/externalUrls';
import {useOpenUrl} from '../../../ui/links/useOpenUrl';
import {Text} from '../../../ui/Text';
import {Touchable} from '../../../ui/Touchable';

export function EmergencyLine({phone}: {phone: string}) {
  const {t} = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <Touchable onPress={() => openUrl(getPhoneUrl(phone))} style={styles.line}>
      <Icon name="call" size={16} color="danger" />
      <Text variant="small" color="textSecondary">
        {`${t('reports.form.emergency')} `}
        <Text variant="smallStrong" color="danger">
          {t('reports.form.callEmergency', {phone})}
        </Text>
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_TARGET,
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
});
