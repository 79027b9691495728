import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {type DimensionValue, View} from 'react-native';

import {useTheme} from '../../styles/theme';
import {Card} from '../Card';
import {Panel} from '../Panel';
import {Row, Stack} from '../Stack';

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = 14,
}: SkeletonBlockProps) {
  const {colors, radius} = useTheme();
  return (
    <View
      style={{
        width,
        height,
        borderRadius: radius.image,
        backgroundColor: colors.neutralContainer,
      }}
    />
  );
}

/** Presents its blocks to screen readers as one loading indicator. */
export function Skeleton({children}: PropsWithChildren) {
  const {t} = useTranslation();
  return (
    <Stack accessible role="progressbar" aria-label={t('common.loading')}>
      {children}
    </Stack>
  );
}

export function ListSkeleton({rowCount = 5, imageSize = 80}) {
  return (
    <Skeleton>
      {Array.from({length: rowCount}, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <SkeletonBlock width={imageSize} height={imageSize} />
            <Stack gap="sm" fill>
              <SkeletonBlock width="80%" height={16} />
              <SkeletonBlock width="50%" />
            </Stack>
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}

export function DetailSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={180} />
      <SkeletonBlock width="70%" height={28} />
      <SkeletonBlock width="40%" />
      <Panel gap="md">
        <SkeletonBlock />
        <SkeletonBlock />
        <SkeletonBlock width="60%" />
      </Panel>
    </Skeleton>
  );
}
