import {View, type ViewProps, type ViewStyle} from 'react-native';

import {spacing, type SpacingName} from '../styles/tokens';

interface StackProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
  /** Adds the screen's horizontal gutter. */
  gutter?: boolean;
}

export function Stack({
  gap = 'md',
  align,
  justify,
  fill,
  gutter,
  style,
  ...viewProps
}: StackProps) {
  return (
    <View
      {...viewProps}
      style={[
        {gap: spacing[gap], alignItems: align, justifyContent: justify},
        fill && {flex: 1},
        gutter && {paddingHorizontal: spacing.gutter},
        style,
      ]}
    />
  );
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...stackProps
}: StackProps & {wrap?: boolean}) {
  return (
    <Stack
      gap={gap}
      align={align}
      {...stackProps}
      style={[
        {flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap'},
        style,
      ]}
    />
  );
}
