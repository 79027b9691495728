import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {usePlatform} from '../../platform/PlatformContext';
import {showToast} from '../../ui/showToast';
import {Text} from '../../ui/Text';
import {splitWebAddresses} from './webAddresses';

/** Running text whose web addresses open in the browser. */
export function LinkedText({text}: {text: string}) {
  const {t} = useTranslation();
  const {linking} = usePlatform();

  function openUrl(url: string) {
    linking.openUrl(url).catch(() => showToast(t('content.linkFailed'), 'error'));
  }

  return (
    <Text style={styles.paragraph}>
      {splitWebAddresses(text).map(({text: segmentText, url}, index) =>
        url === null ? (
          segmentText
        ) : (
          <Text
            key={index}
            role="link"
            color="primary"
            style={[styles.paragraph, styles.link]}
            onPress={() => openUrl(url)}>
            {segmentText}
          </Text>
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  paragraph: {lineHeight: 25},
  link: {textDecorationLine: 'underline'},
});
