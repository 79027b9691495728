import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {spacing} from '../../styles/tokens';
import {Divider} from '../../ui/Divider';
import {Row} from '../../ui/Stack';

/** The text buttons at the bottom of an offer's card. */
export function OfferActionRow({children}: {children: ReactNode}) {
  return (
    <>
      <Divider />
      <Row wrap style={styles.row}>
        {children}
      </Row>
    </>
  );
}

// The touch targets extend over the card's gap and padding.
const styles = StyleSheet.create({
  row: {marginTop: -spacing.sm, marginBottom: -spacing.md},
});
