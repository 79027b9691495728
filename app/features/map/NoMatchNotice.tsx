import {Banner} from '../../ui/Banner';
import {Stack} from '../../ui/Stack';
import {useNoMatchContent} from './useNoMatchContent';

export function NoMatchNotice({hasPlaces}: {hasPlaces: boolean}) {
  const content = useNoMatchContent(hasPlaces);
  return (
    <Stack gutter>
      <Banner isAlert tone="primary" icon="search-outline" {...content} />
    </Stack>
  );
}
