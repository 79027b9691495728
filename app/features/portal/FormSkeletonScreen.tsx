import {ScrollContent} from '../../ui/screens/ScrollContent';
import {StackScreen} from '../../ui/screens/StackScreen';
import {Stack} from '../../ui/Stack';
import {Skeleton, SkeletonBlock} from '../../ui/states/Skeleton';

const FIELD_HEIGHTS = [50, 50, 120, 50];

/** Stands in for an editor while its item loads. */
export function FormSkeletonScreen() {
  return (
    <StackScreen>
      <ScrollContent>
        <Skeleton>
          <Stack gap="xl">
            {FIELD_HEIGHTS.map((height, index) => (
              <Stack key={index} gap="sm">
                <SkeletonBlock width="30%" />
                <SkeletonBlock height={height} />
              </Stack>
            ))}
          </Stack>
        </Skeleton>
      </ScrollContent>
    </StackScreen>
  );
}
