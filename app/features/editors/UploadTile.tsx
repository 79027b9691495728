import {GlyphTile} from '../../ui/GlyphTile';
import type {IconName} from '../../ui/Icon';
import {Spinner} from '../../ui/Spinner';
import {Stack} from '../../ui/Stack';
import {Text} from '../../ui/Text';
import {Touchable} from '../../ui/Touchable';
import {createThemedStyles} from '../../styles/createThemedStyles';

interface UploadTileProps {
  icon: IconName;
  title: string;
  description: string;
  isPending?: boolean;
  onPress: () => void;
}

/** A dashed area that opens a file or photo picker. */
export function UploadTile({
  icon,
  title,
  description,
  isPending = false,
  onPress,
}: UploadTileProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-busy={isPending}
      disabled={isPending}
      onPress={() => onPress()}
      style={styles.tile}>
      <Stack align="center" justify="center" style={styles.glyph}>
        {isPending ? (
          <Spinner />
        ) : (
          <GlyphTile isRound icon={icon} tone="primary" size={56} />
        )}
      </Stack>
      <Text variant="bodyStrong" color="primary" align="center">
        {title}
      </Text>
      <Text variant="small" color="textSecondary" align="center">
        {description}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors, radius, spacing}) => ({
  tile: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  glyph: {height: 56, marginBottom: spacing.xs},
}));
