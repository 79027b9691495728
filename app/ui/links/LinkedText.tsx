import {StyleSheet} from 'react-native';

import {Text} from '../Text';
import {useOpenUrl} from './useOpenUrl';
import {splitWebAddresses} from './webAddresses';

/** Running text whose web addresses open in the browser. */
export function LinkedText({text}: {text: string}) {
  const openUrl = useOpenUrl();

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
