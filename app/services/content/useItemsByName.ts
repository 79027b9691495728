import {useLocale} from '../../locales/useLocale';
import {useLocalQuery} from '../query/useLocalQuery';
import {getAllContentItems} from './contentQueries';

/** Returns every stored route or tour, in the alphabetical order of the app's language. */
export function useItemsByName<Type extends 'route' | 'tour'>(type: Type) {
  const locale = useLocale();
  return useLocalQuery(['itemsByName', type, locale], database => {
    const collator = new Intl.Collator(locale);
    return getAllContentItems(database, type).sort((first, second) =>
      collator.compare(first.name, second.name),
    );
  });
}
