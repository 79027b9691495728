import {createThemedStyles} from '../../styles/createThemedStyles';
import {ContentImage} from '../../ui/images/ContentImage';
import {Text} from '../../ui/Text';
import {Touchable} from '../../ui/Touchable';

interface SceneButtonProps {
  label: string;
  imageUrl: string;
  isSelected: boolean;
  onPress: () => void;
}

export function SceneButton({
  label,
  imageUrl,
  isSelected,
  onPress,
}: SceneButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.button}>
      <ContentImage
        image={imageUrl}
        fallback={{icon: 'globe-outline', tone: 'neutral'}}
        style={[styles.image, isSelected && styles.selectedImage]}
      />
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={isSelected ? 'primary' : 'textSecondary'}
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors, radius, spacing}) => ({
  button: {width: 112, gap: spacing.xs},
  image: {height: 64, borderRadius: radius.image},
  selectedImage: {borderWidth: 3, borderColor: colors.primary},
}));
